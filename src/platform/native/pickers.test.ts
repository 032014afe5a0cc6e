import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'

import { pickers } from './pickers'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))

const CANCELLED_RESULT = { canceled: true, assets: null }

beforeEach(() => {
  getDocumentAsync.mockReset().mockResolvedValue(CANCELLED_RESULT)
  launchImageLibraryAsync.mockReset().mockResolvedValue(CANCELLED_RESULT)
})

test("moves the picker's copy of a document into the app's temporary files", async () => {
  const pickerCopy = new File('file:///mock/tmp/app-Inbox/1.pdf')
  pickerCopy.create({ intermediates: true })
  pickerCopy.write('%PDF-')
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: pickerCopy.uri, name: 'Lohn 01/2026.pdf' }],
  })

  const [picked] = await pickers.pickDocuments()

  expect(picked.fileName).toBe('Lohn 01/2026.pdf')
  expect(await new File(picked.uri).text()).toBe('%PDF-')
  expect(pickerCopy.exists).toBe(false)
})

test.each(['pickDocuments', 'pickPhotos'])('%s returns no files when cancelled', async (name) => {
  expect(await pickers[name](3)).toEqual([])
})

test('opens one picker for a double tap', async () => {
  await Promise.all([pickers.pickDocuments(), pickers.pickDocuments()])

  expect(getDocumentAsync).toHaveBeenCalledTimes(1)
})

test('opens the picker again after a failure', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document'))
  await expect(pickers.pickDocuments()).rejects.toThrow()

  await pickers.pickDocuments()

  expect(getDocumentAsync).toHaveBeenCalledTimes(2)
})

test('names a photo after its file when the library gives no name', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///ImagePicker/A1.heic', fileName: null }],
  })

  expect(await pickers.pickPhotos(3)).toEqual([
    { uri: 'file:///ImagePicker/A1.heic', fileName: 'A1.heic' },
  ])
})

test('does not open an unlimited photo picker when maxCount is 0', async () => {
  await pickers.pickPhotos(0)

  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
})
