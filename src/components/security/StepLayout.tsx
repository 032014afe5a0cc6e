import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { useIsShortWindow } from '@/hooks/useIsShortWindow'

import { Button, type ButtonProps } from '../Button'

type Props = PropsWithChildren<{ secondaryAction?: ButtonProps }>

/** The column of an address, code or PIN step, with an optional text button at its end. */
export function StepLayout({ secondaryAction, children }: Props): ReactNode {
  const isCompact = useIsShortWindow()
  return (
    <View className={isCompact ? 'gap-3' : 'gap-5 pt-6'}>
      {children}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  )
}
