import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BrandMark } from '@/components/BrandMark'
import { Text } from '@/components/Text'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'

const COMPACT_MARK_WIDTH_PT = 72

/** The navy block with the mark, the name and the app's purpose. */
export function WelcomeHeader(): ReactNode {
  const { t } = useTranslation()
  const isCompact = useIsShortWindow()
  return (
    <View
      className={`items-center rounded-b-[32px] bg-header px-6 ${isCompact ? 'gap-2 py-4' : 'gap-6 py-11'}`}
    >
      <BrandMark width={isCompact ? COMPACT_MARK_WIDTH_PT : undefined} />
      <View className="items-center gap-2">
        <Text role="heading" variant="display" tone="onHeader">
          {t('common.appName')}
        </Text>
        <Text variant={isCompact ? 'body' : 'large'} tone="onHeaderMuted" className="text-center">
          {t('auth.tagline')}
        </Text>
      </View>
    </View>
  )
}
