import { createMMKV, deleteMMKV } from 'react-native-mmkv'

import { keyValueStorage } from './keyValueStorage'

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }))

const FIRST_KEY = 'a'.repeat(32)
const SECOND_KEY = 'b'.repeat(32)

/** Like MMKV's own cache, this keeps the configuration that first opened an id. */
const instances = new Map()

function createFakeInstance({ encryptionKey, encryptionType }) {
  const entries = new Map()
  return {
    encryption: { encryptionKey, encryptionType },
    isEncrypted: Boolean(encryptionKey),
    contains: (key) => entries.has(key),
    getString: (key) => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    set: (key, value) => void entries.set(key, value),
    remove: (key) => entries.delete(key),
    clearAll: () => entries.clear(),
    encrypt(encryptionKey, encryptionType) {
      this.encryption = { encryptionKey, encryptionType }
    },
  }
}

beforeEach(() => {
  instances.clear()
  deleteMMKV.mockImplementation((id) => instances.delete(id))
  createMMKV.mockImplementation((config) => {
    if (!instances.has(config.id)) instances.set(config.id, createFakeInstance(config))
    return instances.get(config.id)
  })
})

test.each([FIRST_KEY, undefined])('keeps entries when reopened with the key %p', (key) => {
  keyValueStorage.openStorage('mailbox', key).setItem('draft', 'Hallo')

  expect(keyValueStorage.openStorage('mailbox', key).getItem('draft')).toBe('Hallo')
})

test('does not list the canary entry', () => {
  const storage = keyValueStorage.openStorage('mailbox', FIRST_KEY)

  storage.setItem('draft', 'Hallo')

  expect(storage.listKeys()).toEqual(['draft'])
})

test.each(['', 'a'.repeat(16), 'a'.repeat(44), 'ä'.repeat(32)])('refuses the key %p', (key) => {
  expect(() => keyValueStorage.openStorage('mailbox', key)).toThrow('32 printable ASCII characters')
})

test('throws when the storage opens without encryption', () => {
  createMMKV({ id: 'mailbox' })

  expect(() => keyValueStorage.openStorage('mailbox', FIRST_KEY)).toThrow('without encryption')
})

test('discards content that decodes without the canary', () => {
  createMMKV({ id: 'mailbox', encryptionKey: SECOND_KEY }).set('\u0003q', 'garbled')

  expect(keyValueStorage.openStorage('mailbox', SECOND_KEY).listKeys()).toEqual([])
})

test('encrypts with the new key after a deleted storage is opened again', () => {
  keyValueStorage.openStorage('mailbox', FIRST_KEY)
  keyValueStorage.deleteStorage('mailbox')

  keyValueStorage.openStorage('mailbox', SECOND_KEY)

  expect(instances.get('mailbox').encryption).toEqual({
    encryptionKey: SECOND_KEY,
    encryptionType: 'AES-256',
  })
})

test('empties an open storage without freeing its native instance', () => {
  keyValueStorage.openStorage('mailbox', FIRST_KEY).setItem('draft', 'Hallo')

  keyValueStorage.deleteStorage('mailbox')

  expect(instances.get('mailbox').getAllKeys()).toEqual([])
})

test('deletes a storage that this process never opened', () => {
  createMMKV({ id: 'earlier-launch' })

  keyValueStorage.deleteStorage('earlier-launch')

  expect(instances.has('earlier-launch')).toBe(false)
})
