import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { useStorageUsage } from '@/hooks/useStorageUsage'
import { formatFileSize } from '@/i18n/formatNumber'

import { LanguageSheet } from './LanguageSheet'
import { NotificationsRow } from './NotificationsRow'

/** Notifications, language and storage. */
export function AppSection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: usage } = useStorageUsage()
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false)

  return (
    <>
      <SectionHeader title={t('settings.appSection')} />
      <CardList>
        <NotificationsRow />
        <ListRow
          icon="translate"
          title={t('settings.language')}
          value={t('settings.languageName')}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ListRow
          icon="database-outline"
          title={t('settings.storage')}
          value={usage && formatFileSize(usage.usedBytes)}
          onPress={() => navigation.navigate('Storage')}
        />
      </CardList>
      {isLanguageSheetOpen && <LanguageSheet onDismiss={() => setIsLanguageSheetOpen(false)} />}
    </>
  )
}
