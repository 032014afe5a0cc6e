import { File } from 'expo-file-system'

import { fileTransfer } from './fileTransfer'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))

afterEach(() => jest.restoreAllMocks())

function createRequest(signal = new AbortController().signal) {
  const headers = { Authorization: 'Bearer token' }
  return { url: 'https://api.example.org/files', headers, onProgress: jest.fn(), signal }
}

function mockDownload(download) {
  return jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, file, options) => ({
    downloadAsync: async () => download(file, options),
  }))
}

test('resolves a refused upload with its status and body', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '{}', headers: {} })

  const response = await fileTransfer.uploadFile(createRequest(), 'file:///a.pdf')

  expect(response).toEqual({ status: 413, body: '{}' })
})

test('uploads in a foreground session with a content type', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '' })

  await fileTransfer.uploadFile(createRequest(), 'file:///a.pdf')

  expect(upload.mock.lastCall[1]).toMatchObject({
    sessionType: 'foreground',
    headers: { Authorization: 'Bearer token', 'Content-Type': 'application/octet-stream' },
  })
})

test('resolves a download with the URI of its content', async () => {
  mockDownload((file) => file.write('%PDF-'))

  const response = await fileTransfer.downloadFile(createRequest(), 'a.pdf')

  expect(response.status).toBe(200)
  expect(await new File(response.uri).text()).toBe('%PDF-')
})

test('reports an unknown download size as null', async () => {
  mockDownload((_file, options) => options.onProgress({ bytesWritten: 10, totalBytes: -1 }))
  const request = createRequest()

  await fileTransfer.downloadFile(request, 'a.zip')

  expect(request.onProgress).toHaveBeenCalledWith(10, null)
})

test.each([
  ['iOS', 'Unable to download a file: server returned HTTP 401'],
  ['Android', 'Call has been rejected.\n→ Caused by: Unable to download a file: HTTP 401'],
])('takes the status of a refused download from the %s error', async (_os, message) => {
  mockDownload(() => Promise.reject(new Error(message)))

  const response = await fileTransfer.downloadFile(createRequest(), 'a.pdf')

  expect(response).toEqual({ status: 401, uri: null })
})

test('rejects and leaves no partial file after a network failure', async () => {
  const createTask = mockDownload((file) => {
    file.write('%PD')
    throw new Error('Unable to download a file: unexpected end of stream')
  })

  const response = fileTransfer.downloadFile(createRequest(), 'a.pdf')

  await expect(response).rejects.toThrow('unexpected end of stream')
  expect(createTask.mock.lastCall[1].exists).toBe(false)
})

test('rejects on abort even if the native task never settles', async () => {
  mockDownload(() => new Promise(() => {}))
  const controller = new AbortController()
  const response = fileTransfer.downloadFile(createRequest(controller.signal), 'a.pdf')

  controller.abort()

  await expect(response).rejects.toThrow('aborted')
})
