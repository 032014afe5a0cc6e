import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconAction } from '@/components/IconButton'
import { TabScreen } from '@/components/mailbox/TabScreen'
import { FirstSyncState } from '@/components/messages/FirstSyncState'
import { MessageList } from '@/components/messages/MessageList'
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync'
import { listActiveConnections } from '@/services/organizations/connections'
import { useMailboxStore } from '@/store/mailboxStore'

import { EmptyInbox } from './EmptyInbox'
import { InboxList } from './InboxList'

/** The received letters, newest first. */
export function InboxScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isAwaitingFirstSync = useIsAwaitingFirstSync()
  const connections = listActiveConnections(useMailboxStore((state) => state.connections))
  const hasMessages = useMailboxStore((state) =>
    state.messages.some(({ direction }) => direction === 'inbound'),
  )

  if (isAwaitingFirstSync) {
    return (
      <TabScreen title={t('navigation.inbox')}>
        <FirstSyncState />
      </TabScreen>
    )
  }

  const composeAction: IconAction = {
    icon: 'pencil-outline',
    label: t('common.write'),
    onPress: () => navigation.navigate('Compose'),
  }

  return (
    <TabScreen
      title={t('navigation.inbox')}
      isScrollable={false}
      floatingAction={hasMessages ? composeAction : undefined}
    >
      {hasMessages ? (
        <InboxList />
      ) : (
        <MessageList
          variant="inbox"
          messages={[]}
          emptyState={<EmptyInbox connections={connections} />}
        />
      )}
    </TabScreen>
  )
}
