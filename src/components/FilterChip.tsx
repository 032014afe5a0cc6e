import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { shadows } from '@/config/layout'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

type Props = {
  label: string
  isSelected: boolean
  onPress: () => void
  onLongPress?: () => void
  icon?: IconName
  /** Marks a chip that opens a picker instead of being an option itself. */
  hasMenu?: boolean
  accessibilityLabel?: string
}

/** A selectable pill that filters a list. */
export function FilterChip({
  label,
  isSelected,
  onPress,
  onLongPress,
  icon,
  hasMenu = false,
  accessibilityLabel = label,
}: Props): ReactNode {
  const tone = isSelected ? 'onPrimary' : 'primary'
  const backgroundClass = isSelected ? 'bg-primary' : 'bg-surface'

  return (
    <Pressable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      aria-label={accessibilityLabel}
      className="min-w-11 max-w-72 py-1 active:opacity-70"
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full px-3.5 py-1 ${backgroundClass}`}
        style={shadows.card}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} tone={tone} />}
      </View>
    </Pressable>
  )
}
