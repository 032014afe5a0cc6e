import fs from 'node:fs/promises'
import path from 'node:path'

import { UnavailableError } from '../unavailableError.ts'
import type { FileStorage } from './fileStorage.ts'

const READ_CHUNK_BYTES = 256 * 1024

/** Rethrows a file system failure as `UnavailableError`, and any other error unchanged. */
function throwStorageError(error: unknown): never {
  const isFileSystemError = error instanceof Error && 'syscall' in error
  throw isFileSystemError ? new UnavailableError('storage', error) : error
}

/** A new directory entry survives a power loss only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory)
  await handle.sync().finally(() => handle.close())
}

export function createDirectoryStorage(rootDirectory: string): FileStorage {
  async function writeFile(storagePath: string, chunks: AsyncIterable<Buffer>): Promise<void> {
    const filePath = path.join(rootDirectory, storagePath)
    const directory = path.dirname(filePath)
    const createdDirectory = await fs.mkdir(directory, { recursive: true, mode: 0o700 })
    if (createdDirectory) await syncDirectory(rootDirectory)
    try {
      await fs.writeFile(filePath, chunks, { mode: 0o600, flush: true })
      await syncDirectory(directory)
    } catch (error) {
      await fs.rm(filePath, { force: true })
      throw error
    }
  }

  return {
    writeFile: (storagePath, chunks) => writeFile(storagePath, chunks).catch(throwStorageError),
    readFile: async (storagePath) => {
      const handle = await fs.open(path.join(rootDirectory, storagePath)).catch(throwStorageError)
      return handle.createReadStream({ highWaterMark: READ_CHUNK_BYTES })
    },
    deleteFile: (storagePath) =>
      fs.rm(path.join(rootDirectory, storagePath), { force: true }).catch(throwStorageError),
  }
}
