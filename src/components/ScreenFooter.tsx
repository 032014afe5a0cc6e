import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const VERTICAL_PADDING_PT = 12

type Props = PropsWithChildren<{
  /** Receives the height that stays visible above an open keyboard. */
  onHeightChange: (height: number) => void
}>

/** The bar for a screen's main action, which stays above the keyboard and the bottom inset. */
export function ScreenFooter({ children, onHeightChange }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const insetHeight = Math.max(insets.bottom - VERTICAL_PADDING_PT, 0)

  return (
    <KeyboardStickyView offset={{ opened: insetHeight }}>
      <View
        className="gap-1.5 border-t border-divider bg-surface px-4"
        style={{ paddingVertical: VERTICAL_PADDING_PT }}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
      <View className="bg-surface" style={{ height: insetHeight }} />
    </KeyboardStickyView>
  )
}
