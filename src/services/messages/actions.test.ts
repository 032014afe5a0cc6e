import { useMailboxStore } from '@/store/mailboxStore'
import { listPendingMutations } from '@/store/mutationStore'
import { useToastStore } from '@/store/toastStore'

import { createConnection, createFolder, createMessage } from '../../../dev/testing/factories'
import { expireSession, startSignedIn } from '../../../dev/testing/session'
import { requestSync } from '../sync/syncScheduler'
import { deleteMessages, markMessageRead, moveMessages } from './actions'

const connection = createConnection()
const folders = [createFolder({ name: 'Steuer' }), createFolder({ name: 'Gehalt' })]
const inbound = createMessage(connection, { folderId: folders[0].id })
const outbound = createMessage(connection, { direction: 'outbound' })
const mailbox = { connections: [connection], folders, messages: [inbound, outbound] }

const pressUndo = () => useToastStore.getState().toast?.action?.onPress()

test('queues one read receipt for a message that is opened twice', async () => {
  await startSignedIn(mailbox)

  markMessageRead(inbound.id)
  markMessageRead(inbound.id)

  expect(listPendingMutations()).toHaveLength(1)
})

test('queues no read receipt for an outbound message', async () => {
  await startSignedIn(mailbox)

  markMessageRead(outbound.id)

  expect(listPendingMutations()).toEqual([])
})

test('restores deleted messages on Undo, also after the server has deleted them', async () => {
  await startSignedIn(mailbox)
  deleteMessages([inbound.id, outbound.id])
  await requestSync()

  pressUndo()
  await requestSync()

  expect(useMailboxStore.getState().messages).toHaveLength(2)
})

test('returns each moved message to its own folder on Undo', async () => {
  const { server } = await startSignedIn(mailbox)
  moveMessages([inbound.id, outbound.id], folders[1])

  pressUndo()
  await requestSync()

  expect([...server.state.messages.values()]).toMatchObject([
    { folderId: folders[0].id },
    { folderId: null },
  ])
})

test('ignores Undo after the session has ended', async () => {
  const app = await startSignedIn(mailbox)
  deleteMessages([inbound.id])
  await expireSession(app)

  expect(pressUndo).not.toThrow()
})
