import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from './Button'
import type { Action } from './ButtonBase'
import { Text } from './Text'

type Props = { title: string; action?: Action }

/** The caption above a group of cards, with an optional text action. */
export function SectionHeader({ title, action }: Props): ReactNode {
  // The negative margins extend the action's touch target into the gaps around the header.
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between ${action ? '-mb-[11px] -mr-4 -mt-1.5' : '-mb-0.5 mt-1.5'}`}
    >
      <Text role="heading" variant="caption" weight="semibold" tone="muted" className="px-0.5">
        {title}
      </Text>
      {action && <Button variant="text" size="compact" {...action} />}
    </View>
  )
}
