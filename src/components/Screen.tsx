import { useState, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER_PT } from '@/config/layout'

import { FLOATING_BUTTON_PADDING_PT, FloatingButton } from './FloatingButton'
import type { IconAction } from './IconButton'
import { ScreenFooter } from './ScreenFooter'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'

/** The space under the caret for the field's outline and its error. */
const CARET_MARGIN_PT = 48

type Props = PropsWithChildren<ScreenHeaderProps> & {
  banner?: ReactNode
  footer?: ReactNode
  floatingAction?: IconAction
  /** False gives the children the whole area without padding, for a list, viewer or camera. */
  isScrollable?: boolean
}

/** The frame of a screen: header, banner, content and the main action. */
export function Screen({
  banner,
  footer,
  floatingAction,
  isScrollable = true,
  children,
  ...headerProps
}: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const bottomInset = footer ? 0 : insets.bottom
  const paddingBottom = floatingAction ? FLOATING_BUTTON_PADDING_PT : GUTTER_PT + bottomInset

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader {...headerProps} />
      {banner}
      <View className="flex-1">
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={CARET_MARGIN_PT + (footer ? footerHeight : 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            tabIndex={0}
          >
            <View className="grow gap-2.5 px-4 pt-4" style={{ paddingBottom }}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {floatingAction && <FloatingButton {...floatingAction} />}
      </View>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </View>
  )
}
