import { outboxStore } from '@/store/outboxStore'

import { createErrorResponse } from '../../../dev/testing/fakeApi/responses'
import { createPushEnabledData, listNotifications } from '../../../dev/testing/notifications'
import { overridePost, queueMessage } from '../../../dev/testing/outbox'
import { startSignedIn } from '../../../dev/testing/session'
import { flushOutbox } from '../outbox/outboxScheduler'

const createRefusal = () => createErrorResponse(409, 'connection_revoked')

async function sendFailingMessage(createResponse: () => Response) {
  const app = await startSignedIn(createPushEnabledData())
  overridePost(app, '/messages', createResponse)
  const itemId = await queueMessage(app)
  await flushOutbox()
  return { app, itemId }
}

test('raises a notification without content for a refused message', async () => {
  const { app, itemId } = await sendFailingMessage(createRefusal)

  expect(await listNotifications(app)).toEqual([
    {
      id: itemId,
      title: 'A letter was not sent',
      body: 'It is saved in your Outbox. Tap to see why.',
      target: { kind: 'outbox' },
    },
  ])
})

test('raises none while an automatic retry remains', async () => {
  const { app } = await sendFailingMessage(() => createErrorResponse(503, 'service_unavailable'))

  expect(await listNotifications(app)).toEqual([])
})

test('dismisses the notification when the item leaves the Outbox', async () => {
  const { app, itemId } = await sendFailingMessage(createRefusal)

  outboxStore.removeRecords([itemId])

  expect(await listNotifications(app)).toEqual([])
})
