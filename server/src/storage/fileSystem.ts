import type { FileHandle } from 'node:fs/promises'
import type { Readable } from 'node:stream'

import { UnavailableError } from '../unavailableError.ts'

const READ_CHUNK_BYTES = 256 * 1024

/** Rethrows a file system failure as `UnavailableError`, and any other error unchanged. */
export function throwStorageError(error: unknown): never {
  const isFileSystemError = error instanceof Error && 'syscall' in error
  throw isFileSystemError ? new UnavailableError('storage', error) : error
}

/** Reads from the start of the file. The stream closes `handle` when it ends or is destroyed. */
export function createFileStream(handle: FileHandle): Readable {
  return handle.createReadStream({ start: 0, highWaterMark: READ_CHUNK_BYTES })
}
