import { preventScreenCaptureAsync } from 'expo-screen-capture'
import { AppState, Platform } from 'react-native'

import { enableAppSwitcherProtection } from './appSwitcherProtection'

jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }))

let activity

function launchApp(appState) {
  AppState.currentState = appState
  activity = appState === 'active' ? { isSecure: false } : null
  enableAppSwitcherProtection()
}

function startNewActivity() {
  const [, emitState] = AppState.addEventListener.mock.lastCall
  emitState('background')
  activity = { isSecure: false }
  emitState('active')
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const activeKeys = new Set()
  preventScreenCaptureAsync.mockImplementation((key) => {
    if (activeKeys.has(key)) return
    if (!activity) throw new Error('The current activity is no longer available')
    activeKeys.add(key)
    activity.isSecure = true
  })
})

test('secures the Android window at launch', () => {
  launchApp('active')

  expect(activity.isSecure).toBe(true)
})

test.each(['active', 'background'])(
  'secures a new activity after a launch in the %s state',
  (appState) => {
    launchApp(appState)

    startNewActivity()

    expect(activity.isSecure).toBe(true)
  },
)
