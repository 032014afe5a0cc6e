import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'

async function submitFeedback(text: string) {
  await userEvent.paste(await screen.findByLabelText('Your message'), text)
  await userEvent.press(screen.getByRole('button', { name: 'Send feedback' }))
}

test('shows a field error for 9 characters', async () => {
  await startSignedIn()
  await renderScreen('Feedback')

  await submitFeedback('123456789')

  expect(await screen.findByText('Please write at least 10 characters.')).toBeVisible()
})

test('sends the chosen category with the trimmed text', async () => {
  const { server } = await startSignedIn()
  await renderScreen('Feedback')
  await userEvent.press(await screen.findByRole('radio', { name: 'Idea' }))

  await submitFeedback(' Please add reminders ')

  await waitFor(() =>
    expect(server.listRequests('POST /feedback')).toMatchObject([
      { body: { category: 'idea', text: 'Please add reminders', appVersion: '1.0.0' } },
    ]),
  )
})

test('says that feedback given offline is sent later', async () => {
  const { platform } = await startSignedIn()
  platform.controls.setConnected(false)
  await renderScreen('Feedback')

  await submitFeedback('Please add reminders')

  expect(await screen.findByText(/will be sent as soon as you are online/)).toBeVisible()
})

test('asks before typed text is discarded', async () => {
  await startSignedIn()
  await renderScreen('Feedback')
  await userEvent.paste(await screen.findByLabelText('Your message'), 'Please')

  await userEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen()
})
