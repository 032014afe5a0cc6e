import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ColorName } from '@/config/colors'
import { useColors } from '@/hooks/useColors'
import { formatNumber } from '@/i18n/formatNumber'

import { ErrorText } from './ErrorText'
import { Text } from './Text'
import { TextInput, type TextInputProps } from './TextInput'

export type TextFieldProps = Omit<TextInputProps, 'className' | 'style'> & {
  label: string
  error?: string | null
  /** A caption under the field, which an error replaces. */
  hint?: string
  /** Shows a character counter. Longer input is kept, so that validation can report it. */
  characterLimit?: number
}

function getStateTone(hasError: boolean, isFocused: boolean): ColorName | null {
  if (hasError) return 'danger'
  return isFocused ? 'primary' : null
}

/** An outlined input with its label inside and its error underneath. */
export function TextField({
  label,
  error,
  hint,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const stateTone = getStateTone(Boolean(error), isFocused)
  const length = inputProps.value?.length ?? 0
  // A single-line input extends over the label, so that the whole outline is its touch target.
  const inputClass = inputProps.multiline
    ? 'max-h-52 min-h-[88px] pt-0.5'
    : '-mt-[26px] min-h-14 pt-[26px]'

  return (
    <View>
      <View className="rounded-input bg-surface">
        <View
          className={`absolute bottom-0 left-0 right-0 top-0 rounded-input ${isFocused ? 'border-2' : 'border'}`}
          style={{ borderColor: colors[stateTone ?? 'outline'] }}
        />
        <Text
          aria-hidden
          variant="small"
          weight="regular"
          tone={stateTone ?? 'muted'}
          className="px-[15px] pt-2.5"
        >
          {label}
        </Text>
        <TextInput
          aria-label={label}
          className={`relative px-[15px] pb-2 ${inputClass}`}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
      </View>
      <View className="flex-row gap-3 px-0.5">
        <View className="flex-1">
          <ErrorText message={error} className="pt-1.5" />
          {hint && !error ? (
            <Text variant="caption" tone="muted" className="pt-1.5">
              {hint}
            </Text>
          ) : null}
        </View>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            tone={length > characterLimit ? 'danger' : 'muted'}
            className="pt-1.5"
          >
            {t('common.characterCount', {
              length: formatNumber(length),
              limit: formatNumber(characterLimit),
            })}
          </Text>
        )}
      </View>
    </View>
  )
}
