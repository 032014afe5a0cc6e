import { act, render, screen } from '@testing-library/react-native'

import '@/i18n'

import { ResendCodeButton } from './ResendCodeButton'

beforeEach(() => {
  jest.useFakeTimers()
  render(<ResendCodeButton mailedAtMs={Date.now()} onPress={jest.fn()} />)
})
afterEach(() => jest.useRealTimers())

test('counts down from 30 seconds', () => {
  act(() => jest.advanceTimersByTime(6000))

  expect(screen.getByText('Send a new code in 0:24')).toBeVisible()
})

test('includes the time in which timers were paused', () => {
  jest.setSystemTime(Date.now() + 29_000)

  act(() => jest.advanceTimersByTime(1000))

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeVisible()
})
