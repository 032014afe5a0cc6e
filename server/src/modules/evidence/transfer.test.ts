import fs from 'node:fs/promises'
import path from 'node:path'

import { sql } from 'drizzle-orm'
import { afterEach, describe, expect, test, vi } from 'vitest'

import { queryAsSystem } from '../../../test/database.ts'
import {
  createConnection,
  createInboundMessage,
  createPdfBytes,
  uploadFile,
} from '../../../test/factories.ts'
import { dependencies, serverUrl, storageDirectory } from '../../../test/server.ts'

/** More than the socket buffers hold, so the transfer stalls while the client does not read. */
const FILE_SIZE_BYTES = 19 * 1024 * 1024
const WAIT_OPTIONS = { timeout: 20_000 }

afterEach(() => vi.restoreAllMocks())

describe.each(['/messages/:id/evidence', '/account/export'])('GET %s', (route) => {
  async function createLargeMessage() {
    const parties = await createConnection()
    const bytes = createPdfBytes('x'.repeat(FILE_SIZE_BYTES))
    const { body: file } = await uploadFile(parties.organization, bytes)
    const attachments = [{ fileId: file.id, fileName: 'Brief.pdf' }]
    const message = await createInboundMessage(parties, { attachments })
    const headers = { Authorization: `Bearer ${parties.member.accessToken}` }
    return {
      filePath: path.join(storageDirectory, file.storagePath),
      requestZip: () => fetch(serverUrl + route.replace(':id', message.id), { headers }),
    }
  }

  /** The file is opened twice: to check the storage, then for the transfer. */
  async function startStalledTransfer() {
    const { requestZip } = await createLargeMessage()
    const readFile = vi.spyOn(dependencies.fileStorage, 'readFile')
    const response = await requestZip()
    await vi.waitFor(() => expect(readFile).toHaveResolvedTimes(2), WAIT_OPTIONS)
    return { response, fileStreams: readFile.mock.settledResults.map(({ value }) => value) }
  }

  test('aborts the response when a stored file fails authentication', async () => {
    const { filePath, requestZip } = await createLargeMessage()
    const storedBytes = await fs.readFile(filePath)
    storedBytes[100] ^= 1
    await fs.writeFile(filePath, storedBytes)

    const response = await requestZip()

    await expect(response.arrayBuffer()).rejects.toThrow('terminated')
  })

  test('returns 503 when the storage cannot be read', async () => {
    const { filePath, requestZip } = await createLargeMessage()
    await fs.rm(filePath)

    const response = await requestZip()

    expect(response.status).toBe(503)
  })

  test('closes the stored file when the client disconnects', async () => {
    const { response, fileStreams } = await startStalledTransfer()

    await response.body?.cancel()

    await expect
      .poll(() => fileStreams.map(({ closed }) => closed), WAIT_OPTIONS)
      .toEqual([true, true])
    expect(fileStreams[1].bytesRead).toBeLessThan(FILE_SIZE_BYTES)
  })

  test('holds no transaction during the transfer', async () => {
    const { response } = await startStalledTransfer()

    const transactions = await queryAsSystem(sql`
      select pid from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction'`)
    await response.body?.cancel()

    expect(transactions).toEqual([])
  })
})
