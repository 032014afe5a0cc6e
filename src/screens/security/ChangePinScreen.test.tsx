import { screen, waitFor } from '@testing-library/react-native'

import { enableCredentialChecks, NEW_PIN, WRONG_PIN } from '../../../dev/testing/auth'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'
import { enterPin } from '../../../dev/testing/userActions'
import { DEV_PIN } from '../../../dev/testLogin'

test('refuses a wrong current PIN before asking for a new one', async () => {
  enableCredentialChecks(await startSignedIn())
  await renderScreen('ChangePin')

  await enterPin(WRONG_PIN, 'Enter your current PIN')

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong PIN.')
})

test('closes after saving the new PIN', async () => {
  const account = enableCredentialChecks(await startSignedIn())
  const navigation = await renderScreen('ChangePin')

  await enterPin(DEV_PIN, 'Enter your current PIN')
  await enterPin(NEW_PIN, 'Choose a new PIN')
  await enterPin(NEW_PIN, 'Repeat the PIN')

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Inbox'))
  expect(account.pin).toBe(NEW_PIN)
})
