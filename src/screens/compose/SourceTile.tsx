import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/Icon'
import type { IconAction } from '@/components/IconButton'
import { Spinner } from '@/components/Spinner'
import { Text } from '@/components/Text'
import { shadows } from '@/config/layout'

/** A card-shaped button for one source of attachments. */
export function SourceTile({ icon, label, onPress, isLoading, isDisabled }: IconAction): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      className="min-w-[30%] grow rounded-card bg-surface px-2 py-3.5 active:opacity-70"
      style={shadows.card}
      onPress={() => onPress()}
    >
      <View className={`items-center gap-1 ${isDisabled && !isLoading ? 'opacity-40' : ''}`}>
        <View aria-hidden className="h-[26px] justify-center">
          {isLoading ? <Spinner /> : <Icon name={icon} size={26} />}
        </View>
        <Text variant="label" tone="primary">
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
