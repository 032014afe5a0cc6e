import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { createConnection, createProfile } from '../../../dev/testing/factories'
import { queueMessage } from '../../../dev/testing/outbox'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'
import { pressButton } from '../../../dev/testing/userActions'

test('applies a chosen language at once, offline too', async () => {
  const { platform } = await startSignedIn()
  platform.controls.setConnected(false)
  await renderScreen('Settings')
  await pressButton(/^Language/)

  await userEvent.press(screen.getByRole('radio', { name: 'Deutsch' }))

  expect(await screen.findByText('Einstellungen')).toBeVisible()
})

test('shows notifications as off while the system denies them', async () => {
  const { platform } = await startSignedIn({ profile: createProfile({ pushEnabled: true }) })
  platform.controls.setNotificationPermission('denied')

  await renderScreen('Settings')

  await screen.findByText('Off in your phone’s settings')
  expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked()
})

test('warns of an unsent message before signing out', async () => {
  const app = await startSignedIn({ connections: [createConnection()] })
  app.platform.controls.setConnected(false)
  await queueMessage(app)
  await renderScreen('Settings')

  await pressButton('Sign out')

  expect(screen.getByText('1 letter that has not been sent')).toBeOnTheScreen()
})

test('keeps the deletion disabled until DELETE is typed in full', async () => {
  await startSignedIn()
  await renderScreen('Settings')
  await pressButton('Delete account')

  await userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), 'DELET')

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled()
})

test('sends an edited display name to the server', async () => {
  const { server } = await startSignedIn()
  await renderScreen('Settings')
  await pressButton(/^Edit profile/)

  await userEvent.paste(screen.getByLabelText('Display name'), ' Şahin Größe ')
  await pressButton('Save')

  await waitFor(() => expect(server.state.profile.displayName).toBe('Şahin Größe'))
})
