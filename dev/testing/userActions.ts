import { fireEventAsync, screen, userEvent } from '@testing-library/react-native'

import { CORRECT_ANSWER } from './auth'

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

/** Waits for the PIN pad that has the heading `title`, and types `pin`. */
export async function enterPin(pin: string, title = 'Enter your PIN') {
  await screen.findByText(title)
  for (const digit of pin) await fireEventAsync.press(screen.getByLabelText(digit))
}

export async function enterCode(code = CORRECT_ANSWER.code) {
  // `userEvent.paste` would blur the field, which the last digit has already unmounted.
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code)
}

export async function submitEmail(email: string) {
  await userEvent.paste(await screen.findByLabelText('E-mail address'), email)
  await pressButton('Send code')
}
