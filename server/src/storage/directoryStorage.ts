import fs from 'node:fs/promises'
import path from 'node:path'

import type { FileStorage } from './fileStorage.ts'
import { createFileStream, throwStorageError } from './fileSystem.ts'

/** A new directory entry survives a power loss only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory)
  await handle.sync().finally(() => handle.close())
}

async function createSubdirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory, { mode: 0o700 })
    await syncDirectory(path.dirname(directory))
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error
  }
}

/** Never creates `rootDirectory`: on an unmounted volume, files would go to the wrong disk. */
export function createDirectoryStorage(rootDirectory: string): FileStorage {
  async function writeFile(storagePath: string, chunks: AsyncIterable<Buffer>): Promise<void> {
    const filePath = path.join(rootDirectory, storagePath)
    const directory = path.dirname(filePath)
    await createSubdirectory(directory)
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
    readFile: (storagePath) =>
      fs.open(path.join(rootDirectory, storagePath)).then(createFileStream, throwStorageError),
    deleteFile: async (storagePath) => {
      // Without the root, every file would count as already deleted.
      await fs.access(rootDirectory).catch(throwStorageError)
      await fs.rm(path.join(rootDirectory, storagePath), { force: true }).catch(throwStorageError)
    },
  }
}
