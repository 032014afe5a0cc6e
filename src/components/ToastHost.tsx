import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { ToastMessage, type ToastAction, type ToastType } from './ToastMessage'

/** Clears the tab bar with its floating button, and a footer with two buttons. */
const BOTTOM_OFFSET_PT = 144
/** Clears a footer with one button above the keyboard. */
const KEYBOARD_OFFSET_PT = 88
const VISIBILITY_MS = 5000
const TRANSITION_MS = 180

function createRenderer(type: ToastType): ToastConfig[string] {
  return function renderToast({ isVisible, text1, props, hide }: ToastConfigParams<ToastAction>) {
    return isVisible && <ToastMessage type={type} message={text1} onHide={hide} {...props} />
  }
}

const TOAST_CONFIG: ToastConfig = {
  success: createRenderer('success'),
  error: createRenderer('error'),
  info: createRenderer('info'),
}

/** Shows what `Toast.show` is called with, above the bottom bars and the keyboard. */
export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET_PT
  const duration = useReducedMotion() ? 0 : TRANSITION_MS

  // The library's own `avoidKeyboard` works only on iOS.
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      offset={{ opened: bottomOffset - KEYBOARD_OFFSET_PT }}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
        visibilityTime={VISIBILITY_MS}
        animationConfig={{ type: 'timing', duration }}
      />
    </KeyboardStickyView>
  )
}
