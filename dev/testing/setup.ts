import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'

// FlashList's setup fixes the list's dimensions, but also replaces the component with an export
// that version 2.0.2 does not have.
jest.dontMock('@shopify/flash-list')

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// React Navigation updates its tab view from a 32 ms timer, which no test can wrap in `act`.
const logError = console.error
console.error = (format, ...args) => {
  const isTabTimerWarning = args[0] === 'BottomTabView' && format.includes('not wrapped in act')
  if (!isTabTimerWarning) logError(format, ...args)
}
