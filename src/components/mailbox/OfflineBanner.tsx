import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { formatShortDate, formatTime } from '@/i18n/formatDate'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { lastSyncTimeStore } from '@/store/syncedStores'

import { Banner } from '../Banner'

/** Says that the server cannot be reached, and how old the shown mailbox is. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation()
  const isOffline = useConnectivityStore(selectIsOffline)
  const lastSyncTime = lastSyncTimeStore.useStore((state) => state.value)
  if (!isOffline) return null

  function getText(): string {
    if (!lastSyncTime) return t('navigation.offline')
    const time = formatTime(lastSyncTime)
    const isToday = new Date(lastSyncTime).toDateString() === new Date().toDateString()
    if (isToday) return t('navigation.offlineSinceTime', { time })
    return t('navigation.offlineSinceDate', { date: formatShortDate(lastSyncTime), time })
  }

  return <Banner tone="warning" icon="cloud-off-outline" text={getText()} />
}
