/** The system keychain. A name consists of letters, digits and `._-`; a value is under 2 KB. */
export type SecureStorage = {
  getItem: (name: string) => Promise<string | null>
  setItem: (name: string, value: string) => Promise<void>
  removeItem: (name: string) => Promise<void>
}

/** Synchronous, persistent string storage. */
export type KeyValueStorage = {
  getItem: (key: string) => string | undefined
  setItem: (key: string, value: string) => void
  removeItem: (key: string) => void
  listKeys: () => string[]
}

export type KeyValueStorageProvider = {
  /** `encryptionKey` is 32 ASCII characters; without it the storage is not encrypted. */
  openStorage: (storageId: string, encryptionKey?: string) => KeyValueStorage
  deleteStorage: (storageId: string) => void
}
