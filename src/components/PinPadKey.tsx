import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'

import { Text } from './Text'

type Props = {
  label: string
  /** Shown instead of `label`. */
  icon?: ReactNode
  isDisabled: boolean
  onPress: () => void
}

/** One key of the PinPad. */
export function PinPadKey({ label, icon, isDisabled, onPress }: Props): ReactNode {
  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        className="flex-1 items-center justify-center rounded-tile border border-divider bg-surface active:bg-primarySoft"
        onPress={() => onPress()}
      >
        {icon ?? (
          <Text
            variant="digit"
            tone={isDisabled ? 'muted' : 'text'}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {label}
          </Text>
        )}
      </Pressable>
    </View>
  )
}
