import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { TONES, type Tone } from './theme/tones'

type Props = {
  tone: Tone
  icon: IconName
  title?: string
  text: string
  action?: { label: string; onPress: () => void }
  /** Rounds the corners, for use between cards instead of under the header. */
  isInline?: boolean
}

/** A tinted strip that reports a state, with an optional action. */
export function Banner({ tone, icon, title, text, action, isInline = false }: Props): ReactNode {
  const { className, color } = TONES[tone]
  const isError = tone === 'danger' || tone === 'dangerSolid'

  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={`flex-row gap-2 px-4 ${title ? 'py-3' : 'py-2.5'} ${isInline ? 'rounded-card' : ''} ${className}`}
    >
      <View className={title ? '' : 'justify-center'}>
        <Icon name={icon} size={title ? 22 : 14} tone={color} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text weight="semibold" tone={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight={title ? 'regular' : 'semibold'} tone={color}>
          {text}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="-my-2 min-h-11 min-w-11 justify-center self-start py-2 active:opacity-60"
            onPress={() => action.onPress()}
          >
            <Text variant="caption" weight="semibold" tone={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}
