import { act, fireEvent, render, screen } from '@testing-library/react-native'

import '@/i18n'

import { Button } from './Button'
import { ThemeProvider } from './theme/ThemeProvider'

async function renderButtonWithPendingAction() {
  let resolveAction
  const onPress = jest.fn(() => new Promise((resolve) => (resolveAction = resolve)))
  render(<Button label="Send" onPress={onPress} />, { wrapper: ThemeProvider })
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }))
  return { onPress, resolveAction }
}

test('ignores a second tap while the action is pending', async () => {
  const { onPress } = await renderButtonWithPendingAction()

  fireEvent.press(screen.getByRole('button', { name: 'Send' }))

  expect(onPress).toHaveBeenCalledTimes(1)
})

test('is busy while the action is pending', async () => {
  await renderButtonWithPendingAction()

  expect(screen.getByRole('button', { name: 'Send' })).toBeBusy()
})

test('accepts a tap after the action has resolved', async () => {
  const { onPress, resolveAction } = await renderButtonWithPendingAction()
  await act(async () => resolveAction())

  fireEvent.press(screen.getByRole('button', { name: 'Send' }))

  expect(onPress).toHaveBeenCalledTimes(2)
})
