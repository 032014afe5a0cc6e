import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Button, type ButtonProps } from './Button'
import { Card } from './Card'
import { IconHeading, type IconHeadingProps } from './IconHeading'

type Props = PropsWithChildren<IconHeadingProps> & {
  primaryAction?: ButtonProps
  secondaryAction?: ButtonProps
}

/** A vertically centred card that explains an empty, failed or finished state and its next step. */
export function EmptyState({
  primaryAction,
  secondaryAction,
  children,
  ...headingProps
}: Props): ReactNode {
  return (
    <View className="grow justify-center pb-8">
      <Card variant="panel">
        <View className="gap-5 px-1.5 py-3.5">
          <IconHeading {...headingProps} />
          {children}
          {(primaryAction ?? secondaryAction) && (
            <View className={`gap-1.5 ${secondaryAction ? '-mb-3.5' : ''}`}>
              {primaryAction && <Button {...primaryAction} />}
              {secondaryAction && <Button variant="text" {...secondaryAction} />}
            </View>
          )}
        </View>
      </Card>
    </View>
  )
}
