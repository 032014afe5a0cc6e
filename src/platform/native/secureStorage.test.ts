import * as mockFileSystem from 'expo-file-system'

import { deleteIfExists, getDataDirectory } from './fileSystem'

const keychain = new Map()
let lockState

function readEntry(name) {
  const entry = keychain.get(name)
  if (!entry) return null
  const isReadableWhileLocked = lockState === 'locked' && entry.accessibility === 'afterFirstUnlock'
  if (lockState !== 'unlocked' && !isReadableWhileLocked) throw new Error('Interaction not allowed')
  return entry.value
}

function writeEntry(name, value, options) {
  keychain.set(name, { value, accessibility: options?.keychainAccessible })
}

const mockSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItem: readEntry,
  setItem: writeEntry,
  getItemAsync: async (name) => readEntry(name),
  setItemAsync: async (name, value, options) => writeEntry(name, value, options),
  deleteItemAsync: async (name) => void keychain.delete(name),
}

/** Loads the adapter afresh, over the same keychain and file system. */
function launchApp() {
  jest.resetModules()
  jest.doMock('expo-secure-store', () => mockSecureStore)
  jest.doMock('expo-file-system', () => mockFileSystem)
  return jest.requireActual('./secureStorage').secureStorage
}

function uninstallApp() {
  deleteIfExists(getDataDirectory())
}

beforeEach(() => {
  uninstallApp()
  keychain.clear()
  lockState = 'unlocked'
})

test('keeps an entry across launches', async () => {
  await launchApp().setItem('refreshToken', 'secret')

  expect(await launchApp().getItem('refreshToken')).toBe('secret')
})

test('reads an entry while the phone is locked', async () => {
  await launchApp().setItem('refreshToken', 'secret')
  lockState = 'locked'

  expect(await launchApp().getItem('refreshToken')).toBe('secret')
})

test("wipes all of a previous installation's entries before the first read", async () => {
  const storage = launchApp()
  await Promise.all([storage.setItem('refreshToken', 'a'), storage.setItem('archiveKey.1', 'b')])
  uninstallApp()

  const value = await launchApp().getItem('refreshToken')

  expect(value).toBeNull()
  expect(keychain.has('archiveKey.1')).toBe(false)
})

test('rejects instead of returning null while the keychain is inaccessible', async () => {
  await launchApp().setItem('archiveKey.1', 'secret')
  lockState = 'beforeFirstUnlock'

  await expect(launchApp().getItem('archiveKey.1')).rejects.toThrow('Interaction not allowed')
})

test('repeats a wipe that failed', async () => {
  await launchApp().setItem('refreshToken', 'secret')
  uninstallApp()
  const storage = launchApp()
  lockState = 'beforeFirstUnlock'
  await expect(storage.getItem('refreshToken')).rejects.toThrow()

  lockState = 'unlocked'

  expect(await storage.getItem('refreshToken')).toBeNull()
})

test('leaves no trace of a removed entry', async () => {
  const storage = launchApp()
  await storage.setItem('refreshToken', 'secret')

  await storage.removeItem('refreshToken')

  expect(JSON.stringify([...keychain])).not.toContain('refreshToken')
})
