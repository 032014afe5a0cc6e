import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { useSessions } from '@/hooks/useSessions'
import { formatNumber } from '@/i18n/formatNumber'

/** The rows that lead to the app lock, the devices and the export. */
export function SecuritySection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: sessions } = useSessions()

  return (
    <>
      <SectionHeader title={t('settings.securitySection')} />
      <CardList>
        <ListRow
          icon="lock-outline"
          title={t('security.title')}
          onPress={() => navigation.navigate('Security')}
        />

        <ListRow
          icon="cellphone"
          title={t('security.devicesTitle')}
          value={sessions && formatNumber(sessions.length)}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('settings.exportArchive')}
          onPress={() => navigation.navigate('ExportArchive')}
        />
      </CardList>
    </>
  )
}
