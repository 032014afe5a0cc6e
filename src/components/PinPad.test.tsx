import { fireEvent, render, screen } from '@testing-library/react-native'

import '@/i18n'

import { PinPad } from './PinPad'
import { ThemeProvider } from './theme/ThemeProvider'

function renderPinPad(onComplete = jest.fn()) {
  render(<PinPad title="Enter your PIN" onComplete={onComplete} />, { wrapper: ThemeProvider })
  return { onComplete }
}

async function pressKeys(names) {
  for (const name of names) fireEvent.press(await screen.findByLabelText(name))
}

test('submits the PIN at the sixth digit', async () => {
  const { onComplete } = renderPinPad()

  await pressKeys('081207')

  expect(onComplete.mock.calls).toEqual([['081207']])
})

test('removes the last digit with the delete key', async () => {
  const { onComplete } = renderPinPad()

  await pressKeys([...'489', 'Delete last digit', ...'1207'])

  expect(onComplete).toHaveBeenCalledWith('481207')
})

test('clears the digits after an attempt', async () => {
  renderPinPad()

  await pressKeys('481207')

  expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen()
})

test('disables the keys while an attempt is pending', async () => {
  renderPinPad(jest.fn(() => new Promise(() => {})))

  await pressKeys('481207')

  expect(screen.getByLabelText('1')).toBeDisabled()
})
