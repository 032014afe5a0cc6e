import { File, Paths } from 'expo-file-system'

import { allocateTemporaryFile, temporaryFiles } from './temporaryFiles'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

function createContainerFile(relativePath) {
  const file = new File(Paths.document.parentDirectory, relativePath)
  file.create({ intermediates: true })
  return file
}

test('escapes every character of a file name that a URI cannot hold', () => {
  const file = allocateTemporaryFile('Bon [1] 19% #2.pdf')

  expect(file.uri).toMatch(/\w\/Bon%20%5B1%5D%2019%25%20%232\.pdf$/)
})

test('gives two files of the same name different URIs', () => {
  expect(allocateTemporaryFile('a.pdf').uri).not.toBe(allocateTemporaryFile('a.pdf').uri)
})

test.each([
  [5, '%PDF-'],
  [1024, '%PDF-1.7'],
])('reads at most the first %i bytes', async (byteCount, expected) => {
  const file = allocateTemporaryFile('a.pdf')
  file.write('%PDF-1.7')

  const head = await temporaryFiles.readHead(file.uri, byteCount)

  expect(Buffer.from(head).toString()).toBe(expected)
})

test('ignores the removal of a missing file', async () => {
  const { uri } = allocateTemporaryFile('a.pdf')

  await expect(temporaryFiles.removeFile(uri)).resolves.toBeUndefined()
})

test.each([
  'cache/Temporary/1/a.pdf',
  'cache/Camera/a.jpg',
  'cache/DocumentPicker/a.pdf',
  'cache/ImageManipulator/a.jpg',
  'cache/ImagePicker/a.heic',
  'cache/Print/a.pdf',
  'tmp/de.siegelpost.app-Inbox/a.pdf',
  'tmp/CFNetworkDownload_a1b2c3.tmp',
])('removeAllFiles deletes %s', async (relativePath) => {
  const file = createContainerFile(relativePath)

  await temporaryFiles.removeAllFiles()

  expect(file.exists).toBe(false)
})

test.each(['cache/ExponentAsset-1.ttf', 'document/data/installed', 'tmp/WebKit/a'])(
  'removeAllFiles keeps %s',
  async (relativePath) => {
    const file = createContainerFile(relativePath)

    await temporaryFiles.removeAllFiles()

    expect(file.exists).toBe(true)
  },
)
