import { fireEvent, render, screen } from '@testing-library/react-native'

import { CodeInput } from './CodeInput'

function renderCodeInput(value) {
  const onComplete = jest.fn()
  render(<CodeInput label="Code" value={value} onChangeText={jest.fn()} onComplete={onComplete} />)
  return { onComplete }
}

test.each(['481207', '481 207', ' 481-207\n'])('accepts the pasted code %j', (text) => {
  const { onComplete } = renderCodeInput('')

  fireEvent.changeText(screen.getByLabelText('Code'), text)

  expect(onComplete).toHaveBeenCalledWith('481207')
})

test('replaces typed digits with a pasted code', () => {
  const { onComplete } = renderCodeInput('48')

  fireEvent.changeText(screen.getByLabelText('Code'), '48481 207')

  expect(onComplete).toHaveBeenCalledWith('481207')
})

test('does not complete with five digits', () => {
  const { onComplete } = renderCodeInput('4812')

  fireEvent.changeText(screen.getByLabelText('Code'), '48120')

  expect(onComplete).not.toHaveBeenCalled()
})

test('does not complete again for a seventh digit', () => {
  const { onComplete } = renderCodeInput('481207')

  fireEvent.changeText(screen.getByLabelText('Code'), '4812079')

  expect(onComplete).not.toHaveBeenCalled()
})
