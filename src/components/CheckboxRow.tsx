import type { PropsWithChildren, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { ErrorText } from './ErrorText'
import { Icon } from './Icon'
import { Text } from './Text'

type Props = PropsWithChildren<{
  /** The name for screen readers, and the visible text unless `children` replace it. */
  label: string
  value: boolean
  onValueChange: (value: boolean) => void
  error?: string
}>

/** A checkbox beside its text. The text is outside the control, so it may contain links. */
export function CheckboxRow({ label, value, onValueChange, error, children }: Props): ReactNode {
  const toggleValue = (): void => onValueChange(!value)

  return (
    <View className="-ml-2">
      <View className="-my-2 flex-row items-start gap-0.5">
        <Pressable
          role="checkbox"
          aria-label={label}
          aria-checked={value}
          className="h-11 w-11 items-center justify-center active:opacity-60"
          onPress={toggleValue}
        >
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            tone={error ? 'danger' : 'primary'}
          />
        </Pressable>
        <Pressable accessible={false} tabIndex={-1} className="flex-1 py-3" onPress={toggleValue}>
          <Text>{children ?? label}</Text>
        </Pressable>
      </View>
      <ErrorText message={error} className="pl-[46px] pt-1" />
    </View>
  )
}
