import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { ListRowContent, type ListRowContentProps } from './ListRowContent'

type Props = ListRowContentProps & {
  onPress?: () => void
  /** A control with its own touch target, such as a Toggle or an IconButton. */
  trailing?: ReactNode
  /** Replaces the row's texts for screen readers, when the row is pressable. */
  accessibilityLabel?: string
  role?: 'button' | 'radio' | 'checkbox'
  isChecked?: boolean
  isExpanded?: boolean
  isDisabled?: boolean
}

/** A row of a CardList or BottomSheet. */
export function ListRow({
  onPress,
  trailing,
  accessibilityLabel,
  role = 'button',
  isChecked,
  isExpanded,
  isDisabled = false,
  ...contentProps
}: Props): ReactNode {
  const hasChevron = Boolean(onPress) && !trailing && !contentProps.accessory
  const content = <ListRowContent hasChevron={hasChevron} {...contentProps} />
  const contentClass = `min-h-12 flex-1 flex-row items-center gap-3 py-2 pl-3.5 ${trailing ? '' : 'pr-3.5'}`

  return (
    <View className={`flex-row items-center ${isDisabled ? 'opacity-40' : ''}`}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          aria-expanded={isExpanded}
          disabled={isDisabled}
          className={`active:opacity-60 ${contentClass}`}
          onPress={() => onPress()}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={contentClass}>
          {content}
        </View>
      )}
      {trailing ? <View className="flex-row items-center px-1">{trailing}</View> : null}
    </View>
  )
}
