import type { ReactNode } from 'react'
import { Pressable, View, type ViewProps } from 'react-native'

import { shadows } from '@/config/layout'

const VARIANT_CLASSES = {
  plain: 'rounded-card p-3.5',
  unpadded: 'rounded-card',
  panel: 'rounded-panel p-[18px]',
  highlighted: 'rounded-panel border-2 border-primary p-5',
}

type Props = Omit<ViewProps, 'style'> & {
  variant?: keyof typeof VARIANT_CLASSES
  /** Marks a row that needs attention with a stripe on its left edge. */
  isStriped?: boolean
  isSelected?: boolean
  onPress?: () => void
  onLongPress?: () => void
}

/** A raised surface; with `onPress` it is a button. */
export function Card({
  variant = 'plain',
  isStriped = false,
  isSelected = false,
  onPress,
  onLongPress,
  className = '',
  children,
  ...viewProps
}: Props): ReactNode {
  const backgroundClass = isSelected ? 'bg-primarySoft' : 'bg-surface'
  const cardClass = `${backgroundClass} ${VARIANT_CLASSES[variant]} ${className}`
  const content = (
    <>
      {isStriped && (
        <View className="absolute bottom-0 left-0 top-0 w-3.5 overflow-hidden rounded-l-card">
          <View className="w-1 flex-1 bg-primary" />
        </View>
      )}
      {children}
    </>
  )

  if (!onPress) {
    return (
      <View className={cardClass} style={shadows.card} {...viewProps}>
        {content}
      </View>
    )
  }

  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${cardClass}`}
      style={shadows.card}
      onPress={onPress}
      onLongPress={onLongPress}
      {...viewProps}
    >
      {content}
    </Pressable>
  )
}
