import { http, HttpResponse } from 'msw'

import { listOutboxItems } from '@/store/outboxStore'

import { createConnection } from '../../../dev/testing/factories'
import { createErrorResponse, createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import {
  createPdfFile,
  listStoredKeys,
  overridePost,
  queueMessage,
  stallUpload,
} from '../../../dev/testing/outbox'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { enqueueMutations } from '../mutations/enqueueMutations'
import { requestSync } from '../sync/syncScheduler'
import { retryOutboxItem } from './outboxActions'
import { flushOutbox } from './outboxScheduler'

const connection = createConnection()
const revokedConnection = { ...connection, status: 'revoked' as const }
const mailbox = { connections: [connection] }

test.each([
  ['408', () => createHtmlResponse(408)],
  ['429', () => createErrorResponse(429, 'rate_limited')],
  ['502 in HTML', () => createHtmlResponse(502)],
  ['a reset connection', HttpResponse.error],
])('schedules a retry after %s', async (_name, createResponse) => {
  const app = await startSignedIn(mailbox)
  overridePost(app, '/files', createResponse)

  await queueMessage(app)
  await flushOutbox()

  expect(listOutboxItems()).toMatchObject([{ status: 'failed', nextRetryAt: expect.any(Number) }])
})

test.each([
  [
    'a refusal',
    () => createErrorResponse(413, 'upload_quota_exceeded', 'Too many files'),
    { reason: 'refused', serverMessage: 'Too many files' },
  ],
  ["a proxy's 413", () => createHtmlResponse(413), { reason: 'blocked' }],
])('waits for a manual retry after %s', async (_name, createResponse, failure) => {
  const app = await startSignedIn(mailbox)
  overridePost(app, '/files', createResponse)

  await queueMessage(app)
  await flushOutbox()

  expect(listOutboxItems()).toMatchObject([{ status: 'failed', failure, nextRetryAt: null }])
})

test('stays queued when the network is lost during an upload', async () => {
  const app = await startSignedIn(mailbox)
  const upload = stallUpload(app, 1)
  await queueMessage(app)
  await upload

  app.platform.controls.setConnected(false)
  await flushOutbox()

  expect(listOutboxItems()).toMatchObject([{ status: 'queued', failureCount: 0 }])
})

test("stays queued behind a captive portal's login page", async () => {
  const app = await startSignedIn(mailbox)
  app.server.addHandlers(http.all('*', () => createHtmlResponse(200)))

  await queueMessage(app)
  await flushOutbox()

  expect(listOutboxItems()).toMatchObject([{ status: 'queued', failureCount: 0 }])
})

test('never uploads a stored file that fails its hash', async () => {
  const app = await startSignedIn(mailbox)
  app.platform.controls.setConnected(false)
  await queueMessage(app)
  app.platform.controls.alterStoredFiles()

  await restartApp(app)
  await flushOutbox()

  expect(app.server.listRequests('POST /files')).toEqual([])
  expect(listOutboxItems()).toMatchObject([
    { failure: { reason: 'fileAltered', fileName: 'Formular.pdf' }, nextRetryAt: null },
  ])
})

test('uploads again only the file that the server has removed', async () => {
  const app = await startSignedIn(mailbox)
  const restoreRoute = overridePost(app, '/messages', () => createHtmlResponse(503))
  const itemId = await queueMessage(app, { files: [createPdfFile('a'), createPdfFile('b')] })
  await flushOutbox()
  restoreRoute()
  const [oldestFileId] = app.server.state.files.keys()
  app.server.state.files.delete(oldestFileId)

  retryOutboxItem(itemId)
  await flushOutbox()

  expect(app.server.listRequests('POST /files')).toHaveLength(3)
  expect(app.server.state.messages.size).toBe(1)
})

test('fails when a file that was just uploaded again is not found either', async () => {
  const app = await startSignedIn(mailbox)
  overridePost(app, '/messages', () => createErrorResponse(404, 'file_not_found'))

  await queueMessage(app)
  await flushOutbox()

  expect(app.server.listRequests('POST /files')).toHaveLength(2)
  expect(listOutboxItems()).toMatchObject([{ status: 'failed', nextRetryAt: null }])
})

test('fails and keeps the files when the organization has revoked the connection', async () => {
  const app = await startSignedIn(mailbox)
  app.server.state.connections = [revokedConnection]

  await queueMessage(app)
  await flushOutbox()

  expect(listOutboxItems()).toMatchObject([
    { failure: { reason: 'connectionRevoked' }, nextRetryAt: null, deliveryState: 'notDelivered' },
  ])
  expect(await listStoredKeys()).toHaveLength(1)
})

test('uploads nothing for an organization that the member unlinked offline', async () => {
  const app = await startSignedIn(mailbox)
  app.platform.controls.setConnected(false)
  await queueMessage(app)
  const revokedAt = '2027-01-08T07:12:00.000Z'
  enqueueMutations([{ type: 'revokeConnection', connectionId: connection.id, revokedAt }])

  await restartApp(app)
  await flushOutbox()

  expect(app.server.listRequests('POST /files')).toEqual([])
  expect(listOutboxItems()).toMatchObject([{ failure: { reason: 'connectionRevoked' } }])
})

test('retries on the new connection after the organization is linked again', async () => {
  const app = await startSignedIn(mailbox)
  app.server.state.connections = [revokedConnection]
  const itemId = await queueMessage(app)
  await flushOutbox()
  const newConnection = createConnection({ organizationId: connection.organizationId })
  app.server.state.connections = [revokedConnection, newConnection]
  await requestSync()

  retryOutboxItem(itemId)
  await flushOutbox()

  const messages = [...app.server.state.messages.values()]
  expect(messages).toMatchObject([{ connectionId: newConnection.id }])
})
