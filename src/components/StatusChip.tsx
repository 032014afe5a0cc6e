import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { TONES, type Tone } from './theme/tones'

type Props = { label: string; tone?: Tone; icon?: IconName; isCentered?: boolean }

/** A small, non-interactive pill that names a status. */
export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  isCentered = false,
}: Props): ReactNode {
  const { className, color } = TONES[tone]
  const alignmentClass = isCentered ? 'self-center' : 'self-start'

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-panel px-[9px] py-1 ${alignmentClass} ${className}`}
    >
      {icon && <Icon name={icon} size={12} tone={color} />}
      <Text variant="small" tone={color}>
        {label}
      </Text>
    </View>
  )
}
