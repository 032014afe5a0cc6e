import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { draftStore } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'

type Props = { itemId: string; messageId: string | undefined }

/** Says what became of an item that has left the Outbox, and leads there. */
export function OutboxItemOutcome({ itemId, messageId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isDelivered = useMailboxStore(
    (state) => messageId !== undefined && state.messagesById.has(messageId),
  )
  const isUnsentEdit = draftStore.useStore(
    (state) => state.records.get(itemId)?.deliveryState === 'delivered',
  )

  if (isUnsentEdit) {
    return (
      <EmptyState
        tone="warning"
        icon="email-check-outline"
        title={t('compose.earlierVersionTitle')}
        text={t('outbox.editKept')}
        primaryAction={{
          label: t('compose.resume'),
          onPress: () => navigation.dispatch(StackActions.replace('Compose', { draftId: itemId })),
        }}
      />
    )
  }
  if (!isDelivered) {
    return (
      <EmptyState
        icon="send-outline"
        title={t('outbox.missingTitle')}
        primaryAction={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    )
  }
  return (
    <EmptyState
      tone="success"
      icon="check"
      title={t('outbox.deliveredTitle')}
      text={t('outbox.deliveredText')}
      primaryAction={{
        label: t('outbox.showMessage'),
        onPress: () => navigation.dispatch(StackActions.replace('Message', { messageId })),
      }}
    />
  )
}
