import { HttpResponse } from 'msw'

import { useMailboxStore } from '@/store/mailboxStore'
import { listOutboxItems, outboxStore, useUploadProgressStore } from '@/store/outboxStore'

import { createConnection } from '../../../dev/testing/factories'
import { createErrorResponse, createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import {
  createPdfFile,
  listStoredKeys,
  loseNextMessageResponse,
  overridePost,
  queueMessage,
  stallUpload,
} from '../../../dev/testing/outbox'
import { startSignedIn } from '../../../dev/testing/session'
import { requestSync } from '../sync/syncScheduler'
import { retryOutboxItem } from './outboxActions'
import { flushOutbox } from './outboxScheduler'

const mailbox = { connections: [createConnection()] }

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }))
afterAll(() => jest.useRealTimers())

test('delivers the trimmed text and the attached bytes', async () => {
  const app = await startSignedIn(mailbox)

  await queueMessage(app, { subject: ' Şahin 🎉 ', body: ' <b>100%</b>\n"_" ' })
  await flushOutbox()

  const [message] = app.server.state.messages.values()
  expect(message).toMatchObject({ subject: 'Şahin 🎉', body: '<b>100%</b>\n"_"' })
  const bytes = app.server.state.files.get(message.attachments[0].fileId)
  expect(new TextDecoder().decode(bytes)).toBe('%PDF-1.7\nFormular.pdf')
})

test('replaces a delivered item with its message and keeps none of its files', async () => {
  const app = await startSignedIn(mailbox)

  await queueMessage(app)
  await flushOutbox()

  expect(useMailboxStore.getState().messages).toMatchObject([{ status: 'delivered' }])
  expect(listOutboxItems()).toEqual([])
  expect(await listStoredKeys()).toEqual([])
  expect(app.platform.temporaryFiles.listUris()).toEqual([])
})

test('reports the progress over all files', async () => {
  const app = await startSignedIn(mailbox)
  const secondUpload = stallUpload(app, 2)

  await queueMessage(app, { files: [createPdfFile('a.pdf'), createPdfFile('b.pdf')] })
  await secondUpload

  expect(listOutboxItems()).toMatchObject([{ status: 'uploading' }])
  expect(useUploadProgressStore.getState().percent).toBe(50)
})

test('sends an item that was queued offline on reconnect', async () => {
  const app = await startSignedIn(mailbox)
  app.platform.controls.setConnected(false)
  await queueMessage(app)

  app.platform.controls.setConnected(true)
  await jest.advanceTimersByTimeAsync(0)

  expect(app.server.state.messages.size).toBe(1)
})

test('retries after 5 s, 30 s and 2 min, and then no more', async () => {
  const app = await startSignedIn(mailbox)
  const attemptTimes: number[] = []
  overridePost(app, '/files', () => {
    attemptTimes.push(Date.now())
    return createHtmlResponse(503)
  })

  await queueMessage(app)
  await jest.advanceTimersByTimeAsync(600_000)

  expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 5_000, 35_000, 155_000])
  expect(listOutboxItems()).toMatchObject([{ status: 'failed', nextRetryAt: null }])
})

test('restores the automatic retries on a manual retry', async () => {
  const app = await startSignedIn(mailbox)
  overridePost(app, '/files', () => createHtmlResponse(503))
  const itemId = await queueMessage(app)
  await jest.advanceTimersByTimeAsync(600_000)

  retryOutboxItem(itemId)
  await flushOutbox()

  expect(outboxStore.getRecord(itemId)?.nextRetryAt).toBe(Date.now() + 5_000)
})

test('uses no retry while the phone is offline', async () => {
  const app = await startSignedIn(mailbox)
  overridePost(app, '/files', HttpResponse.error)
  await queueMessage(app)
  await flushOutbox()

  app.platform.controls.setConnected(false)
  await jest.advanceTimersByTimeAsync(600_000)

  expect(listOutboxItems()).toMatchObject([{ status: 'queued', failureCount: 1 }])
})

test('fails an upload after 30 s without progress', async () => {
  const app = await startSignedIn(mailbox)
  const upload = stallUpload(app, 1)
  await queueMessage(app)
  await upload

  await jest.advanceTimersByTimeAsync(30_000)

  expect(listOutboxItems()).toMatchObject([
    { status: 'failed', failure: { reason: 'interrupted' } },
  ])
})

test('sends the next item when one fails', async () => {
  const app = await startSignedIn(mailbox)
  app.platform.controls.setConnected(false)
  await queueMessage(app, { subject: 'First' })
  await queueMessage(app, { subject: 'Second' })
  const restoreRoute = overridePost(app, '/files', () => {
    restoreRoute()
    return createErrorResponse(415, 'unsupported_file_type')
  })

  app.platform.controls.setConnected(true)
  await requestSync()
  await flushOutbox()

  expect([...app.server.state.messages.values()]).toMatchObject([{ subject: 'Second' }])
})

test('delivers one message when the first response is lost', async () => {
  const app = await startSignedIn(mailbox)
  loseNextMessageResponse(app)
  await queueMessage(app)

  await jest.advanceTimersByTimeAsync(5_000)
  await flushOutbox()

  expect(app.server.state.messages.size).toBe(1)
  expect(listOutboxItems()).toEqual([])
})
