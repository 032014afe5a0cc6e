import type { ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const MAX_BADGE_COUNT = 99
/** In a narrower window the longest German label needs more than an equal share of the bar. */
const MIN_EQUAL_TABS_WIDTH_PT = 375
/** The width that the German labels need at the default font size. */
const MIN_BAR_WIDTH_PT = 320

type Props = {
  label: string
  accessibilityLabel?: string
  icon?: IconName
  badgeCount: number
  isSelected: boolean
  onPress: () => void
}

/** One tab: indicator line, icon, count badge and label. */
export function TabBarItem({
  label,
  accessibilityLabel = label,
  icon,
  badgeCount,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  const widthClass = width / fontScale < MIN_EQUAL_TABS_WIDTH_PT ? 'shrink grow px-0.5' : 'flex-1'
  const maxFontScale = Math.min(Math.max(width / MIN_BAR_WIDTH_PT, 1), MAX_CONSTRAINED_FONT_SCALE)
  const tone = isSelected ? 'primary' : 'muted'

  return (
    <Pressable
      role="tab"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className={`items-center active:opacity-60 ${widthClass}`}
      onPress={onPress}
    >
      <View
        className={`-mt-px h-[3px] w-11 rounded-b-full bg-primary ${isSelected ? '' : 'opacity-0'}`}
      />
      <View className="mb-[5px] mt-1.5 h-[26px] justify-center">
        {icon && <Icon name={icon} size={26} tone={tone} />}
      </View>
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-[5px] ml-[3px] min-w-[18px] items-center rounded-full bg-accent px-1 py-px">
          <Text
            variant="small"
            weight="bold"
            tone="onAccent"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  )
}
