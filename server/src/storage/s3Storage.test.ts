import { once } from 'node:events'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import { Readable } from 'node:stream'

import { describe, expect, onTestFinished, test } from 'vitest'

import { UnavailableError } from '../unavailableError.ts'
import { createS3Storage } from './s3Storage.ts'

const TIMEOUT_MS = 200

async function createFailingStorage(handleRequest: http.RequestListener) {
  const server = http.createServer(handleRequest)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  const endpoint = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const options = {
    endpoint,
    region: 'test',
    bucket: 'test',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  }
  return createS3Storage(options, TIMEOUT_MS)
}

describe.each<[string, http.RequestListener]>([
  ['never answers', () => {}],
  ['resets the connection', (request) => request.socket.resetAndDestroy()],
  ['answers 500', (_request, response) => response.writeHead(500).end()],
])('a store that %s', (_description, handleRequest) => {
  test('is unavailable for writing', async () => {
    const storage = await createFailingStorage(handleRequest)
    const chunks = Readable.from([Buffer.alloc(8 * 1024 * 1024)])

    await expect(storage.writeFile('ab/file', chunks)).rejects.toThrow(UnavailableError)
  })

  test('is unavailable for reading', async () => {
    const storage = await createFailingStorage(handleRequest)

    await expect(storage.readFile('ab/file')).rejects.toThrow(UnavailableError)
  })

  test('is unavailable for deleting', async () => {
    const storage = await createFailingStorage(handleRequest)

    await expect(storage.deleteFile('ab/file')).rejects.toThrow(UnavailableError)
  })
})

test('a store that stalls within a response is unavailable for reading', async () => {
  const storage = await createFailingStorage((_request, response) => {
    response.writeHead(200, { 'Content-Length': 100 }).write('first bytes')
  })

  await expect(storage.readFile('ab/file')).rejects.toThrow(UnavailableError)
})
