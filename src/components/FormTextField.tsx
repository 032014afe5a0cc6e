import type { ReactNode } from 'react'
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from './TextField'

type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> & {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

/** A TextField bound to a react-hook-form field. `error` replaces the field's own message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error ?? fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  )
}
