import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { Platform } from 'react-native'

import { ALLOWED_MIME_TYPES } from '@/config/attachmentPolicy'

import type { PickedFile, Pickers } from '../pickers'
import { ignoreConcurrentCalls } from './concurrencyGuard'
import { allocateTemporaryFile } from './temporaryFiles'

/** iOS puts its copy in the tmp directory, which the system may purge at any time. */
async function moveToTemporaryFile(asset: DocumentPickerAsset): Promise<PickedFile> {
  const source = new File(asset.uri)
  const destination = allocateTemporaryFile(source.name)
  await source.move(destination)
  return { uri: destination.uri, fileName: asset.name }
}

async function pickDocuments(): Promise<PickedFile[]> {
  const result = await getDocumentAsync({
    // A HEIC image is converted to JPEG when it is attached.
    type: [...ALLOWED_MIME_TYPES, 'image/heic', 'image/heif'],
    multiple: true,
    // iOS always makes a copy; without one Android returns a content URI.
    copyToCacheDirectory: Platform.OS === 'android',
  })
  return result.canceled ? [] : Promise.all(result.assets.map(moveToTemporaryFile))
}

async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  // A selectionLimit of 0 would mean "unlimited".
  if (maxCount < 1) return []
  // The system picker runs in its own process and needs no permission.
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  })
  if (result.canceled) return []
  return result.assets.map(({ uri, fileName }) => ({
    uri,
    fileName: fileName ?? Paths.basename(uri),
  }))
}

export const pickers: Pickers = {
  pickDocuments: ignoreConcurrentCalls(pickDocuments, []),
  pickPhotos: ignoreConcurrentCalls(pickPhotos, []),
}
