import { randomBytes, randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'

import { afterAll, describe, expect, test } from 'vitest'

import { TEST_S3_OPTIONS } from '../../test/s3.ts'
import { UnavailableError } from '../unavailableError.ts'
import { createDirectoryStorage } from './directoryStorage.ts'
import type { FileStorage } from './fileStorage.ts'
import { createS3Storage } from './s3Storage.ts'

const BYTES_PER_MB = 1024 * 1024

const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'siegelpost-test-'))
afterAll(() => fs.rm(rootDirectory, { recursive: true }))

function createStoragePath() {
  return `ab/${randomUUID()}`
}

async function storeChunks(storage: FileStorage, chunks = [randomBytes(100)]) {
  const storagePath = createStoragePath()
  await storage.writeFile(storagePath, Readable.from(chunks))
  return storagePath
}

function defineContractTests(createStorage: () => FileStorage) {
  test.each([
    ['1 byte', 1, 1],
    ['20 MB', 20, BYTES_PER_MB],
  ])('returns the bytes of a file of %s', async (_description, chunkCount, chunkBytes) => {
    const storage = createStorage()
    const chunks = Array.from({ length: chunkCount }, () => randomBytes(chunkBytes))
    const storagePath = await storeChunks(storage, chunks)

    const bytes = await buffer(await storage.readFile(storagePath))

    expect(bytes.equals(Buffer.concat(chunks))).toBe(true)
  })

  test("rejects with the source's error and stores nothing", async () => {
    const storage = createStorage()
    const storagePath = createStoragePath()
    const sourceError = new Error('hash mismatch')
    async function* generateChunks() {
      yield randomBytes(6 * BYTES_PER_MB)
      throw sourceError
    }

    await expect(storage.writeFile(storagePath, generateChunks())).rejects.toBe(sourceError)
    await expect(storage.readFile(storagePath)).rejects.toThrow(UnavailableError)
  })

  test('no longer returns a deleted file', async () => {
    const storage = createStorage()
    const storagePath = await storeChunks(storage)

    await storage.deleteFile(storagePath)

    await expect(storage.readFile(storagePath)).rejects.toThrow(UnavailableError)
  })

  test('ignores the deletion of a missing file', async () => {
    await expect(createStorage().deleteFile(createStoragePath())).resolves.toBeUndefined()
  })

  test('opens a file for 60 readers before any of them has read', async () => {
    const storage = createStorage()
    const storagePath = await storeChunks(storage, [randomBytes(BYTES_PER_MB)])

    const readers = await Promise.all(
      Array.from({ length: 60 }, () => storage.readFile(storagePath)),
    )

    for (const reader of readers) expect((await buffer(reader)).length).toBe(1_048_576)
  })
}

describe('directory storage', () => {
  defineContractTests(() => createDirectoryStorage(rootDirectory))

  test('refuses a write while its root directory is missing', async () => {
    const storage = createDirectoryStorage(path.join(rootDirectory, 'unmounted'))

    await expect(storeChunks(storage)).rejects.toThrow(UnavailableError)
  })

  test('refuses a deletion while its root directory is missing', async () => {
    const storage = createDirectoryStorage(path.join(rootDirectory, 'unmounted'))

    await expect(storage.deleteFile(createStoragePath())).rejects.toThrow(UnavailableError)
  })
})

describe.skipIf(!TEST_S3_OPTIONS.endpoint)('S3 storage', () => {
  defineContractTests(() => createS3Storage(TEST_S3_OPTIONS))
})
