import { randomUUID } from 'expo-crypto'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import QuickCrypto from 'react-native-quick-crypto'

import type { FileStore, FileStoreProvider } from '../files'
import { type CipherJob, decryptFile, encryptFile, getPlaintextSizeBytes } from './fileCipher'
import {
  deleteIfExists,
  ensureDirectory,
  getDataDirectory,
  toPromise,
  withFileHandle,
} from './fileSystem'
import { allocateTemporaryFile } from './temporaryFiles'

// An overwriting move deletes its target before it renames. An import therefore passes through
// three names, so that a crash at any point leaves the old or the new file complete.
const PARTIAL_EXTENSION = '.partial'
const STAGED_EXTENSION = '.staged'
const STORED_EXTENSION = '.stored'

/** Recovery runs once per process, because afterwards a partial file is an import in progress. */
const recoveredProfileIds = new Set<string>()

function getStoreDirectory(profileId: string): Directory {
  return new Directory(getDataDirectory(), 'files', profileId)
}

function getFile(directory: Directory, key: string, extension: string): File {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key must match [A-Za-z0-9._-]+, got "${key}"`)
  return new File(directory, key + extension)
}

function listKeys(directory: Directory, extension: string): string[] {
  if (!directory.exists) return []
  const names = directory.list().map((entry) => entry.name)
  return names
    .filter((name) => name.endsWith(extension))
    .map((name) => Paths.basename(name, extension))
}

function commitStagedFile(directory: Directory, key: string): void {
  const storedFile = getFile(directory, key, STORED_EXTENSION)
  getFile(directory, key, STAGED_EXTENSION).moveSync(storedFile, { overwrite: true })
}

function recoverInterruptedImports(directory: Directory): void {
  for (const key of listKeys(directory, STAGED_EXTENSION)) commitStagedFile(directory, key)
  for (const key of listKeys(directory, PARTIAL_EXTENSION)) {
    getFile(directory, key, PARTIAL_EXTENSION).delete()
  }
}

/** Runs `transform` from `input` into the new file `output`, which is deleted on failure. */
async function transformFile<Result>(
  transform: (job: CipherJob) => Promise<Result>,
  input: File,
  output: File,
  options: Pick<CipherJob, 'archiveKey' | 'fileKey' | 'onProgress'>,
): Promise<Result> {
  output.create()
  try {
    return await withFileHandle(input, FileMode.ReadOnly, (reader) =>
      withFileHandle(output, FileMode.WriteOnly, (outputHandle) =>
        transform({
          ...options,
          primitives: QuickCrypto,
          reader,
          inputSizeBytes: input.size,
          // Expo identifies a typed array by its constructor's name, which rules out a Buffer.
          writer: { writeBytes: (bytes) => outputHandle.writeBytes(new Uint8Array(bytes)) },
        }),
      ),
    )
  } catch (error) {
    deleteIfExists(output)
    throw error
  }
}

function createFileStore(directory: Directory, archiveKey: Uint8Array): FileStore {
  const getStoredFile = (key: string): File => getFile(directory, key, STORED_EXTENSION)

  return {
    async importFile(key, sourceUri, onProgress) {
      const stagedFile = getFile(directory, key, STAGED_EXTENSION)
      const partialFile = getFile(directory, randomUUID(), PARTIAL_EXTENSION)
      const options = { archiveKey, fileKey: key, onProgress }
      const digest = await transformFile(encryptFile, new File(sourceUri), partialFile, options)
      partialFile.moveSync(stagedFile, { overwrite: true })
      commitStagedFile(directory, key)
      return digest
    },

    async exportFile(key, fileName, onProgress) {
      const output = allocateTemporaryFile(fileName)
      const options = { archiveKey, fileKey: key, onProgress }
      const result = await transformFile(decryptFile, getStoredFile(key), output, options)
      return { ...result, uri: output.uri }
    },

    listFiles: () =>
      toPromise(() =>
        listKeys(directory, STORED_EXTENSION).map((key) => ({
          key,
          sizeBytes: getPlaintextSizeBytes(getStoredFile(key).size),
        })),
      ),

    removeFile: (key) => toPromise(() => deleteIfExists(getStoredFile(key))),
  }
}

export const fileStores: FileStoreProvider = {
  openFileStore(profileId, archiveKey) {
    const directory = getStoreDirectory(profileId)
    ensureDirectory(directory)
    if (!recoveredProfileIds.has(profileId)) recoverInterruptedImports(directory)
    recoveredProfileIds.add(profileId)
    return createFileStore(directory, archiveKey)
  },
  deleteFileStore: (profileId) => toPromise(() => deleteIfExists(getStoreDirectory(profileId))),
}
