import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'

import { getPlatform } from '@/platform'
import type { ProfileStorage } from '@/store/profileStorage'

const ARCHIVE_KEY_BYTES = 32
/** 24 bytes are 32 base64 characters, the longest key that the record storage takes. */
const RECORD_KEY_BYTES = 24

type ProfileKeys = { archiveKeyHex: string; recordKey: string }

const getKeysName = (profileId: string): string => `keys.${profileId}`
const getStorageId = (profileId: string): string => `profile.${profileId}`
const isCacheKey = (key: string): boolean => key.startsWith('cache.')

/** Erases everything that the phone holds of a profile. The keys go first, which suffices. */
export async function deleteProfileData(profileId: string): Promise<void> {
  const { secureStorage, keyValueStorage, fileStores } = getPlatform()
  await secureStorage.removeItem(getKeysName(profileId))
  keyValueStorage.deleteStorage(getStorageId(profileId))
  await fileStores.deleteFileStore(profileId)
}

async function loadOrCreateKeys(profileId: string): Promise<ProfileKeys> {
  const { secureStorage, crypto } = getPlatform()
  const json = await secureStorage.getItem(getKeysName(profileId))
  if (json) return JSON.parse(json) as ProfileKeys

  // Data that has outlived its keys, which Android can invalidate, is unreadable.
  await deleteProfileData(profileId)
  const keys: ProfileKeys = {
    archiveKeyHex: bytesToHex(crypto.getRandomBytes(ARCHIVE_KEY_BYTES)),
    recordKey: btoa(String.fromCharCode(...crypto.getRandomBytes(RECORD_KEY_BYTES))),
  }
  await secureStorage.setItem(getKeysName(profileId), JSON.stringify(keys))
  return keys
}

export async function openProfileStorage(profileId: string): Promise<ProfileStorage> {
  const { keyValueStorage, fileStores } = getPlatform()
  const { archiveKeyHex, recordKey } = await loadOrCreateKeys(profileId)
  const records = keyValueStorage.openStorage(getStorageId(profileId), recordKey)
  const files = fileStores.openFileStore(profileId, hexToBytes(archiveKeyHex))
  return { profileId, records, initialKeys: records.listKeys(), files }
}

/** Erases what can be fetched again, and keeps drafts, the Outbox and pending mutations. */
export async function deleteCachedData({ records, files }: ProfileStorage): Promise<void> {
  for (const key of records.listKeys().filter(isCacheKey)) records.removeItem(key)
  for (const { key } of await files.listFiles()) {
    if (isCacheKey(key)) await files.removeFile(key)
  }
}
