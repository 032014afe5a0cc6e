import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TOUCH_TARGET_PT } from '@/config/layout'
import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'

import { IconButton, type IconAction } from './IconButton'
import { Text } from './Text'

const MIN_TOP_INSET_PT = 7
/** The width of one character of a large title, on average. */
const CHARACTER_WIDTH_PT = 11.5
/** The width of the bar's padding and of a button on each side. */
const CONTROLS_WIDTH_PT = 120

export type ScreenHeaderProps = {
  title: string
  onBack?: () => void
  /** Shows a cross instead of the back arrow. */
  onClose?: () => void
  actions?: IconAction[]
}

/** The navy bar with a centred title and round buttons. */
export function ScreenHeader({
  title,
  onBack,
  onClose,
  actions = [],
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { width, fontScale } = useWindowDimensions()
  const titleScale = Math.min(fontScale, MAX_CONSTRAINED_FONT_SCALE)
  const fitsLargeTitle = title.length * CHARACTER_WIDTH_PT * titleScale <= width - CONTROLS_WIDTH_PT
  // Equal widths on both sides keep the title centred.
  const sideStyle = { width: Math.max(actions.length, 1) * TOUCH_TARGET_PT }

  return (
    <View
      className="bg-header px-3 pb-[7px]"
      style={{ paddingTop: Math.max(insets.top, MIN_TOP_INSET_PT) }}
    >
      <View className="min-h-[52px] flex-row items-center gap-1">
        <View className="flex-row" style={sideStyle}>
          {onClose && (
            <IconButton variant="onDark" icon="close" label={t('common.close')} onPress={onClose} />
          )}
          {onBack && !onClose && (
            <IconButton
              variant="onDark"
              icon="chevron-left"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
        </View>
        <Text
          role="heading"
          variant={fitsLargeTitle ? 'heading' : 'subject'}
          weight="semibold"
          tone="onHeader"
          className="flex-1 text-center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
        >
          {title}
        </Text>
        <View className="flex-row justify-end" style={sideStyle}>
          {actions.map((action, index) => (
            <IconButton key={index} variant="onDark" {...action} />
          ))}
        </View>
      </View>
    </View>
  )
}
