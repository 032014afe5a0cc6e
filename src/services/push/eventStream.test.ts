import { http } from 'msw'

import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { useMailboxStore } from '@/store/mailboxStore'
import { useSessionStore } from '@/store/sessionStore'

import { createErrorResponse, createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import {
  createPushEnabledData,
  listNotifications,
  postMessage,
  receiveMessage,
} from '../../../dev/testing/notifications'
import { servePushStream } from '../../../dev/testing/pushStream'
import { signIn, startSignedOut, type TestApp } from '../../../dev/testing/session'
import { signOut } from '../session/session'

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
})
afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

async function startStreaming() {
  const app = await startSignedOut(createPushEnabledData())
  const stream = servePushStream(app)
  await signIn(app)
  await jest.advanceTimersByTimeAsync(10)
  return { ...app, stream }
}

const countConnects = ({ server }: TestApp) => server.listRequests('GET /push/stream').length
const listMessages = () => useMailboxStore.getState().messages

test('fetches a new message on a sync event when notifications are declined', async () => {
  const app = await startStreaming()
  app.platform.controls.setNotificationPermission('denied')
  const message = postMessage(app)

  app.stream.writeEvent('sync', {})
  await jest.advanceTimersByTimeAsync(10)

  expect(listMessages()).toEqual([message])
})

test('reads a message event whose chunks split a character', async () => {
  const app = await startStreaming()
  const bytes = new TextEncoder().encode(
    'event: message\ndata: {"messageId":"1","organizationName":"Ärztekammer"}\n\n',
  )
  const splitIndex = bytes.indexOf(0xc3) + 1

  app.stream.writeBytes(bytes.slice(0, splitIndex))
  app.stream.writeBytes(bytes.slice(splitIndex))
  await jest.advanceTimersByTimeAsync(10)

  expect(await listNotifications(app)).toMatchObject([{ title: 'Ärztekammer' }])
})

test('notifies once when the sync follows the message event', async () => {
  const app = await startStreaming()
  const showNotification = jest.spyOn(app.platform.pushService, 'showNotification')
  const { id } = postMessage(app)

  app.stream.writeEvent('message', { messageId: id, organizationName: 'Havelwerk GmbH' })
  app.stream.writeEvent('sync', {})
  await jest.advanceTimersByTimeAsync(10)

  expect(showNotification).toHaveBeenCalledTimes(1)
})

test('notifies once when the message event follows the sync', async () => {
  const app = await startStreaming()
  const showNotification = jest.spyOn(app.platform.pushService, 'showNotification')
  const { id } = await receiveMessage(app)

  app.stream.writeEvent('message', { messageId: id, organizationName: 'Havelwerk GmbH' })
  await jest.advanceTimersByTimeAsync(10)

  expect(showNotification).toHaveBeenCalledTimes(1)
})

test('ignores a malformed message event', async () => {
  const app = await startStreaming()

  app.stream.writeText('event: message\ndata: {"messageId\n\n')
  app.stream.writeEvent('message', { messageId: '2', organizationName: 'Havelwerk GmbH' })
  await jest.advanceTimersByTimeAsync(10)

  expect(await listNotifications(app)).toMatchObject([{ id: '2' }])
})

test('fetches a message that arrived between two streams', async () => {
  const app = await startStreaming()
  app.stream.endStream()
  const message = postMessage(app)

  await jest.advanceTimersByTimeAsync(1_100)

  expect(listMessages()).toEqual([message])
})

test('reconnects after 30 s without a heartbeat', async () => {
  const app = await startStreaming()

  await jest.advanceTimersByTimeAsync(31_100)

  expect(countConnects(app)).toBe(2)
})

test('keeps a stream that sends heartbeats', async () => {
  const app = await startStreaming()

  await jest.advanceTimersByTimeAsync(20_000)
  app.stream.writeText(': heartbeat\n\n')
  await jest.advanceTimersByTimeAsync(20_000)

  expect(countConnects(app)).toBe(1)
})

test.each([502, 200])(
  'doubles the reconnect delay while a proxy answers %d in HTML',
  async (status) => {
    const app = await startStreaming()
    jest.spyOn(Math, 'random').mockReturnValue(0)
    app.server.addHandlers(http.get('*/push/stream', () => createHtmlResponse(status)))

    app.stream.endStream()
    await jest.advanceTimersByTimeAsync(14_000)

    // The first stream, and attempts after 1, 3 and 7 s.
    expect(countConnects(app)).toBe(4)
  },
)

test('shows the offline state when the server goes down', async () => {
  const app = await startStreaming()
  app.server.addHandlers(http.all('*', () => createHtmlResponse(502)))

  app.stream.endStream()
  await jest.advanceTimersByTimeAsync(1_100)

  expect(selectIsOffline(useConnectivityStore.getState())).toBe(true)
})

test('reconnects with a refreshed token when the access token has expired', async () => {
  const { server, stream } = await startStreaming()
  server.addHandlers(
    http.get('*/push/stream', () => createErrorResponse(401, 'invalid_token'), { once: true }),
  )

  stream.endStream()
  await jest.advanceTimersByTimeAsync(1_100)

  const tokens = server
    .listRequests('GET /push/stream')
    .map(({ headers }) => headers.get('Authorization'))
  expect(tokens).toHaveLength(3)
  expect(tokens[2]).not.toBe(tokens[1])
})

test('ends a session that another device has revoked', async () => {
  const { server, stream } = await startStreaming()
  server.addHandlers(http.all('*', () => createErrorResponse(401, 'invalid_token')))

  stream.endStream()
  await jest.advanceTimersByTimeAsync(1_100)

  expect(useSessionStore.getState().status).toBe('expired')
})

test.each([
  ['in the background', ({ platform }: TestApp) => platform.controls.setForeground(false)],
  ['without a network', ({ platform }: TestApp) => platform.controls.setConnected(false)],
  ['after signing out', signOut],
])('does not reconnect %s', async (_description, changeState) => {
  const app = await startStreaming()

  await changeState(app)
  await jest.advanceTimersByTimeAsync(120_000)

  expect(countConnects(app)).toBe(1)
})

test.each(['setForeground', 'setConnected'] as const)(
  'reconnects at once after %s(true)',
  async (control) => {
    const app = await startStreaming()
    app.platform.controls[control](false)
    await jest.advanceTimersByTimeAsync(120_000)

    app.platform.controls[control](true)
    await jest.advanceTimersByTimeAsync(10)

    expect(countConnects(app)).toBe(2)
  },
)
