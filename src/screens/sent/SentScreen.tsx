import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native'
import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { TabScreen } from '@/components/mailbox/TabScreen'
import { FirstSyncState } from '@/components/messages/FirstSyncState'
import { MessageList } from '@/components/messages/MessageList'
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync'
import { useUnsentCount } from '@/hooks/useUnsentCount'
import type { TabParamList } from '@/navigation/routes'
import { selectSavedDrafts } from '@/services/drafts/drafts'
import { draftStore } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'

import { UnsentSections } from './UnsentSections'

/** The Outbox, the drafts and the delivered messages. */
export function SentScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { params } = useRoute<RouteProp<TabParamList, 'Sent'>>()
  const isAwaitingFirstSync = useIsAwaitingFirstSync()
  const messages = useMailboxStore((state) => state.messages)
  const sentMessages = useMemo(
    () => (isAwaitingFirstSync ? [] : messages.filter(({ direction }) => direction === 'outbound')),
    [isAwaitingFirstSync, messages],
  )
  const hasDrafts = draftStore.useStore((state) => selectSavedDrafts(state).length > 0)
  const hasUnsentMessages = useUnsentCount() > 0 || hasDrafts
  const isEmpty = !hasUnsentMessages && sentMessages.length === 0

  const writeAction = {
    icon: 'pencil-outline',
    label: t('common.write'),
    onPress: (): void => navigation.navigate('Compose'),
  } as const
  const emptyState = isEmpty ? (
    <EmptyState
      icon="send-outline"
      title={t('outbox.emptyTitle')}
      text={t('outbox.emptyText')}
      primaryAction={{ ...writeAction, label: t('inbox.writeLetter') }}
    />
  ) : undefined

  return (
    <TabScreen
      title={t('navigation.sent')}
      isScrollable={false}
      floatingAction={isEmpty || isAwaitingFirstSync ? undefined : writeAction}
    >
      <MessageList
        key={params?.queuedItemId}
        variant="sent"
        messages={sentMessages}
        header={hasUnsentMessages ? <UnsentSections /> : undefined}
        emptyState={isAwaitingFirstSync ? <FirstSyncState /> : emptyState}
      />
    </TabScreen>
  )
}
