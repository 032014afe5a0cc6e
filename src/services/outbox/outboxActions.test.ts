import { draftStore } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'
import { listOutboxItems } from '@/store/outboxStore'
import { useToastStore } from '@/store/toastStore'

import { createConnection } from '../../../dev/testing/factories'
import { createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import {
  listStoredKeys,
  loseNextMessageResponse,
  overridePost,
  queueMessage,
  stallUpload,
  writeDraft,
} from '../../../dev/testing/outbox'
import { startSignedIn } from '../../../dev/testing/session'
import { updateDraft } from '../drafts/drafts'
import { requestSync } from '../sync/syncScheduler'
import { editOutboxItem, queueDraft, removeOutboxItem, retryOutboxItem } from './outboxActions'
import { flushOutbox } from './outboxScheduler'

const mailbox = { connections: [createConnection()] }

async function startWithLostResponse() {
  const app = await startSignedIn(mailbox)
  loseNextMessageResponse(app)
  const itemId = await queueMessage(app, { body: 'Original' })
  await flushOutbox()
  return { itemId, listDelivered: () => [...app.server.state.messages.values()], ...app }
}

function editBody(itemId: string) {
  editOutboxItem(itemId)
  updateDraft(itemId, { body: 'Edited' })
}

test('delivers one message for a double tap on Send', async () => {
  const app = await startSignedIn(mailbox)
  const draftId = await writeDraft(app)

  const results = [queueDraft(draftId), queueDraft(draftId)]
  await flushOutbox()

  expect(results).toEqual(['queued', 'missing'])
  expect(app.server.listRequests('POST /messages')).toHaveLength(1)
})

test('sends an edit under the same message id and with the finished upload', async () => {
  const app = await startSignedIn(mailbox)
  const restoreRoute = overridePost(app, '/messages', () => createHtmlResponse(503))
  const itemId = await queueMessage(app)
  await flushOutbox()
  restoreRoute()
  const [{ messageId }] = listOutboxItems()

  editBody(itemId)
  queueDraft(itemId)
  await flushOutbox()

  expect(app.server.state.messages.get(messageId)?.body).toBe('Edited')
  expect(app.server.listRequests('POST /files')).toHaveLength(1)
})

test('cancels the upload of a discarded item and removes its files', async () => {
  const app = await startSignedIn(mailbox)
  const upload = stallUpload(app, 1)
  const itemId = await queueMessage(app)
  await upload

  removeOutboxItem(itemId)
  await flushOutbox()

  expect(app.server.listRequests('POST /messages')).toEqual([])
  expect(await listStoredKeys()).toEqual([])
})

describe('after a lost response', () => {
  test('records that the message may have been delivered', async () => {
    await startWithLostResponse()

    expect(listOutboxItems()).toMatchObject([{ deliveryState: 'unknown' }])
  })

  test('removes the item when the feed has its message', async () => {
    await startWithLostResponse()

    await requestSync()

    expect([...listOutboxItems(), ...draftStore.listRecords()]).toEqual([])
  })

  test('does not restore a message that another device has deleted', async () => {
    const { itemId, server, listDelivered } = await startWithLostResponse()
    const deletedMessage = { ...listDelivered()[0], deletedByMember: true }
    server.state.saveMessage(deletedMessage)
    overridePost({ server }, '/messages', () => Response.json({ ...deletedMessage, receipts: [] }))

    retryOutboxItem(itemId)
    await flushOutbox()

    expect([...listOutboxItems(), ...useMailboxStore.getState().messages]).toEqual([])
  })

  test('keeps a conflicting edit as a draft and says so', async () => {
    const { itemId, listDelivered } = await startWithLostResponse()
    editBody(itemId)

    queueDraft(itemId)
    await flushOutbox()

    expect(listDelivered()).toMatchObject([{ body: 'Original' }])
    expect(draftStore.listRecords()).toMatchObject([{ body: 'Edited', deliveryState: 'delivered' }])
    expect(useToastStore.getState().toast?.text).toMatch(/earlier version/)
  })

  test('marks an edit that is still a draft when the feed has the earlier version', async () => {
    const { itemId } = await startWithLostResponse()
    editBody(itemId)

    await requestSync()

    expect(queueDraft(itemId)).toBe('alreadyDelivered')
  })

  test('sends the edit as a second message once the member allows it', async () => {
    const { itemId, listDelivered } = await startWithLostResponse()
    editBody(itemId)
    await requestSync()

    queueDraft(itemId, { allowsSecondMessage: true })
    await flushOutbox()

    expect(listDelivered()).toMatchObject([{ body: 'Original' }, { body: 'Edited' }])
  })
})
