import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import '@/i18n'

import { Dialog } from './Dialog'
import { OverlayHost } from './OverlayHost'
import { Text } from './Text'
import { ThemeProvider } from './theme/ThemeProvider'

function Layers({ isCovered = false, isDialogVisible = false }) {
  return (
    <ThemeProvider>
      <OverlayHost cover={isCovered && <Text>Enter your PIN</Text>}>
        <Text>Inbox</Text>
        <Dialog isVisible={isDialogVisible} title="Delete letter?" onDismiss={jest.fn()} />
      </OverlayHost>
    </ThemeProvider>
  )
}

function showToast(props = {}) {
  act(() => Toast.show({ type: 'success', text1: 'Letter deleted', props }))
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()
})

describe('dialog', () => {
  test('hides the screen from screen readers while it is open', async () => {
    await renderAsync(<Layers isDialogVisible />)

    expect(screen.getByText('Delete letter?')).toBeOnTheScreen()
    expect(screen.queryByText('Inbox')).toBeNull()
  })

  test('exposes the screen again when it closes', async () => {
    await renderAsync(<Layers isDialogVisible />)

    await screen.rerenderAsync(<Layers />)

    expect(screen.getByText('Inbox')).toBeOnTheScreen()
  })
})

describe('toast', () => {
  test('is announced to screen readers', async () => {
    await renderAsync(<Layers />)

    showToast()

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Letter deleted')
  })

  test('runs its action and closes when the action is pressed', async () => {
    const onAction = jest.fn()
    await renderAsync(<Layers />)
    showToast({ actionLabel: 'Undo', onAction })

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }))

    expect(onAction).toHaveBeenCalledTimes(1)
    expect(screen.queryByText('Letter deleted')).toBeNull()
  })
})

describe('cover', () => {
  test('hides an open dialog', async () => {
    await renderAsync(<Layers isDialogVisible />)

    await screen.rerenderAsync(<Layers isDialogVisible isCovered />)

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen()
    expect(screen.queryByText('Delete letter?')).toBeNull()
  })

  test('hides a toast from screen readers', async () => {
    await renderAsync(<Layers isCovered />)

    showToast()

    expect(screen.queryByText('Letter deleted')).toBeNull()
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled()
  })
})
