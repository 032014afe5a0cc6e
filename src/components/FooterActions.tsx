import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from './Button'
import type { Action } from './ButtonBase'
import { IconButton, type IconAction } from './IconButton'

type Props = { mainAction: Action; iconActions: IconAction[] }

/** A footer's main button beside round icon buttons, which wrap under it when space is short. */
export function FooterActions({ mainAction, iconActions }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-2.5">
      <View className="max-w-full grow">
        <Button {...mainAction} />
      </View>
      <View className="flex-row gap-2.5">
        {iconActions.map((action) => (
          <IconButton key={action.icon} variant="outlined" {...action} />
        ))}
      </View>
    </View>
  )
}
