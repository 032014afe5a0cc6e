import type { ComponentPropsWithRef, ReactNode } from 'react'
import { TextInput as NativeTextInput } from 'react-native'

import { useColors } from '@/hooks/useColors'

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>

/** An unframed input in the app's typeface and colours. Its parent shows the focus. */
export function TextInput({ className = '', ...inputProps }: TextInputProps): ReactNode {
  const colors = useColors()

  return (
    <NativeTextInput
      className={`font-regular text-input text-text ${className}`}
      style={{ outlineWidth: 0, outlineStyle: 'solid' }}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      {...inputProps}
    />
  )
}
