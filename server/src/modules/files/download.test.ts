import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs/promises'
import http from 'node:http'
import path from 'node:path'

import { afterEach, describe, expect, test, vi } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createMember,
  createPdfBytes,
  uploadFile,
} from '../../../test/factories.ts'
import { dependencies, logLines, serverUrl, storageDirectory } from '../../../test/server.ts'

afterEach(() => void vi.restoreAllMocks())

async function createStoredFile(sizeBytes: number) {
  const member = await createMember()
  const bytes = Buffer.concat([createPdfBytes(), randomBytes(sizeBytes)], sizeBytes)
  const { body: file } = await uploadFile(member, bytes).expect(200)
  return {
    member,
    bytes,
    url: `/files/${file.id}`,
    filePath: path.join(storageDirectory, file.storagePath),
  }
}

test('returns the uploaded bytes with their type and length', async () => {
  const { member, bytes, url } = await createStoredFile(1_000_000)

  const response = await member.client.get(url)

  expect(bytes.equals(response.body)).toBe(true)
  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': '1000000',
    'content-disposition': 'attachment',
    'cache-control': 'no-store',
  })
})

test("hides a member's unattached file from the linked organization", async () => {
  const { member, organization } = await createConnection()
  const { fileId } = await createAttachment(member)

  const response = await organization.client.get(`/org/v1/files/${fileId}`)

  expect(response).toMatchObject({ status: 404, body: { code: 'file_not_found' } })
})

test("hides an attachment from the organization's other members", async () => {
  const parties = await createConnection()
  const { member: otherMember } = await createConnection({ organization: parties.organization })
  const attachment = await createAttachment(parties.organization)
  await createInboundMessage(parties, { attachments: [attachment] })

  const response = await otherMember.client.get(`/files/${attachment.fileId}`)

  expect(response.status).toBe(404)
})

describe.each<[string, (stored: Buffer) => Uint8Array]>([
  ['altered', (stored) => stored.with(50, stored[50] ^ 1)],
  ['truncated', (stored) => stored.subarray(0, -1)],
  ['extended by a byte', (stored) => Buffer.concat([stored, Buffer.of(0)])],
  ['extended by a megabyte', (stored) => Buffer.concat([stored, Buffer.alloc(1_000_000)])],
])('a stored file that was %s', (_description, changeBytes) => {
  test.each([100, 1_000_000])('never arrives complete at %i bytes', async (sizeBytes) => {
    const { member, url, filePath } = await createStoredFile(sizeBytes)
    await fs.writeFile(filePath, changeBytes(await fs.readFile(filePath)))

    const download = member.client.get(url).expect(200)

    await expect(download).rejects.toThrow(/aborted|socket hang up|got 500/)
  })
})

test('logs an altered file as a server error', async () => {
  const { member, url, filePath } = await createStoredFile(1_000_000)
  await fs.appendFile(filePath, 'x')
  logLines.length = 0

  await expect(member.client.get(url)).rejects.toThrow('aborted')

  expect(logLines.join('')).toContain('request failed')
})

test('a cancelled download releases the file and logs no error', async () => {
  const { member, url } = await createStoredFile(20_000_000)
  const readFile = vi.spyOn(dependencies.fileStorage, 'readFile')
  logLines.length = 0
  const headers = { Authorization: `Bearer ${member.accessToken}` }
  const [response] = await once(http.get(serverUrl + url, { headers }), 'response')

  response.destroy()

  const fileStream = await readFile.mock.results[0].value
  await expect.poll(() => fileStream.closed, { timeout: 30_000 }).toBe(true)
  expect(logLines.join('')).not.toContain('"error"')
})
