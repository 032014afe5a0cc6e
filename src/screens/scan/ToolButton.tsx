import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { Icon } from '@/components/Icon'
import type { IconAction } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'

const LAYOUT_CLASSES = {
  above: 'min-h-14 grow gap-1',
  before: 'min-h-11 flex-1 flex-row gap-1.5',
  after: 'min-h-11 flex-1 flex-row-reverse gap-1.5',
}

type Props = Omit<IconAction, 'isLoading'> & { iconPosition?: keyof typeof LAYOUT_CLASSES }

/** A labelled icon tile in the dark panel. */
export function ToolButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  iconPosition = 'above',
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={`items-center justify-center rounded-tile bg-overlay px-0.5 py-1.5 active:opacity-60 ${LAYOUT_CLASSES[iconPosition]} ${isDisabled ? 'opacity-40' : ''}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={20} tone="white" />
      <Text variant="small" tone="white" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  )
}
