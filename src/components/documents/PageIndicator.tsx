import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER_PT } from '@/config/layout'

import { Text } from '../Text'

export type PagePosition = { pageNumber: number; pageCount: number }

/** The pill over a PDF that names the current page. */
export function PageIndicator({ pageNumber, pageCount }: PagePosition): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <View
      className="absolute self-center rounded-full bg-overlay px-4 py-[7px]"
      style={{ bottom: Math.max(insets.bottom, GUTTER_PT), pointerEvents: 'none' }}
    >
      <Text variant="caption" weight="semibold" tone="white">
        {t('viewer.page', { pageNumber, pageCount })}
      </Text>
    </View>
  )
}
