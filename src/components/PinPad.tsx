import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PIN_LENGTH } from '@/config/authPolicy'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAsyncAction } from '@/hooks/useAsyncAction'

import { ErrorText } from './ErrorText'
import { Icon } from './Icon'
import { IconHeading, type IconHeadingProps } from './IconHeading'
import { PinPadKey } from './PinPadKey'

const DIGIT_ROWS = ['123', '456', '789']

type Props = IconHeadingProps & {
  /** Receives the six digits. The keys are disabled while a returned promise is pending. */
  onComplete: (pin: string) => unknown
  onBiometricsPress?: () => void
  error?: string | null
  isDisabled?: boolean
}

/** A heading, six dots and a keypad. It holds the digits and clears them after each attempt. */
export function PinPad({
  onComplete,
  onBiometricsPress,
  error,
  isDisabled = false,
  icon,
  ...headingProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const [digits, setDigits] = useState('')
  const { runAction: submitPin, isPending } = useAsyncAction(onComplete)
  const isCompact = useIsShortWindow()
  const rowClass = isCompact ? 'h-12 flex-row gap-2' : 'h-[60px] flex-row gap-3'
  const areKeysDisabled = isDisabled || isPending
  const filledCount = isPending ? PIN_LENGTH : digits.length
  const progressLabel = t('common.pinProgress', { length: filledCount, total: PIN_LENGTH })
  useAnnouncement(digits === '' ? null : progressLabel)

  function appendDigit(digit: string): void {
    const pin = digits + digit
    const isComplete = pin.length === PIN_LENGTH
    setDigits(isComplete ? '' : pin)
    if (isComplete) submitPin(pin)
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <PinPadKey
        key={digit}
        label={digit}
        isDisabled={areKeysDisabled}
        onPress={() => appendDigit(digit)}
      />
    )
  }

  return (
    <View>
      <IconHeading icon={isCompact ? undefined : icon} {...headingProps} />
      <View
        accessible
        role="img"
        aria-label={progressLabel}
        className={`flex-row gap-4 self-center ${isCompact ? 'mt-4' : 'mt-[30px]'}`}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 border-primary ${index < filledCount ? 'bg-primary' : ''}`}
          />
        ))}
      </View>
      <View className="min-h-9 justify-center py-2">
        <ErrorText message={isPending ? null : error} className="text-center" />
      </View>
      <View className={`w-full max-w-[294px] self-center ${isCompact ? 'gap-2' : 'gap-3'}`}>
        {DIGIT_ROWS.map((row) => (
          <View key={row} className={rowClass}>
            {[...row].map(renderDigitKey)}
          </View>
        ))}
        <View className={rowClass}>
          {onBiometricsPress ? (
            <PinPadKey
              label={t('common.useBiometrics')}
              icon={<Icon name="fingerprint" size={24} />}
              isDisabled={areKeysDisabled}
              onPress={onBiometricsPress}
            />
          ) : (
            <View className="flex-1" />
          )}
          {renderDigitKey('0')}
          <PinPadKey
            label={t('common.deleteDigit')}
            icon={<Icon name="backspace-outline" tone="muted" />}
            isDisabled={areKeysDisabled}
            onPress={() => setDigits(digits.slice(0, -1))}
          />
        </View>
      </View>
    </View>
  )
}
