import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ComponentProps, ReactNode } from 'react'

import type { ColorName } from '@/config/colors'
import { useColors } from '@/hooks/useColors'

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name']

type Props = { name: IconName; size?: number; tone?: ColorName }

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, tone = 'primary' }: Props): ReactNode {
  const colors = useColors()
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone]} />
}
