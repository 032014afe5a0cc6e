import { act, screen } from '@testing-library/react-native'

import { usePendingRouteStore } from '@/store/pendingRouteStore'

import { createFakePlatform } from '../../../dev/fakes'
import { createMessage } from '../../../dev/testing/factories'
import { connection } from '../../../dev/testing/notifications'
import { renderApp, renderScreen } from '../../../dev/testing/renderScreen'
import { signIn, startSignedIn, startSignedOut } from '../../../dev/testing/session'
import { startApp } from '../startup'

const message = createMessage(connection, { body: 'Anbei Ihre Abrechnung.' })
const target = {
  kind: 'message',
  payload: { messageId: message.id, organizationName: 'Havelwerk GmbH' },
} as const

test('keeps the target of the notification that launched the app', async () => {
  const platform = createFakePlatform()
  platform.controls.pressNotification(target)

  await startApp(platform)

  expect(usePendingRouteStore.getState().route).toEqual({
    name: 'Message',
    params: { messageId: message.id },
  })
})

test('opens the message after sign-in when its notification is tapped while signed out', async () => {
  const app = await startSignedOut({ connections: [connection], messages: [message] })
  app.platform.controls.pressNotification(target)
  await renderApp(app)

  await act(() => signIn(app))

  expect(await screen.findByText('Anbei Ihre Abrechnung.')).toBeOnTheScreen()
})

test('opens the Sent tab for the notification of a failed message', async () => {
  const { platform } = await startSignedIn()
  const navigation = await renderScreen('Feedback')

  await act(async () => platform.controls.pressNotification({ kind: 'outbox' }))

  expect(navigation.getCurrentRoute()?.name).toBe('Sent')
})
