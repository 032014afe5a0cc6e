import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStorageUsage } from '@/hooks/useStorageUsage'
import { requestSync } from '@/services/sync/syncScheduler'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { useMailboxStore } from '@/store/mailboxStore'

import { Card } from '../Card'
import { EmptyState } from '../EmptyState'
import { ProgressBar } from '../ProgressBar'
import { SkeletonRows } from '../SkeletonRows'
import { Text } from '../Text'

function SyncProgress({ loadedCount }: { loadedCount: number }): ReactNode {
  const { t } = useTranslation()
  const { data: usage } = useStorageUsage()
  if (!usage) return null
  const totalCount = Math.max(usage.messageCount, loadedCount)

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{t('inbox.syncTitle')}</Text>
        <Text variant="caption" tone="muted">
          {t('inbox.syncProgress', { loaded: loadedCount, total: totalCount })}
        </Text>
      </View>
      <ProgressBar progress={loadedCount / totalCount} label={t('inbox.syncTitle')} />
    </Card>
  )
}

/** Stands in for a list until the first sync is complete: its progress, or why it failed. */
export function FirstSyncState(): ReactNode {
  const { t } = useTranslation()
  const loadedCount = useMailboxStore((state) => state.messages.length)
  const isConnected = useConnectivityStore((state) => state.isConnected)
  const isOffline = useConnectivityStore(selectIsOffline)

  if (isOffline) {
    return (
      <EmptyState
        icon={isConnected ? 'alert-circle-outline' : 'cloud-off-outline'}
        tone={isConnected ? 'danger' : 'warning'}
        title={isConnected ? t('inbox.failedTitle') : t('inbox.offlineTitle')}
        text={isConnected ? t('errors.unreachable') : t('inbox.offlineText')}
        primaryAction={{ label: t('common.retry'), onPress: requestSync }}
      />
    )
  }

  return (
    <>
      {loadedCount > 0 && <SyncProgress loadedCount={loadedCount} />}
      <SkeletonRows rowCount={6} />
    </>
  )
}
