import { waitFor } from '@testing-library/react-native'
import { http } from 'msw'

import { useMailboxStore } from '@/store/mailboxStore'
import { pushTokenRegisteredStore } from '@/store/notificationStores'

import { createMessage } from '../../../dev/testing/factories'
import { createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import {
  connection,
  createPushEnabledData,
  listNotifications,
  postMessage,
  receiveMessage,
} from '../../../dev/testing/notifications'
import { expireSession, startSignedIn } from '../../../dev/testing/session'
import { signOut } from '../session/session'
import { requestSync } from '../sync/syncScheduler'
import { disableNotifications, enableNotifications } from './notifications'

function waitForRegistration() {
  return waitFor(() => expect(pushTokenRegisteredStore.getValue()).toBe(true))
}

describe('enableNotifications', () => {
  test('saves pushEnabled when the permission is granted', async () => {
    const { server } = await startSignedIn()

    await expect(enableNotifications()).resolves.toBe(true)

    await waitFor(() => expect(server.state.profile.pushEnabled).toBe(true))
  })

  test("keeps the other devices' notifications on when the permission is refused", async () => {
    const { platform } = await startSignedIn(createPushEnabledData())
    platform.controls.setNotificationPermission('denied')

    await expect(enableNotifications()).resolves.toBe(false)

    expect(useMailboxStore.getState().profile?.pushEnabled).toBe(true)
  })
})

describe('signing in on a new phone', () => {
  test('asks for the permission when the profile has notifications on', async () => {
    const { platform } = await startSignedIn(createPushEnabledData())

    expect(await platform.pushService.getPermission()).toBe('granted')
  })

  test('does not ask when the profile has notifications off', async () => {
    const { platform } = await startSignedIn()

    expect(await platform.pushService.getPermission()).toBe('undetermined')
  })

  test('schedules the background sync when notifications are off', async () => {
    const { platform } = await startSignedIn()

    expect(platform.controls.isSyncScheduled()).toBe(true)
  })
})

describe('the push token', () => {
  test('is registered once', async () => {
    const app = await startSignedIn(createPushEnabledData())
    await waitForRegistration()

    await receiveMessage(app)

    expect(app.server.listRequests('PUT /push-token')).toMatchObject([
      { body: { token: await app.platform.pushService.register(), platform: 'ios' } },
    ])
  })

  test('is registered after a later sync when the request fails', async () => {
    const { server } = await startSignedIn()
    server.addHandlers(http.put('*/push-token', () => createHtmlResponse(502), { once: true }))
    await enableNotifications()
    await waitFor(() => expect(server.listRequests('PUT /push-token')).toHaveLength(1))

    await requestSync()

    await waitFor(() => expect(server.listRequests('PUT /push-token')).toHaveLength(2))
  })

  test('is deleted when the member turns notifications off', async () => {
    const { server } = await startSignedIn(createPushEnabledData())
    await waitForRegistration()

    disableNotifications()

    await waitFor(() => expect(server.listRequests('DELETE /push-token')).toHaveLength(1))
  })

  test('is deleted when the permission is withdrawn in the system settings', async () => {
    const { server, platform } = await startSignedIn(createPushEnabledData())
    await waitForRegistration()

    platform.controls.setForeground(false)
    platform.controls.setNotificationPermission('denied')
    platform.controls.setForeground(true)

    await waitFor(() => expect(server.listRequests('DELETE /push-token')).toHaveLength(1))
  })
})

test('shows the unread count on the app icon', async () => {
  const readMessage = createMessage(connection, { readAt: '2027-01-05T09:00:00.000Z' })
  const app = await startSignedIn(createPushEnabledData([readMessage, createMessage(connection)]))

  await receiveMessage(app)

  expect(app.platform.controls.getBadgeCount()).toBe(2)
})

test('fetches the message of a PushService payload', async () => {
  const app = await startSignedIn({ connections: [connection] })
  const message = postMessage(app)

  app.platform.controls.emitPush({ messageId: message.id, organizationName: 'Havelwerk GmbH' })

  await waitFor(() => expect(useMailboxStore.getState().messages).toEqual([message]))
})

test.each([
  ['signing out', signOut],
  ['an expired session', expireSession],
])('%s leaves no notification, badge or background task', async (_description, endSession) => {
  const app = await startSignedIn(createPushEnabledData())
  await receiveMessage(app)

  await endSession(app)

  expect(await listNotifications(app)).toEqual([])
  expect(app.platform.controls.getBadgeCount()).toBe(0)
  expect(app.platform.controls.isSyncScheduled()).toBe(false)
})
