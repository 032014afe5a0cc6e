import { randomUUID } from 'node:crypto'
import fs, { type FileHandle } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import type { Readable } from 'node:stream'

import { S3 } from '@aws-sdk/client-s3'
import { pino } from 'pino'

import { SECOND_MS } from '../time.ts'
import { UnavailableError } from '../unavailableError.ts'
import type { FileStorage } from './fileStorage.ts'
import { createFileStream, throwStorageError } from './fileSystem.ts'

// Both attempts end within the app's request timeout of 30 s.
const INACTIVITY_TIMEOUT_MS = 10 * SECOND_MS
const MAX_ATTEMPT_COUNT = 2

export type S3Options = {
  endpoint: string
  region: string
  bucket: string
  accessKeyId: string
  secretAccessKey: string
}

function throwUnavailableError(cause: unknown): never {
  throw new UnavailableError('storage', cause)
}

/** The file is unlinked at once, so it disappears when the handle closes or the process dies. */
async function writeTemporaryFile(chunks: AsyncIterable<Buffer>): Promise<FileHandle> {
  const filePath = path.join(os.tmpdir(), `siegelpost-${randomUUID()}`)
  const handle = await fs.open(filePath, 'wx+', 0o600)
  try {
    await fs.unlink(filePath)
    await fs.writeFile(handle, chunks)
    return handle
  } catch (error) {
    await handle.close()
    throw error
  }
}

/**
 * Each transfer passes through a temporary file. A multipart upload would hold at least 5 MB in
 * memory, and a slow phone would occupy a connection to the store and look like a stalled one.
 */
export function createS3Storage(
  { endpoint, region, bucket, accessKeyId, secretAccessKey }: S3Options,
  timeoutMs: number = INACTIVITY_TIMEOUT_MS,
): FileStorage {
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Not every S3-compatible store accepts the SDK's default checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: MAX_ATTEMPT_COUNT,
    requestHandler: { connectionTimeout: timeoutMs, socketTimeout: timeoutMs },
    // Without a logger, the SDK prints its warnings to the console.
    logger: pino({ enabled: false }),
  })

  async function uploadFile(storagePath: string, handle: FileHandle): Promise<void> {
    const body = createFileStream(handle)
    try {
      const { size } = await handle.stat()
      await client.putObject({ Bucket: bucket, Key: storagePath, Body: body, ContentLength: size })
    } finally {
      body.destroy()
    }
  }

  async function downloadFile(storagePath: string): Promise<FileHandle> {
    const response = await client.getObject({ Bucket: bucket, Key: storagePath })
    return writeTemporaryFile(response.Body as Readable)
  }

  return {
    writeFile: async (storagePath, chunks) => {
      const handle = await writeTemporaryFile(chunks).catch(throwStorageError)
      await uploadFile(storagePath, handle).catch(throwUnavailableError)
    },
    readFile: (storagePath) =>
      downloadFile(storagePath).then(createFileStream, throwUnavailableError),
    deleteFile: async (storagePath) => {
      await client.deleteObject({ Bucket: bucket, Key: storagePath }).catch(throwUnavailableError)
    },
  }
}
