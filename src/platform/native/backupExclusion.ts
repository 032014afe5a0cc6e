import { Directory, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import { ensureDirectory, getDataDirectory } from './fileSystem'

/** Keeps files and MMKV's storage out of iOS backups. On Android the manifest does that. */
export async function excludeDataFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return
  const directories = [getDataDirectory(), new Directory(Paths.document, 'mmkv')]
  for (const directory of directories) {
    ensureDirectory(directory)
    // The library prepends the scheme and parses a URL, so the path stays percent-encoded.
    await BlobUtil.ios.excludeFromBackupKey(new URL(directory.uri).pathname)
  }
}
