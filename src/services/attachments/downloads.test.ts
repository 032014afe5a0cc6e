import { waitFor } from '@testing-library/react-native'
import { http } from 'msw'

import { CancelledError, UnreachableError } from '@/sdk/errors'
import { downloadStore } from '@/store/downloadStore'

import { createPdfBytes } from '../../../dev/testing/factories'
import { createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import { listStoredKeys } from '../../../dev/testing/outbox'
import { startWithAttachment } from '../../../dev/testing/reading'
import { restartApp } from '../../../dev/testing/session'
import { deleteMessages } from '../messages/actions'
import { cancelDownload, downloadMessage, removeAllDownloads } from './downloads'

test('records a download with the expected hash as verified', async () => {
  const { message } = await startWithAttachment()

  await downloadMessage(message)

  expect(downloadStore.listRecords()).toMatchObject([{ integrity: 'verified' }])
})

test('records a download with another hash as altered', async () => {
  const { server, message, attachment } = await startWithAttachment()
  server.state.files.set(attachment.fileId, createPdfBytes())

  await downloadMessage(message)

  expect(downloadStore.listRecords()).toMatchObject([{ integrity: 'altered' }])
})

test("treats a proxy's login page as a network failure", async () => {
  const { server, message } = await startWithAttachment()
  server.addHandlers(http.get('*/files/:id', () => createHtmlResponse(200)))

  await expect(downloadMessage(message)).rejects.toThrow(UnreachableError)
})

test('shares one transfer between concurrent calls', async () => {
  const { server, message, attachment } = await startWithAttachment()

  await Promise.all([downloadMessage(message), downloadMessage(message)])

  expect(server.listRequests(`GET /files/${attachment.fileId}`)).toHaveLength(1)
})

test('leaves no unencrypted copy', async () => {
  const { platform, message } = await startWithAttachment()

  await downloadMessage(message)

  expect(platform.temporaryFiles.listUris()).toEqual([])
})

test('stores nothing after a cancellation', async () => {
  const { message, attachment } = await startWithAttachment()
  const download = downloadMessage(message)

  cancelDownload(attachment.id)

  await expect(download).rejects.toThrow(CancelledError)
  expect(await listStoredKeys()).toEqual([])
})

test('removes the stored files of all downloads', async () => {
  await downloadMessage((await startWithAttachment()).message)

  await removeAllDownloads()

  expect(await listStoredKeys()).toEqual([])
})

test("removes a deleted message's download at the next launch", async () => {
  const app = await startWithAttachment()
  await downloadMessage(app.message)
  deleteMessages([app.message.id])

  await restartApp(app)

  await waitFor(async () => expect(await listStoredKeys()).toEqual([]))
})
