import { randomUUID } from 'node:crypto'

import { Directory, File, Paths } from 'expo-file-system'

import { fileStores } from './fileStores'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'))

const ARCHIVE_KEY = new Uint8Array(32).fill(7)

function getStoreDirectory(profileId) {
  return new Directory(Paths.document, 'data', 'files', profileId)
}

function createSourceUri(text) {
  const file = new File(Paths.cache, randomUUID())
  file.write(text)
  return file.uri
}

async function createStoreWithFile(text) {
  const profileId = randomUUID()
  const store = fileStores.openFileStore(profileId, ARCHIVE_KEY)
  await store.importFile('file-1', createSourceUri(text))
  const directory = getStoreDirectory(profileId)
  return { profileId, store, directory, storedFile: new File(directory, 'file-1.stored') }
}

async function exportText(store) {
  const { uri } = await store.exportFile('file-1', 'Brief.pdf')
  return new File(uri).text()
}

test('exports an imported file under the given name', async () => {
  const { store } = await createStoreWithFile('Gehalt')

  const exported = await store.exportFile('file-1', 'Bescheid für März.pdf')

  expect(exported.isAuthentic).toBe(true)
  expect(new File(exported.uri).name).toBe('Bescheid für März.pdf')
  expect(await new File(exported.uri).text()).toBe('Gehalt')
})

test('stores no plaintext', async () => {
  const { storedFile } = await createStoreWithFile('Gehalt')

  expect(await storedFile.text()).not.toContain('Gehalt')
})

test('exports a file that was altered on disk as not authentic', async () => {
  const { store, storedFile } = await createStoreWithFile('Gehalt')
  storedFile.write('x', { append: true })

  const exported = await store.exportFile('file-1', 'Brief.pdf')

  expect(exported.isAuthentic).toBe(false)
})

test('replaces the content of an existing key', async () => {
  const { store } = await createStoreWithFile('old')

  await store.importFile('file-1', createSourceUri('new'))

  expect(await exportText(store)).toBe('new')
})

test('keeps only the old file when an import fails midway', async () => {
  const { store, directory } = await createStoreWithFile('old')

  const result = store.importFile('file-1', createSourceUri('new'), () => {
    throw new Error('interrupted')
  })

  await expect(result).rejects.toThrow('interrupted')
  expect(await exportText(store)).toBe('old')
  expect(directory.list()).toHaveLength(1)
})

test('completes a replacement that a crash interrupted', async () => {
  const { storedFile } = await createStoreWithFile('new')
  const directory = getStoreDirectory('crashed-while-replacing')
  directory.create()
  storedFile.moveSync(new File(directory, 'file-1.staged'))

  const store = fileStores.openFileStore('crashed-while-replacing', ARCHIVE_KEY)

  expect(await exportText(store)).toBe('new')
})

test('deletes a partial file that a crash left', () => {
  const partialFile = new File(getStoreDirectory('crashed-while-writing'), 'import.partial')
  partialFile.create({ intermediates: true })

  fileStores.openFileStore('crashed-while-writing', ARCHIVE_KEY)

  expect(partialFile.exists).toBe(false)
})

test('does not disturb a running import when the store is opened again', async () => {
  const { profileId, store } = await createStoreWithFile('old')
  const reopenStore = () => fileStores.openFileStore(profileId, ARCHIVE_KEY)

  await store.importFile('file-1', createSourceUri('new'), reopenStore)

  expect(await exportText(store)).toBe('new')
})

test('lists keys with their plaintext sizes', async () => {
  const { store } = await createStoreWithFile('Gehalt')

  expect(await store.listFiles()).toEqual([{ key: 'file-1', sizeBytes: 6 }])
})

test('removes a file idempotently', async () => {
  const { store } = await createStoreWithFile('Gehalt')

  await store.removeFile('file-1')
  await store.removeFile('file-1')

  expect(await store.listFiles()).toEqual([])
})

test('rejects a key that contains a path separator', async () => {
  const { store } = await createStoreWithFile('Gehalt')

  await expect(store.importFile('../x', createSourceUri('x'))).rejects.toThrow('key must match')
})

test("deletes one profile's store and keeps another's", async () => {
  const deleted = await createStoreWithFile('first')
  const kept = await createStoreWithFile('second')

  await fileStores.deleteFileStore(deleted.profileId)

  expect(deleted.directory.exists).toBe(false)
  expect(await exportText(kept.store)).toBe('second')
})
