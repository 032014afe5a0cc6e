import { createStore } from 'zustand'

import type { FileStore } from '@/platform/files'
import type { KeyValueStorage } from '@/platform/storage'
import { SessionEndedError } from '@/sdk/errors'

/**
 * Every record key and file key starts with one of these. `cache.` data can be fetched again and is
 * erased when a session ends; `unsent.` data exists only on this phone and stays until sign-out.
 */
export type StorageKey = `cache.${string}` | `unsent.${string}`

export type ProfileStorage = {
  profileId: string
  records: KeyValueStorage
  /** The record keys at the time of opening, listed once for all stores. */
  initialKeys: string[]
  files: FileStore
}

/** The signed-in profile's encrypted storage. Persisted stores reload whenever it changes. */
export const profileStorageStore = createStore<{ storage: ProfileStorage | null }>(() => ({
  storage: null,
}))

export function getProfileStorage(): ProfileStorage {
  const { storage } = profileStorageStore.getState()
  if (!storage) throw new SessionEndedError()
  return storage
}

/** Call after an `await` and before a write, so that nothing lands in the next session's storage. */
export function assertStorageIsOpen(storage: ProfileStorage): void {
  if (getProfileStorage() !== storage) throw new SessionEndedError()
}
