import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import type { ColorName } from '@/config/colors'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'

import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'

const RIPPLE_ALPHA_HEX = '33'
const PILL_STYLE = { borderRadius: 26, maxWidth: '100%' } as const

export type Action = {
  label: string
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown
  icon?: IconName
  isLoading?: boolean
  isDisabled?: boolean
}

type Props = PropsWithChildren<Action & { tone: ColorName; iconSize: number; className: string }>

/** The behaviour that all buttons share: pill shape, pressed state, progress, double-tap guard. */
export function ButtonBase({
  label,
  onPress,
  icon,
  isLoading = false,
  isDisabled = false,
  tone,
  iconSize,
  className,
  children,
}: Props): ReactNode {
  const colors = useColors()
  const { runAction, isPending } = useAsyncAction(onPress)
  const isBusy = isLoading || isPending

  // Paper's Button truncates its label to one line, which clips German text at large font sizes.
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      rippleColor={colors[tone] + RIPPLE_ALPHA_HEX}
      style={PILL_STYLE}
      onPress={() => runAction()}
    >
      <View
        className={`flex-row items-center justify-center rounded-[26px] ${className} ${isDisabled ? 'opacity-40' : ''}`}
      >
        {isBusy && (
          <View aria-hidden>
            <Spinner tone={tone} />
          </View>
        )}
        {!isBusy && icon && <Icon name={icon} size={iconSize} tone={tone} />}
        {children}
      </View>
    </TouchableRipple>
  )
}
