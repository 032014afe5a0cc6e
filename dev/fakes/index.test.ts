import { PDFDocument } from 'pdf-lib/cjs'

import { createFakePlatform } from '.'
import { addGrayImage } from './imageEditor'

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'

const openFileStore = (platform) => platform.fileStores.openFileStore('profile', new Uint8Array(32))

const storeFile = (platform) =>
  openFileStore(platform).importFile('key', platform.temporaryFiles.addFile(Buffer.from('abc')))

async function countPages(platform, uri) {
  const { bytes } = await platform.temporaryFiles.readFile(uri)
  return (await PDFDocument.load(bytes)).getPageCount()
}

test('keeps stored files across a restart', async () => {
  const platform = createFakePlatform()
  await storeFile(platform)

  const restartedPlatform = createFakePlatform({ disk: platform.disk })

  const file = await openFileStore(restartedPlatform).exportFile('key', 'a.pdf')
  expect(file.sha256).toBe(ABC_SHA256)
})

test('changes the hash but not the size of an altered file', async () => {
  const platform = createFakePlatform()
  await storeFile(platform)

  platform.controls.alterStoredFiles()

  const file = await openFileStore(platform).exportFile('key', 'a.pdf')
  expect(file.sha256).not.toBe(ABC_SHA256)
  expect(file.sizeBytes).toBe(3)
})

test('opens key-value storage as empty under another encryption key', () => {
  const { keyValueStorage } = createFakePlatform()
  keyValueStorage.openStorage('mailbox', 'first key').setItem('cursor', '7')

  const storage = keyValueStorage.openStorage('mailbox', 'second key')

  expect(storage.listKeys()).toEqual([])
})

test('uploads through the overriding fetch', async () => {
  const platform = createFakePlatform({ fetch: async (_url, { body }) => new Response(body) })
  const { signal } = new AbortController()

  const response = await platform.fileTransfer.uploadFile(
    { url: `${platform.apiUrl}/files`, headers: {}, onProgress: jest.fn(), signal },
    platform.temporaryFiles.addFile(Buffer.from('abc')),
  )

  expect(response).toEqual({ status: 200, body: 'abc' })
})

test('rejects a request while offline', async () => {
  const platform = createFakePlatform({ fetch: async () => new Response() })

  platform.controls.setConnected(false)

  await expect(platform.fetch(platform.apiUrl, {})).rejects.toThrow('offline')
})

test('aborts an open request when the device goes offline', async () => {
  const fetch = jest.fn().mockResolvedValue(new Response())
  const platform = createFakePlatform({ fetch })
  await platform.fetch(platform.apiUrl, {})

  platform.controls.setConnected(false)

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true)
})

test('reports a launch link to the first subscriber only', () => {
  const platform = createFakePlatform()
  const handler = jest.fn()
  platform.controls.openLink('siegelpost://link/K7M4P9XW2HQD')

  platform.links.onOpen(handler)
  platform.links.onOpen(handler)

  expect(handler.mock.calls).toEqual([['siegelpost://link/K7M4P9XW2HQD']])
})

test('rotates an image before resizing it', async () => {
  const platform = createFakePlatform()
  const { uri } = addGrayImage(platform.temporaryFiles, { width: 300, height: 400 })

  const image = await platform.imageEditor.renderJpeg(uri, {
    rotationDegrees: 90,
    maxEdgePixels: 200,
    jpegQuality: 1,
  })

  expect(image).toMatchObject({ width: 200, height: 150 })
})

test('builds one PDF page per image', async () => {
  const platform = createFakePlatform()
  const image = addGrayImage(platform.temporaryFiles, { width: 30, height: 40 })

  const uri = await platform.pdfBuilder.buildFromImages([image, image])

  expect(await countPages(platform, uri)).toBe(2)
})

test('continues a long text in any script on a second page', async () => {
  const platform = createFakePlatform()
  const text = 'Größe Привет 🙂\n'.repeat(60)

  const uri = await platform.pdfBuilder.buildFromText({ title: 'Şahin', text })

  expect(await countPages(platform, uri)).toBe(2)
})
