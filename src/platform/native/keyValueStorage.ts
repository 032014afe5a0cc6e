import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv'

import type { KeyValueStorageProvider } from '../storage'

const ENCRYPTION_TYPE = 'AES-256'
/** MMKV silently accepts a key of another length, and an empty one disables encryption. */
const ENCRYPTION_KEY_PATTERN = /^[\x20-\x7e]{32}$/
/** A wrong key raises no error, so this entry shows whether the content is readable. */
const CANARY_KEY = '__canary'

const openInstances = new Map<string, MMKV>()

function openEncryptedInstance(id: string, encryptionKey: string): MMKV {
  if (!ENCRYPTION_KEY_PATTERN.test(encryptionKey)) {
    throw new Error(`encryptionKey of storage "${id}" must be 32 printable ASCII characters`)
  }
  const instance = createMMKV({ id, encryptionKey, encryptionType: ENCRYPTION_TYPE })
  if (!instance.isEncrypted) throw new Error(`Storage "${id}" opened without encryption`)
  if (!instance.contains(CANARY_KEY)) {
    // The storage is new or was deleted, or the system invalidated the key that wrote it.
    instance.clearAll()
    // MMKV caches an instance by id, together with the key that first opened it.
    instance.encrypt(encryptionKey, ENCRYPTION_TYPE)
    instance.set(CANARY_KEY, true)
  }
  return instance
}

export const keyValueStorage: KeyValueStorageProvider = {
  openStorage(storageId, encryptionKey) {
    const instance =
      encryptionKey === undefined
        ? createMMKV({ id: storageId })
        : openEncryptedInstance(storageId, encryptionKey)
    openInstances.set(storageId, instance)
    return {
      getItem: (key) => instance.getString(key),
      setItem: (key, value) => instance.set(key, value),
      removeItem: (key) => void instance.remove(key),
      listKeys: () => instance.getAllKeys().filter((key) => key !== CANARY_KEY),
    }
  },

  deleteStorage(storageId) {
    const instance = openInstances.get(storageId)
    // deleteMMKV frees an open instance, which the library's AppState listener would still use.
    if (instance) instance.clearAll()
    else deleteMMKV(storageId)
  },
}
