import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { SkeletonRows } from '@/components/SkeletonRows'
import { useStorageUsage } from '@/hooks/useStorageUsage'
import { getErrorText } from '@/services/toasts'

import { StorageCard } from './StorageCard'

/** The archive's size on the server, or why it is missing. */
export function ArchiveUsage(): ReactNode {
  const { t } = useTranslation()
  const { data: usage, error, refetch } = useStorageUsage()

  if (usage) {
    return (
      <StorageCard
        icon="archive-outline"
        sizeBytes={usage.usedBytes}
        caption={t('settings.messageCount', { count: usage.messageCount })}
      />
    )
  }
  if (!error) return <SkeletonRows rowCount={1} />
  return (
    <Banner
      isInline
      tone="warning"
      icon="cloud-off-outline"
      title={t('settings.storageErrorTitle')}
      text={getErrorText(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  )
}
