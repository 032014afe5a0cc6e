import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Spinner } from '@/components/Spinner'
import { Text } from '@/components/Text'
import { useAnnouncement } from '@/hooks/useAnnouncement'

type Props = { resultCount: number; isComplete: boolean }

/** The number of search results, which the screen reader speaks once it is final. */
export function SearchStatus({ resultCount, isComplete }: Props): ReactNode {
  const { t } = useTranslation()
  const text = t('archive.resultCount', { count: resultCount })
  useAnnouncement(isComplete ? text : null)
  if (resultCount === 0) return null

  return (
    <View className="-mb-1.5 mt-1.5 flex-row items-center gap-2 px-0.5">
      <Text variant="label">{text}</Text>
      {!isComplete && <Spinner />}
    </View>
  )
}
