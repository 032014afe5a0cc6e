import { useTranslation } from 'react-i18next'

import { getFailureText } from '@/services/outbox/sendFailure'
import { findActiveConnection } from '@/services/organizations/connections'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { useMailboxStore } from '@/store/mailboxStore'
import type { OutboxItem } from '@/store/outboxStore'

/** Says why the item is not on its way, or returns null when it is uploading or next in line. */
export function useStatusExplanation(item: OutboxItem): string | null {
  const { t } = useTranslation()
  const isOffline = useConnectivityStore(selectIsOffline)
  const activeConnection = useMailboxStore((state) =>
    findActiveConnection(state.connections, item.organizationId),
  )
  const { status, failure, nextRetryAt } = item
  if (!failure) return status === 'queued' && isOffline ? t('outbox.waitingForNetwork') : null

  const isRelinked = activeConnection && activeConnection.id !== item.connectionId
  if (failure.reason === 'connectionRevoked' && isRelinked) return t('outbox.relinked')
  const reason = getFailureText(failure)
  return nextRetryAt === null ? reason : t('outbox.retryScheduled', { reason })
}
