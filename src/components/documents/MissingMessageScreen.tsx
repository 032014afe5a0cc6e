import { useNavigation } from '@react-navigation/native'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { requestSync } from '@/services/sync/syncScheduler'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'

import { EmptyState } from '../EmptyState'
import { Screen } from '../Screen'
import { SkeletonRows } from '../SkeletonRows'

/** Replaces a screen whose message is not in the mailbox. Only a sync tells new from deleted. */
export function MissingMessageScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOffline = useConnectivityStore(selectIsOffline)
  const [hasSyncedOnline, setHasSyncedOnline] = useState(false)

  useEffect(() => {
    void requestSync().then(() => setHasSyncedOnline(!isOffline))
  }, [isOffline])

  function renderState(): ReactNode {
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('message.notSyncedTitle')}
          text={t('message.notSyncedText')}
          primaryAction={{ label: t('common.retry'), onPress: requestSync }}
        />
      )
    }
    if (!hasSyncedOnline) return <SkeletonRows rowCount={3} />
    return (
      <EmptyState
        icon="email-remove-outline"
        title={t('message.deletedTitle')}
        text={t('message.deletedText')}
        primaryAction={{
          label: t('message.openInbox'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true }),
        }}
      />
    )
  }

  return (
    <Screen title={title} onBack={() => navigation.goBack()}>
      {renderState()}
    </Screen>
  )
}
