import type { AllowedMimeType } from '@/config/attachmentPolicy'
import { getPlatform } from '@/platform'
import type { ExportedFile } from '@/platform/files'
import { SessionEndedError } from '@/sdk/errors'
import { getProfileStorage, profileStorageStore, type StorageKey } from '@/store/profileStorage'

import { reportError } from '../diagnostics/reportError'
import { toSafeFileName } from './fileNames'

/** A file of the profile's encrypted file store. `fileName` is the sender's, and can be unsafe. */
export type StoredDocument = { fileKey: StorageKey; fileName: string; mimeType: AllowedMimeType }

export function removeTemporaryFile(uri: string): void {
  getPlatform().temporaryFiles.removeFile(uri).catch(reportError)
}

/** Decrypts and hashes the file into a temporary copy, which the caller removes. */
export async function decryptStoredFile({
  fileKey,
  fileName,
  mimeType,
}: StoredDocument): Promise<ExportedFile> {
  const storage = getProfileStorage()
  const copy = await storage.files.exportFile(fileKey, toSafeFileName(fileName, mimeType))
  if (profileStorageStore.getState().storage === storage) return copy

  removeTemporaryFile(copy.uri)
  throw new SessionEndedError()
}
