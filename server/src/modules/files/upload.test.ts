import { createHash } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs/promises'
import http from 'node:http'
import { json } from 'node:stream/consumers'

import { sql } from 'drizzle-orm'
import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { queryAsSystem } from '../../../test/database.ts'
import {
  createAttachment,
  createConnection,
  createMember,
  createOutboundMessage,
  createPdfBytes,
  uploadFile,
} from '../../../test/factories.ts'
import { logLines, serverUrl, storageDirectory } from '../../../test/server.ts'

const BYTES_PER_MB = 1_048_576
const POLL_OPTIONS = { timeout: 30_000 }

function createPdfOfSize(sizeBytes: number) {
  return Buffer.alloc(sizeBytes, '%PDF-')
}

async function countStoredFiles() {
  const entries = await fs.readdir(storageDirectory, { recursive: true, withFileTypes: true })
  return entries.filter((entry) => entry.isFile()).length
}

/** Without a Content-Length in `headers`, the body is chunked. */
async function startUpload(headers = {}) {
  const { accessToken } = await createMember()
  const request = http.request(`${serverUrl}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'X-Content-SHA256': 'a'.repeat(64),
      ...headers,
    },
  })
  onTestFinished(() => void request.destroy())
  return request
}

async function readResponse(request: http.ClientRequest) {
  const [response] = await once(request, 'response')
  return { status: response.statusCode, ...(await json(response)) }
}

describe('the file type', () => {
  test.each([
    ['a PDF', createPdfBytes(), 'application/pdf'],
    [
      'a PDF after 1,019 other bytes',
      Buffer.from(`${' '.repeat(1_019)}%PDF-1.7`),
      'application/pdf',
    ],
    ['a JPEG', Buffer.from('ffd8ffe000104a464946', 'hex'), 'image/jpeg'],
    ['a PNG', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'image/png'],
  ])('of %s comes from its bytes', async (_description, bytes, mimeType) => {
    const response = await uploadFile(await createMember(), bytes).type('image/gif')

    expect(response.body).toMatchObject({ mimeType, sizeBytes: bytes.length })
  })

  test.each([
    ['a Word file', Buffer.alloc(BYTES_PER_MB, 'PK\x03\x04word/document.xml')],
    ['an empty file', Buffer.alloc(0)],
    ['a PDF signature after 1,024 bytes', Buffer.from(`${' '.repeat(1_024)}%PDF-1.7`)],
  ])('of %s is refused, naming the allowed types', async (_description, bytes) => {
    const response = await uploadFile(await createMember(), bytes)

    expect(response.status).toBe(415)
    expect(response.body).toEqual({
      code: 'unsupported_file_type',
      message: 'Only PDF, JPEG and PNG files can be sent.',
    })
  })

  test('is recognized when its signature spans two chunks', async () => {
    const sha256 = createHash('sha256').update('%PDF-1.7').digest('hex')
    const request = await startUpload({ 'X-Content-SHA256': sha256 })

    request.write('%P')
    request.end('DF-1.7')

    expect(await readResponse(request)).toMatchObject({ mimeType: 'application/pdf' })
  })
})

describe('X-Content-SHA256', () => {
  test('can be in uppercase', async () => {
    const bytes = createPdfBytes()
    const sha256 = createHash('sha256').update(bytes).digest('hex').toUpperCase()

    const response = await uploadFile(await createMember(), bytes).set('X-Content-SHA256', sha256)

    expect(response.status).toBe(200)
  })

  test('is required', async () => {
    const response = await uploadFile(await createMember()).unset('X-Content-SHA256')

    expect(response.body.issues).toMatchObject([{ path: 'x-content-sha256' }])
  })

  test('must match, or nothing is stored', async () => {
    const fileCount = await countStoredFiles()

    const response = await uploadFile(await createMember()).set('X-Content-SHA256', 'a'.repeat(64))

    expect(response).toMatchObject({ status: 422, body: { code: 'hash_mismatch' } })
    expect(await countStoredFiles()).toBe(fileCount)
  })
})

describe('the size limit', () => {
  test('admits exactly 20 MB', async () => {
    const response = await uploadFile(await createMember(), createPdfOfSize(20 * BYTES_PER_MB))

    expect(response.body.sizeBytes).toBe(20_971_520)
  })

  test('refuses a larger Content-Length before any byte is sent', async () => {
    const request = await startUpload({ 'Content-Length': 20 * BYTES_PER_MB + 1 })

    request.flushHeaders()

    expect(await readResponse(request)).toMatchObject({ status: 413, code: 'file_too_large' })
  })

  test('refuses a larger chunked body before its end and stores nothing', async () => {
    const fileCount = await countStoredFiles()
    const request = await startUpload()

    request.write(createPdfOfSize(20 * BYTES_PER_MB + 1))

    expect(await readResponse(request)).toMatchObject({ status: 413, code: 'file_too_large' })
    expect(await countStoredFiles()).toBe(fileCount)
  })
})

test('an aborted upload leaves no file and logs no error', async () => {
  const fileCount = await countStoredFiles()
  const request = await startUpload()
  request.write(createPdfOfSize(BYTES_PER_MB))
  await vi.waitUntil(async () => (await countStoredFiles()) > fileCount, POLL_OPTIONS)

  await once(request.destroy(), 'error')

  await expect.poll(countStoredFiles, POLL_OPTIONS).toBe(fileCount)
  expect(logLines.join('')).not.toContain('"error"')
})

describe('the quota of 500 MB', () => {
  function setRecordedSize({ fileId }: { fileId: string }, sizeBytes: number) {
    return queryAsSystem(sql`update files set size_bytes = ${sizeBytes} where id = ${fileId}`)
  }

  test('refuses a further file and stores nothing', async () => {
    const member = await createMember()
    await setRecordedSize(await createAttachment(member), 500 * BYTES_PER_MB)
    const fileCount = await countStoredFiles()

    const response = await uploadFile(member)

    expect(response).toMatchObject({ status: 413, body: { code: 'upload_quota_exceeded' } })
    expect(await countStoredFiles()).toBe(fileCount)
  })

  test('holds under concurrent uploads', async () => {
    const member = await createMember()
    await setRecordedSize(await createAttachment(member), 500 * BYTES_PER_MB - 100)

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => uploadFile(member, createPdfOfSize(100))),
    )

    expect(responses.filter((response) => response.ok)).toHaveLength(1)
  })

  test('does not count attached files', async () => {
    const parties = await createConnection()
    const message = await createOutboundMessage(parties)
    await setRecordedSize(message.attachments[0], 500 * BYTES_PER_MB)

    const response = await uploadFile(parties.member)

    expect(response.status).toBe(200)
  })
})
