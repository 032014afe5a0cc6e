import { http, HttpResponse } from 'msw'

import { useMailboxStore } from '@/store/mailboxStore'
import { listPendingMutations, type Mutation } from '@/store/mutationStore'
import { useToastStore } from '@/store/toastStore'

import { createConnection, createFolder, createMessage } from '../../../dev/testing/factories'
import { createErrorResponse, createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { requestSync } from '../sync/syncScheduler'
import { enqueueMutations } from './enqueueMutations'

const connection = createConnection()
const folder = createFolder({ name: 'Steuer' })
const message = createMessage(connection, { folderId: folder.id })
const mailbox = { connections: [connection], folders: [folder], messages: [message] }

const markRead: Mutation = {
  type: 'markRead',
  messageId: message.id,
  readAt: '2027-01-05T10:00:00.000Z',
}
const renameFolder: Mutation = { type: 'renameFolder', folderId: folder.id, name: 'Gehalt' }

const getMessage = () => useMailboxStore.getState().messagesById.get(message.id)

test('shows a mutation before the server has it', async () => {
  await startSignedIn(mailbox)

  enqueueMutations([markRead])

  expect(getMessage()?.status).toBe('read')
})

test('sends a mutation queued offline after a restart', async () => {
  const app = await startSignedIn(mailbox)
  app.platform.controls.setConnected(false)
  enqueueMutations([markRead])

  await restartApp(app)
  await requestSync()

  expect(app.server.state.messages.get(message.id)?.status).toBe('read')
})

test('sends read receipts first and the other mutations in order', async () => {
  const { server } = await startSignedIn(mailbox)

  enqueueMutations([{ type: 'createFolder', folder: createFolder() }, renameFolder, markRead])
  await requestSync()

  const writeRoutes = server.requests
    .map(({ route }) => route)
    .filter((route) => !route.startsWith('GET'))
  expect(writeRoutes).toEqual([
    `POST /messages/${message.id}/read`,
    'POST /folders',
    `PATCH /folders/${folder.id}`,
  ])
})

test('keeps a message read when an older feed response arrives later', async () => {
  const { server } = await startSignedIn(mailbox)
  const statuses = new Set()
  let unsubscribe = () => {}
  const respondWithUnreadMessage = () => {
    enqueueMutations([markRead])
    unsubscribe = useMailboxStore.subscribe(() => statuses.add(getMessage()?.status))
    return HttpResponse.json({
      messages: [message],
      deletedMessageIds: [],
      cursor: '1',
      hasMore: false,
    })
  }
  server.addHandlers(http.get('*/messages', respondWithUnreadMessage, { once: true }))

  await requestSync()
  await requestSync()
  unsubscribe()

  expect([...statuses]).toEqual(['read'])
})

describe('a mutation that the server refuses', () => {
  async function sendRefusedRename() {
    const { server } = await startSignedIn(mailbox)
    server.addHandlers(
      http.patch('*/folders/:id', () =>
        createErrorResponse(400, 'validation_failed', 'Please check your entries.'),
      ),
    )
    enqueueMutations([renameFolder])
    await requestSync()
  }

  test("gives way to the server's state", async () => {
    await sendRefusedRename()

    expect(useMailboxStore.getState().folders).toMatchObject([{ name: 'Steuer' }])
  })

  test("shows the server's message", async () => {
    await sendRefusedRename()

    expect(useToastStore.getState().toast).toEqual({
      type: 'error',
      text: 'Please check your entries.',
    })
  })
})

test.each([
  ['429', () => createErrorResponse(429, 'rate_limited')],
  ['500', () => createErrorResponse(500, 'internal_error')],
  ["a proxy's 403", () => createHtmlResponse(403)],
])('keeps a mutation that is answered with %s', async (_description, resolver) => {
  const { server } = await startSignedIn(mailbox)
  server.addHandlers(http.patch('*/folders/:id', resolver))

  enqueueMutations([renameFolder])
  await requestSync()

  expect(listPendingMutations()).toHaveLength(1)
})

test('takes the messages out of a deleted folder', async () => {
  await startSignedIn(mailbox)

  enqueueMutations([{ type: 'deleteFolder', folderId: folder.id }])

  expect(getMessage()?.folderId).toBeNull()
})

test('restores a message after its deletion was synced', async () => {
  await startSignedIn(mailbox)
  enqueueMutations([
    { type: 'updateMessage', messageId: message.id, update: { deletedByMember: true } },
  ])
  await requestSync()

  enqueueMutations([{ type: 'restoreMessage', message }])

  expect(getMessage()).toEqual(message)
})

test("keeps another device's edit of a different profile field", async () => {
  const { server } = await startSignedIn()
  server.state.profile = { ...server.state.profile, displayName: 'Erika Gabler' }

  enqueueMutations([{ type: 'updateProfile', changes: { contactEmail: 'neu@example.org' } }])
  await requestSync()

  expect(server.state.profile).toMatchObject({
    displayName: 'Erika Gabler',
    contactEmail: 'neu@example.org',
  })
})

describe('updates of many messages', () => {
  const messages = Array.from({ length: 45 }, () => createMessage(connection))
  const moves = messages.map(({ id }): Mutation => ({
    type: 'updateMessage',
    messageId: id,
    update: { folderId: folder.id },
  }))

  test('all reach the server', async () => {
    const { server } = await startSignedIn({ ...mailbox, messages })

    enqueueMutations(moves)
    await requestSync()

    const folderIds = [...server.state.messages.values()].map(({ folderId }) => folderId)
    expect(folderIds).toEqual(Array(45).fill(folder.id))
  })

  test('leave only the failed one of a batch queued', async () => {
    const { server } = await startSignedIn({ ...mailbox, messages })
    server.addHandlers(
      http.patch(`*/messages/${messages[1].id}`, () => createErrorResponse(500, 'internal_error')),
    )

    enqueueMutations(moves.slice(0, 3))
    await requestSync()

    expect(listPendingMutations().map(({ mutation }) => mutation)).toEqual([moves[1]])
  })
})

test('sends the second update of a message only after the first is accepted', async () => {
  const { server } = await startSignedIn(mailbox)
  const queueLengths: number[] = []
  server.addHandlers(
    http.patch('*/messages/:id', () => void queueLengths.push(listPendingMutations().length)),
  )

  enqueueMutations([
    { type: 'updateMessage', messageId: message.id, update: { deletedByMember: true } },
    { type: 'restoreMessage', message },
  ])
  await requestSync()

  expect(queueLengths).toEqual([2, 1])
})
