import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'

import type { FileDigest, FileStore, FileStoreProvider, ProgressListener } from '@/platform/files'

import { type Bytes, deleteKeysByPrefix, type FakeDisk, listKeysByPrefix } from './disk'
import type { FakeTemporaryFiles } from './temporaryFiles'

const CHUNK_SIZE_BYTES = 1024 * 1024

function readStoredFile(disk: FakeDisk, path: string): Bytes {
  const bytes = disk.files.get(path)
  if (!bytes) throw new Error(`No stored file at ${path}`)
  return bytes
}

/**
 * Stores files unencrypted, so only the hash reveals an alteration. `yieldThread` is awaited after
 * each hashed chunk, which lets a browser paint the progress.
 */
export function createFakeFileStores(
  disk: FakeDisk,
  temporaryFiles: FakeTemporaryFiles,
  yieldThread?: () => Promise<void>,
): FileStoreProvider {
  async function computeDigest(bytes: Bytes, onProgress?: ProgressListener): Promise<FileDigest> {
    const hash = sha256.create()
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)
      hash.update(chunk)
      onProgress?.(offset + chunk.length, bytes.length)
      await yieldThread?.()
    }
    return { sha256: bytesToHex(hash.digest()), sizeBytes: bytes.length }
  }

  function openFileStore(profileId: string): FileStore {
    const prefix = `${profileId}/`
    return {
      importFile: async (key, sourceUri, onProgress) => {
        const { bytes } = await temporaryFiles.readFile(sourceUri)
        const digest = await computeDigest(bytes, onProgress)
        disk.files.set(prefix + key, bytes)
        await disk.flushWrites()
        return digest
      },
      exportFile: async (key, fileName, onProgress) => {
        const bytes = readStoredFile(disk, prefix + key)
        const digest = await computeDigest(bytes, onProgress)
        return { ...digest, uri: temporaryFiles.addFile(bytes, fileName), isAuthentic: true }
      },
      listFiles: () => {
        const files = listKeysByPrefix(disk.files, prefix).map((key) => ({
          key,
          sizeBytes: readStoredFile(disk, prefix + key).length,
        }))
        return Promise.resolve(files)
      },
      removeFile: (key) => {
        disk.files.delete(prefix + key)
        return disk.flushWrites()
      },
    }
  }

  return {
    openFileStore,
    deleteFileStore: (profileId) => {
      deleteKeysByPrefix(disk.files, `${profileId}/`)
      return disk.flushWrites()
    },
  }
}

/**
 * Changes the last byte of every stored file, which leaves a PDF, JPEG or PNG renderable. Returns
 * the number of files.
 */
export function alterStoredFiles(disk: FakeDisk): number {
  const paths = [...disk.files.keys()]
  for (const path of paths) {
    const bytes = readStoredFile(disk, path).slice()
    // Subtracting 2 turns a JPEG's end marker into a restart marker, which decoders tolerate.
    bytes[bytes.length - 1] = (bytes.at(-1) ?? 0) - 2
    disk.files.set(path, bytes)
  }
  return paths.length
}
