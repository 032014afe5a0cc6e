import { createMessage } from '../../../dev/testing/factories'
import {
  connection,
  createPushEnabledData,
  listNotifications,
  postMessage,
  receiveMessage,
} from '../../../dev/testing/notifications'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { enqueueMutations } from '../mutations/enqueueMutations'
import { requestSync } from '../sync/syncScheduler'
import { disableNotifications, enableNotifications } from './notifications'

const READ_AT = '2027-01-05T09:00:00.000Z'

test('names only the message id and the organization', async () => {
  const app = await startSignedIn(createPushEnabledData())

  const { id } = await receiveMessage(app)

  expect(await listNotifications(app)).toEqual([
    {
      id,
      title: 'Havelwerk GmbH',
      body: 'You have a new letter.',
      target: { kind: 'message', payload: { messageId: id, organizationName: 'Havelwerk GmbH' } },
    },
  ])
})

test("raises none for the first sync's unread messages", async () => {
  const app = await startSignedIn(createPushEnabledData([createMessage(connection)]))

  const { id } = await receiveMessage(app)

  expect(await listNotifications(app)).toMatchObject([{ id }])
})

test('notifies after a restart only of what arrived meanwhile', async () => {
  const app = await startSignedIn(createPushEnabledData())
  await receiveMessage(app)
  const restartedApp = await restartApp(app, { isConnected: false })
  const { controls } = restartedApp.platform
  controls.setNotificationPermission('granted')
  const { id } = postMessage(app)

  controls.setConnected(true)
  await requestSync()

  expect(await listNotifications(restartedApp)).toMatchObject([{ id }])
})

test.each([
  ['sent from another device', { direction: 'outbound' }],
  ['already read on another device', { readAt: READ_AT }],
] as const)('raises none for a message %s', async (_description, overrides) => {
  const app = await startSignedIn(createPushEnabledData())

  await receiveMessage(app, overrides)

  expect(await listNotifications(app)).toEqual([])
})

test('raises none, then or later, for a message that arrives while notifications are off', async () => {
  const app = await startSignedIn(createPushEnabledData())
  disableNotifications()

  await receiveMessage(app)
  await enableNotifications()

  expect(await listNotifications(app)).toEqual([])
})

test('dismisses the notification of a message that is read offline', async () => {
  const app = await startSignedIn(createPushEnabledData())
  const readMessage = await receiveMessage(app)
  const unreadMessage = await receiveMessage(app)
  app.platform.controls.setConnected(false)

  enqueueMutations([{ type: 'markRead', messageId: readMessage.id, readAt: READ_AT }])

  expect(await listNotifications(app)).toMatchObject([{ id: unreadMessage.id }])
})

test.each([
  ['reads', { readAt: READ_AT }],
  ['deletes', { deletedByMember: true }],
])('dismisses the notification when another device %s the message', async (_verb, changes) => {
  const app = await startSignedIn(createPushEnabledData())
  const message = await receiveMessage(app)

  await receiveMessage(app, { ...message, ...changes })

  expect(await listNotifications(app)).toEqual([])
})

test('raises none when a deleted unread message is restored', async () => {
  const app = await startSignedIn(createPushEnabledData())
  const message = await receiveMessage(app)
  await receiveMessage(app, { ...message, deletedByMember: true })

  enqueueMutations([{ type: 'restoreMessage', message }])

  expect(await listNotifications(app)).toEqual([])
})
