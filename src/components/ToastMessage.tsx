import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { shadows } from '@/config/layout'
import { useAnnouncement } from '@/hooks/useAnnouncement'

import { Icon } from './Icon'
import { Text } from './Text'

const NEUTRAL_COLORS = {
  className: 'bg-inverseSurface',
  tone: 'onInverseSurface',
  actionTone: 'inversePrimary',
} as const

const TYPES = {
  success: { icon: 'check-circle-outline', ...NEUTRAL_COLORS },
  info: { icon: 'information-outline', ...NEUTRAL_COLORS },
  error: {
    icon: 'alert-circle-outline',
    className: 'bg-dangerSolid',
    tone: 'white',
    actionTone: 'white',
  },
} as const

export type ToastType = keyof typeof TYPES
export type ToastAction = { actionLabel?: string; onAction?: () => void }

type Props = ToastAction & { type: ToastType; message?: string; onHide: () => void }

/** The content of one toast. Without an action it lets touches pass through. */
export function ToastMessage({ type, message, actionLabel, onAction, onHide }: Props): ReactNode {
  const { icon, className, tone, actionTone } = TYPES[type]
  useAnnouncement(message)

  function handleAction(): void {
    onHide()
    onAction?.()
  }

  return (
    <View
      role="alert"
      className={`mx-4 flex-row flex-wrap items-center justify-end self-stretch rounded-card ${className}`}
      style={[shadows.floating, { pointerEvents: actionLabel ? 'auto' : 'none' }]}
    >
      <View className="shrink grow basis-44 flex-row items-center gap-2.5 p-3.5">
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="label" weight="medium" tone={tone}>
          {message}
        </Text>
      </View>
      {actionLabel ? (
        <Pressable
          role="button"
          className="min-h-11 justify-center px-4 active:opacity-60"
          onPress={handleAction}
        >
          <Text variant="label" weight="bold" tone={actionTone}>
            {actionLabel}
          </Text>
        </Pressable>
      ) : null}
    </View>
  )
}
