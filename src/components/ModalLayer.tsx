import {
  useContext,
  useEffect,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Portal } from 'react-native-paper'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER_PT } from '@/config/layout'
import { useBackButton } from '@/hooks/useBackButton'
import { useColors } from '@/hooks/useColors'

import { RegisterModalContext } from './ModalHost'

const FADE_IN_STYLE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 150,
}

type Props = PropsWithChildren<{
  /** Positions the children in the area between the status bar and the keyboard. */
  className: string
  onDismiss: () => void
}>

/** The scrim behind a dialog or sheet. It is a portal, as a native modal would cover the app lock. */
export function ModalLayer({ className, onDismiss, children }: Props): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const animationStyle = useReducedMotion() ? null : FADE_IN_STYLE
  const registerModal = useContext(RegisterModalContext)

  useBackButton(onDismiss)
  useEffect(() => registerModal?.(), [registerModal])
  // Runs before the portal's content mounts, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, animationStyle]}
        onAccessibilityEscape={onDismiss}
      >
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className={`flex-1 ${className}`} style={{ paddingTop: insets.top + GUTTER_PT }}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={() => onDismiss()}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  )
}
