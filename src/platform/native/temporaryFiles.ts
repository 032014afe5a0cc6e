import { randomUUID } from 'expo-crypto'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import type { TemporaryFiles } from '../files'
import { deleteIfExists, ensureDirectory, toPromise, withFileHandle } from './fileSystem'

const TEMPORARY_DIRECTORY_NAME = 'Temporary'
/** Subdirectories of the cache in which Expo's modules leave unencrypted files. */
const LIBRARY_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
]
/** Entries of the iOS tmp directory: the document picker's copies and interrupted downloads. */
const IOS_LEFTOVER_NAME_PATTERN = /-Inbox$|^CFNetworkDownload_/

/** Returns a file that does not exist yet, in a new directory so that `fileName` cannot collide. */
export function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID())
  ensureDirectory(directory)
  // new File(directory, fileName) leaves brackets unescaped, which java.net.URI rejects.
  return new File(`${directory.uri}/${encodeURIComponent(fileName)}`)
}

function deleteIosLeftovers(): void {
  const systemDirectory = new Directory(Paths.document.parentDirectory, 'tmp')
  if (!systemDirectory.exists) return
  for (const entry of systemDirectory.list()) {
    if (IOS_LEFTOVER_NAME_PATTERN.test(entry.name)) entry.delete()
  }
}

function deleteAllFiles(): void {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    deleteIfExists(new Directory(Paths.cache, name))
  }
  if (Platform.OS === 'ios') deleteIosLeftovers()
}

export const temporaryFiles: TemporaryFiles = {
  getSizeBytes: (uri) => toPromise(() => new File(uri).size),
  readHead: (uri, byteCount) =>
    withFileHandle(new File(uri), FileMode.ReadOnly, (handle) => handle.readBytes(byteCount)),
  readBase64: (uri) => new File(uri).base64(),
  removeFile: (uri) => toPromise(() => deleteIfExists(new File(uri))),
  removeAllFiles: () => toPromise(deleteAllFiles),
}
