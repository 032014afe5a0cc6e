import { http, HttpResponse } from 'msw'

import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { useMailboxStore } from '@/store/mailboxStore'

import { createConnection, createMessage } from '../../../dev/testing/factories'
import { createErrorResponse, createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { requestSync } from './syncScheduler'

const connection = createConnection()
const connections = [connection]

const listSubjects = () => useMailboxStore.getState().messages.map(({ subject }) => subject)
const isOffline = () => selectIsOffline(useConnectivityStore.getState())

afterEach(() => jest.useRealTimers())

test('lists messages newest first, whatever the order of the feed', async () => {
  const messages = [
    createMessage(connection, { subject: 'February', sentAt: '2026-02-01T00:00:00.000Z' }),
    createMessage(connection, { subject: 'March', sentAt: '2026-03-01T00:00:00.000Z' }),
    createMessage(connection, { subject: 'January', sentAt: '2026-01-01T00:00:00.000Z' }),
  ]

  await startSignedIn({ connections, messages })

  expect(listSubjects()).toEqual(['March', 'February', 'January'])
})

test('reads every page of the feed', async () => {
  const messages = Array.from({ length: 501 }, () => createMessage(connection))

  await startSignedIn({ connections, messages })

  expect(listSubjects()).toHaveLength(501)
})

test('removes a message that another device deleted', async () => {
  const message = createMessage(connection)
  const { server } = await startSignedIn({ connections, messages: [message] })
  server.state.saveMessage({ ...message, deletedByMember: true })

  await requestSync()

  expect(listSubjects()).toEqual([])
})

test('keeps the identity of a message that a delta does not change', async () => {
  const message = createMessage(connection)
  const { server } = await startSignedIn({ connections, messages: [message] })
  const storedMessage = useMailboxStore.getState().messagesById.get(message.id)
  server.state.saveMessage(createMessage(connection))

  await requestSync()

  expect(useMailboxStore.getState().messagesById.get(message.id)).toBe(storedMessage)
})

test('shows the stored mailbox after a start without network', async () => {
  const app = await startSignedIn({
    connections,
    messages: [createMessage(connection, { subject: 'Stored' })],
  })

  await restartApp(app, { isConnected: false })
  await requestSync()

  expect(listSubjects()).toEqual(['Stored'])
})

test.each([
  ['a network failure', () => HttpResponse.error()],
  ['a 503', () => createErrorResponse(503, 'service_unavailable')],
  ['a login page served as 200', () => createHtmlResponse(200)],
  ['JSON of another shape', () => HttpResponse.json({ messages: 'none' })],
])('counts %s as offline', async (_description, resolver) => {
  const { server } = await startSignedIn()
  server.addHandlers(http.get('*/messages', resolver))

  await requestSync()

  expect(isOffline()).toBe(true)
})

test('counts 30 s without a response as offline', async () => {
  const { server } = await startSignedIn()
  server.addHandlers(http.get('*/profile', () => new Promise<never>(() => {})))
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })

  void requestSync()
  await jest.advanceTimersByTimeAsync(30_000)

  expect(isOffline()).toBe(true)
})

test('comes back online by itself when the server recovers', async () => {
  const { server } = await startSignedIn()
  server.addHandlers(http.get('*/messages', () => createHtmlResponse(502), { once: true }))
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  await requestSync()

  await jest.advanceTimersByTimeAsync(1_000)

  expect(isOffline()).toBe(false)
})
