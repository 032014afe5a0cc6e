import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from './Card'

type Props = { rowCount?: number }

/** Placeholder cards for a list that is loading. */
export function SkeletonRows({ rowCount = 5 }: Props): ReactNode {
  const { t } = useTranslation()

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-tile bg-divider" />
          <View className="flex-1 gap-2.5">
            <View className="h-2.5 w-2/5 rounded-full bg-divider" />
            <View
              className={`h-3 rounded-full bg-divider ${index % 2 === 0 ? 'w-4/5' : 'w-3/5'}`}
            />
          </View>
        </Card>
      ))}
    </View>
  )
}
