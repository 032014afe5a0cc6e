import { screen } from '@testing-library/react-native'

import { enableCredentialChecks, WRONG_PIN } from '../../../dev/testing/auth'
import { renderApp } from '../../../dev/testing/renderScreen'
import { startSignedOut } from '../../../dev/testing/session'
import { enterCode, enterPin, pressButton, submitEmail } from '../../../dev/testing/userActions'
import { DEV_PIN } from '../../../dev/testLogin'

async function startSignIn(email = 'erika@example.org') {
  const app = await startSignedOut()
  const account = enableCredentialChecks(app)
  await renderApp(app)
  await pressButton('Sign in')
  await submitEmail(email)
  return { ...app, account }
}

test('trims and lowercases the address', async () => {
  await startSignIn(' Name@Example.DE ')

  expect(await screen.findByText('name@example.de')).toBeVisible()
})

test('shows a field error for an incomplete address', async () => {
  await startSignIn('erika@example')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an address like/)
})

test('keeps the address for a correction', async () => {
  await startSignIn('erika@exmaple.org')

  await pressButton('Use a different e-mail')

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('erika@exmaple.org')
})

test('accepts a pasted code with a space', async () => {
  await startSignIn()

  await enterCode('481 207')

  expect(await screen.findByText('Enter your PIN')).toBeVisible()
})

test("replaces a wrong code with the server's message", async () => {
  await startSignIn()

  await enterCode('000111')

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code.')
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
})

test('retries the same code after a network failure', async () => {
  const { platform } = await startSignIn()
  await screen.findByText('Check your e-mail')
  platform.controls.setConnected(false)
  await enterCode()
  platform.controls.setConnected(true)

  await pressButton('Try again')

  expect(await screen.findByText('Enter your PIN')).toBeVisible()
})

test('accepts the correct PIN after a wrong one', async () => {
  await startSignIn()
  await enterCode()
  await enterPin(WRONG_PIN)
  await screen.findByText('Wrong PIN.')

  await enterPin(DEV_PIN)

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible()
})

test('returns to the code step when the code expires before the PIN is entered', async () => {
  const { account } = await startSignIn()
  await enterCode()
  await screen.findByText('Enter your PIN')
  account.code = '000111'

  await enterPin(DEV_PIN)

  expect(await screen.findByRole('alert')).toHaveTextContent(/Your code has expired/)
})

test('shows when a requested PIN reset takes effect', async () => {
  await startSignIn()
  await enterCode()

  await pressButton('Forgot your PIN?')
  await pressButton('Reset my PIN')

  expect(await screen.findByText(/^From 1[12] January 2027/)).toBeVisible()
})
