import { File } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'

import type { SecureStorage } from '../storage'
import { getDataDirectory } from './fileSystem'

/** Background sync reads entries while the phone is locked. They never move to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
/** The library cannot enumerate entries, so this one lists the others' names as JSON. */
const INDEX_ENTRY_NAME = '__index'

// The index is accessed synchronously, so that concurrent writes cannot lose an update.
function readIndex(): string[] {
  const index = SecureStore.getItem(INDEX_ENTRY_NAME, KEYCHAIN_OPTIONS)
  return index ? (JSON.parse(index) as string[]) : []
}

function writeIndex(names: string[]): void {
  SecureStore.setItem(INDEX_ENTRY_NAME, JSON.stringify(names), KEYCHAIN_OPTIONS)
}

/** The iOS keychain outlives an uninstall, and the marker file does not. */
async function wipePreviousInstallation(): Promise<void> {
  const markerFile = new File(getDataDirectory(), 'installed')
  if (markerFile.exists) return
  await Promise.all(readIndex().map((name) => SecureStore.deleteItemAsync(name, KEYCHAIN_OPTIONS)))
  writeIndex([])
  markerFile.create({ intermediates: true })
}

let initialization: Promise<void> | undefined

function initializeKeychain(): Promise<void> {
  initialization ??= wipePreviousInstallation().catch((error: unknown) => {
    // The keychain is inaccessible until the first unlock, so the next call tries again.
    initialization = undefined
    throw error
  })
  return initialization
}

export const secureStorage: SecureStorage = {
  async getItem(name) {
    await initializeKeychain()
    return SecureStore.getItemAsync(name, KEYCHAIN_OPTIONS)
  },

  async setItem(name, value) {
    await initializeKeychain()
    const names = readIndex()
    if (!names.includes(name)) writeIndex([...names, name])
    await SecureStore.setItemAsync(name, value, KEYCHAIN_OPTIONS)
  },

  async removeItem(name) {
    await initializeKeychain()
    writeIndex(readIndex().filter((indexedName) => indexedName !== name))
    await SecureStore.deleteItemAsync(name, KEYCHAIN_OPTIONS)
  },
}
