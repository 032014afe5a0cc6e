import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/Card'

const PARAGRAPH_COUNT = 4

/** Placeholder paragraphs for a text that is loading. */
export function TextSkeleton(): ReactNode {
  const { t } = useTranslation()
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      variant="panel"
      className="gap-8"
    >
      {Array.from({ length: PARAGRAPH_COUNT }, (_, index) => (
        <View key={index} className="gap-3">
          <View className="h-3.5 w-2/5 rounded-full bg-divider" />
          <View className="h-2.5 rounded-full bg-divider" />
          <View className="h-2.5 rounded-full bg-divider" />
          <View className="h-2.5 w-3/5 rounded-full bg-divider" />
        </View>
      ))}
    </Card>
  )
}
