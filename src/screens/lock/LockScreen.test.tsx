import { act, screen } from '@testing-library/react-native'

import { biometricsEnabledStore, wrongPinCountStore } from '@/store/lockStore'

import { enableCredentialChecks, WRONG_PIN } from '../../../dev/testing/auth'
import { renderApp } from '../../../dev/testing/renderScreen'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { enterCode, enterPin, pressButton } from '../../../dev/testing/userActions'
import { DEV_PIN } from '../../../dev/testLogin'

async function renderLockedApp({ wrongPinCount = 0, isBiometricsEnabled = false } = {}) {
  const app = await restartApp(await startSignedIn())
  enableCredentialChecks(app)
  wrongPinCountStore.saveValue(wrongPinCount)
  biometricsEnabledStore.saveValue(isBiometricsEnabled)
  await renderApp(app)
  return app
}

const findInbox = () => screen.findByRole('heading', { name: 'Inbox' })

test('shows the remaining attempts after a wrong PIN', async () => {
  await renderLockedApp({ wrongPinCount: 3 })

  await enterPin(WRONG_PIN)

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong PIN. 1 attempt left.')
})

test('prompts for enabled biometrics without a tap', async () => {
  await renderLockedApp({ isBiometricsEnabled: true })

  expect(await findInbox()).toBeVisible()
})

test('offers only "Forgot your PIN?" after five wrong PINs', async () => {
  await renderLockedApp({ wrongPinCount: 5, isBiometricsEnabled: true })

  expect(await screen.findByRole('button')).toHaveAccessibleName('Forgot your PIN?')
})

test('unlocks with a mailed code and the remembered PIN', async () => {
  await renderLockedApp({ wrongPinCount: 5 })
  await pressButton('Forgot your PIN?')
  await pressButton('I remember my PIN')

  await enterCode()
  await enterPin(DEV_PIN)

  expect(await findInbox()).toBeVisible()
})

test('shows a network failure of the recovery on the lock screen', async () => {
  const { platform } = await renderLockedApp()
  await pressButton('Forgot your PIN?')
  await act(async () => platform.controls.setConnected(false))

  await pressButton('Reset my PIN')

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/)
})

test('explains that a phone without a screen lock stays locked during the reset', async () => {
  const { platform } = await renderLockedApp()
  platform.controls.setAuthenticator('none')
  await pressButton('Forgot your PIN?')
  await pressButton('Reset my PIN')

  await enterCode()

  expect(await screen.findByText(/This phone has no screen lock/)).toBeVisible()
})
