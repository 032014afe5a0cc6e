import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { SkeletonRows } from '@/components/SkeletonRows'
import { Text } from '@/components/Text'
import { useSessions } from '@/hooks/useSessions'
import type { ScreenProps } from '@/navigation/routes'

import { DeviceRow } from './DeviceRow'

/** Lists the signed-in devices. A failed reload hides the list, which could lack a new device. */
export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactNode {
  const { t } = useTranslation()
  const query = useSessions()
  const currentSession = query.data?.find(({ isCurrent }) => isCurrent)
  const otherSessions = query.data?.filter(({ isCurrent }) => !isCurrent) ?? []

  return (
    <Screen title={t('security.devicesTitle')} onBack={() => navigation.goBack()}>
      {query.isSuccess ? (
        <>
          <SectionHeader title={t('security.currentDevice')} />
          <CardList>{currentSession && <DeviceRow session={currentSession} />}</CardList>
          <SectionHeader title={t('security.otherDevices')} />
          {otherSessions.length > 0 && (
            <CardList>
              {otherSessions.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </CardList>
          )}
          <Text variant="caption" tone="muted" className="px-0.5">
            {t(otherSessions.length > 0 ? 'security.devicesHint' : 'security.noOtherDevices')}
          </Text>
        </>
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('security.devicesErrorTitle')}
          skeleton={<SkeletonRows rowCount={2} />}
        />
      )}
    </Screen>
  )
}
