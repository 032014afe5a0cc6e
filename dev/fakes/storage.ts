import type { KeyValueStorageProvider, SecureStorage } from '@/platform/storage'

import { deleteKeysByPrefix, type FakeDisk, listKeysByPrefix } from './disk'

export function createFakeSecureStorage({ secrets, flushWrites }: FakeDisk): SecureStorage {
  return {
    getItem: (name) => Promise.resolve(secrets.get(name) ?? null),
    setItem: (name, value) => {
      secrets.set(name, value)
      return flushWrites()
    },
    removeItem: (name) => {
      secrets.delete(name)
      return flushWrites()
    },
  }
}

export function createFakeKeyValueStorage(
  { keyValues }: FakeDisk,
  onWrite?: (key: string, value: string) => void,
): KeyValueStorageProvider {
  return {
    openStorage: (storageId, encryptionKey = '') => {
      // As in MMKV, a storage that is opened with the wrong key appears empty.
      const prefix = `${storageId}|${encryptionKey}|`
      return {
        getItem: (key) => keyValues.get(prefix + key),
        setItem: (key, value) => {
          keyValues.set(prefix + key, value)
          onWrite?.(key, value)
        },
        removeItem: (key) => keyValues.delete(prefix + key),
        listKeys: () => listKeysByPrefix(keyValues, prefix),
      }
    },
    deleteStorage: (storageId) => deleteKeysByPrefix(keyValues, `${storageId}|`),
  }
}
