import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { MAILED_CODE_LENGTH } from '@/config/authPolicy'
import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'

import { ErrorText } from './ErrorText'
import { Text } from './Text'
import { TextInput } from './TextInput'

// iOS sends no touches to a view with an opacity below 0.01, which would disable the paste menu.
const HIDDEN_INPUT_STYLE = { opacity: 0.015, color: 'transparent' }

type Props = {
  label: string
  value: string
  onChangeText: (code: string) => void
  onComplete?: (code: string) => void
  error?: string | null
  autoFocus?: boolean
}

/** Keeps the digits of `text`. A whole code pasted after `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '')
  const isWholeCodeAppended = digits.length === previousCode.length + MAILED_CODE_LENGTH
  return isWholeCodeAppended
    ? digits.slice(-MAILED_CODE_LENGTH)
    : digits.slice(0, MAILED_CODE_LENGTH)
}

/** Six digit boxes under one real input, so that autofill and paste work. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  autoFocus = true,
}: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(value.length, MAILED_CODE_LENGTH - 1) : null
  const inactiveClass = error ? 'border border-danger' : 'border border-outline'

  function handleChange(text: string): void {
    const code = parseCode(text, value)
    if (code === value) return
    onChangeText(code)
    if (code.length === MAILED_CODE_LENGTH) onComplete?.(code)
  }

  return (
    <View className="gap-2.5">
      <View>
        <View aria-hidden className="flex-row justify-center gap-2">
          {Array.from({ length: MAILED_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-14 max-w-[46px] flex-1 items-center justify-center rounded-input bg-surface ${index === activeIndex ? 'border-2 border-primary' : inactiveClass}`}
            >
              <Text variant="digit" maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          className="absolute h-full w-full"
          style={HIDDEN_INPUT_STYLE}
        />
      </View>
      <ErrorText message={error} className="text-center" />
    </View>
  )
}
