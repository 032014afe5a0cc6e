import { screen } from '@testing-library/react-native'
import { http } from 'msw'

import { enableCredentialChecks } from '../../../dev/testing/auth'
import { createErrorResponse } from '../../../dev/testing/fakeApi/responses'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'
import { enterCode, enterPin, pressButton, submitEmail } from '../../../dev/testing/userActions'
import { DEV_PIN } from '../../../dev/testLogin'

async function startChange(email: string) {
  const app = await startSignedIn()
  enableCredentialChecks(app)
  await renderScreen('Security')
  await pressButton(/Change sign-in address/)
  await enterPin(DEV_PIN)
  await submitEmail(email)
  return app
}

test('returns to the security settings, which show the new address', async () => {
  await startChange('erika@example.net')

  await enterCode()

  expect(await screen.findByRole('button', { name: /erika@example\.net/ })).toBeVisible()
})

test('refuses the current address in another case', async () => {
  await startChange('Erika@Example.org')

  expect(await screen.findByRole('alert')).toHaveTextContent(/already sign in with this address/)
})

test("shows the server's message for an address in use", async () => {
  const { server } = await startChange('max@example.org')
  server.addHandlers(
    http.put('*/account/email', () => createErrorResponse(409, 'email_in_use', 'Address in use.')),
  )

  await enterCode()

  expect(await screen.findByRole('alert')).toHaveTextContent('Address in use.')
})
