import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

import { lifecycle } from './lifecycle'

const MAX_BLUR_INTENSITY = 1

/**
 * FLAG_SECURE belongs to an activity. A background launch has none, and Android can recreate it
 * while JavaScript keeps running, so the flag is set on every return to the foreground.
 */
function secureAndroidWindows(): void {
  let requestCount = 0
  const secureWindow = (isInForeground: boolean): void => {
    if (!isInForeground) return
    requestCount += 1
    // The library ignores a call whose key is already active.
    void preventScreenCaptureAsync(`foreground-${requestCount}`)
  }
  secureWindow(lifecycle.isInForeground())
  lifecycle.onChange(secureWindow)
}

/** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
export function enableAppSwitcherProtection(): void {
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
  else secureAndroidWindows()
}
