import type { ReactNode } from 'react'
import { View } from 'react-native'

import { shadows } from '@/config/layout'
import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'

import { Button } from './Button'
import type { IconAction } from './IconButton'

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_PADDING_PT = 96

/** A tab's main action, floating at the bottom right of its content. */
export function FloatingButton(action: IconAction): ReactNode {
  return (
    <View className="absolute bottom-4 right-4 max-w-[90%] rounded-[26px]" style={shadows.floating}>
      <Button maxFontScale={MAX_CONSTRAINED_FONT_SCALE} {...action} />
    </View>
  )
}
