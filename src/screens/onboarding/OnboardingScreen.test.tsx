import { screen, userEvent } from '@testing-library/react-native'

import { acceptTerms } from '@/services/auth/onboarding'
import { savePin } from '@/services/auth/pin'

import {
  createNewProfile,
  enableCredentialChecks,
  NEW_PIN,
  WRONG_PIN,
} from '../../../dev/testing/auth'
import { createProfile } from '../../../dev/testing/factories'
import { renderApp } from '../../../dev/testing/renderScreen'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { enterPin, pressButton } from '../../../dev/testing/userActions'

async function startOnboarding(profile = createNewProfile()) {
  const app = await startSignedIn({ profile })
  return { ...app, account: enableCredentialChecks(app) }
}

async function startAtPinStep() {
  const app = await startOnboarding()
  await acceptTerms({ displayName: 'Erika', contactEmail: 'erika@example.org' })
  return app
}

async function choosePin(pin: string, repeatedPin = pin) {
  await enterPin(pin, 'Choose a PIN')
  await enterPin(repeatedPin, 'Repeat the PIN')
}

test('saves nothing without the consent', async () => {
  const app = await startOnboarding()
  await renderApp(app)
  await userEvent.paste(screen.getByLabelText('Display name'), 'Erika')

  await pressButton('Continue')

  expect(await screen.findByRole('alert')).toHaveTextContent('Please accept the terms to continue.')
  expect(app.server.listRequests('PUT /profile')).toEqual([])
})

test('saves the trimmed name, the prefilled address and the consent', async () => {
  const app = await startOnboarding()
  await renderApp(app)
  await userEvent.paste(screen.getByLabelText('Display name'), ' Şahin Łukasz Größe ')
  await userEvent.press(screen.getByRole('checkbox'))

  await pressButton('Continue')
  await screen.findByText('Step 2 of 3')

  expect(app.server.listRequests('PUT /profile')).toMatchObject([
    {
      body: {
        displayName: 'Şahin Łukasz Größe',
        contactEmail: 'erika@example.org',
        termsAccepted: true,
      },
    },
  ])
})

test('returns to Welcome for a different address', async () => {
  await renderApp(await startOnboarding())

  await pressButton('Use a different e-mail')

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible()
})

test('refuses a weak PIN before its repetition', async () => {
  await renderApp(await startAtPinStep())

  await enterPin('123456', 'Choose a PIN')

  expect(screen.getByRole('alert')).toHaveTextContent(/Too easy to guess/)
})

test('starts again when the two PINs differ', async () => {
  await renderApp(await startAtPinStep())

  await choosePin(NEW_PIN, WRONG_PIN)

  expect(await screen.findByRole('alert')).toHaveTextContent(/The two PINs differ/)
})

test('retries the PIN after a lost response', async () => {
  const app = await startAtPinStep()
  app.account.isPinResponseLost = true
  await renderApp(app)
  await choosePin(NEW_PIN)
  await screen.findByText('Your PIN is not confirmed yet')
  app.account.isPinResponseLost = false

  await pressButton('Try again')

  expect(await screen.findByText('Step 3 of 3')).toBeVisible()
})

test('resumes at the PIN step after a restart', async () => {
  await renderApp(await restartApp(await startAtPinStep()))

  expect(await screen.findByText('Step 2 of 3')).toBeVisible()
})

test('resumes at the notification step after a restart', async () => {
  const app = await startAtPinStep()
  await savePin(NEW_PIN)
  await renderApp(await restartApp(app))

  await enterPin(NEW_PIN)

  expect(await screen.findByText('Step 3 of 3')).toBeVisible()
})

test('opens the Inbox when the permission is denied', async () => {
  const app = await startAtPinStep()
  await savePin(NEW_PIN)
  app.platform.controls.setPermissionAnswer('denied')
  await renderApp(app)

  await pressButton('Turn on notifications')

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible()
})

test('asks only for a PIN after a completed reset', async () => {
  await renderApp(await startOnboarding(createProfile({ hasPin: false })))

  await choosePin(NEW_PIN)

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible()
})
