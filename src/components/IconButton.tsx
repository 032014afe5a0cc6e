import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorName } from '@/config/colors'

import { ButtonBase, type Action } from './ButtonBase'
import type { IconName } from './Icon'

const VARIANTS = {
  plain: { className: 'h-11 w-11', iconSize: 22, tone: 'muted' },
  outlined: { className: 'h-[52px] w-[52px] border border-primary', iconSize: 20, tone: 'primary' },
  onDark: { className: 'h-11 w-11', iconSize: 20, tone: 'onHeader' },
} as const

export type IconAction = Action & { icon: IconName }

type Props = IconAction & { variant?: keyof typeof VARIANTS; tone?: ColorName }

/** A round button that shows only an icon; `label` is its name for screen readers. */
export function IconButton({ variant = 'plain', tone, ...action }: Props): ReactNode {
  const appearance = VARIANTS[variant]

  return (
    <ButtonBase {...action} {...appearance} tone={tone ?? appearance.tone}>
      {variant === 'onDark' && (
        <View className="absolute left-1 top-1 h-9 w-9 rounded-full border border-headerOutline" />
      )}
    </ButtonBase>
  )
}
