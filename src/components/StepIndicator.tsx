import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from './Text'

type Props = {
  /** Starts at 1. */
  step: number
  stepCount: number
}

/** Segments and a caption that show the position in a flow. */
export function StepIndicator({ step, stepCount }: Props): ReactNode {
  const { t } = useTranslation()

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-1.5">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={`h-[5px] flex-1 rounded-full ${index < step ? 'bg-primary' : 'bg-divider'}`}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t('common.step', { step, stepCount })}
      </Text>
    </View>
  )
}
