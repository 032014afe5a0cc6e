import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { Toggle } from '@/components/Toggle'

type Props = {
  icon: IconName
  title: string
  subtitle?: string
  hint: string
  value: boolean
  onValueChange: (value: boolean) => void
}

/** A row with a switch, above an explanation that also runs under the switch. */
export function ToggleRow({ hint, value, onValueChange, ...rowProps }: Props): ReactNode {
  return (
    <View>
      <ListRow
        {...rowProps}
        trailing={<Toggle label={rowProps.title} value={value} onValueChange={onValueChange} />}
      />
      <Text variant="caption" tone="muted" className="-mt-0.5 pb-3 pl-12 pr-3.5">
        {hint}
      </Text>
    </View>
  )
}
