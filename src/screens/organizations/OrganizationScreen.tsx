import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/shallow'

import { Button, type ButtonProps } from '@/components/Button'
import { OfflineBanner } from '@/components/mailbox/OfflineBanner'
import { MessageList } from '@/components/messages/MessageList'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { findCurrentConnection } from '@/services/organizations/connections'
import { useMailboxStore } from '@/store/mailboxStore'

import { ConnectionDetails } from './ConnectionDetails'

/** One organization: its status, and the messages of all its connections. */
export function OrganizationScreen({ navigation, route }: ScreenProps<'Organization'>): ReactNode {
  const { t } = useTranslation()
  const { organizationId } = route.params
  const connection = useMailboxStore((state) =>
    findCurrentConnection(state.connections, organizationId),
  )
  const messages = useMailboxStore(
    useShallow((state) =>
      state.messages.filter((message) => message.organizationId === organizationId),
    ),
  )
  // Connections are never deleted; the store is empty only while the session ends.
  if (!connection) return null

  const isActive = connection.status === 'active'
  const mainAction: ButtonProps = isActive
    ? {
        icon: 'pencil-outline',
        label: t('common.write'),
        onPress: () => navigation.navigate('Compose', { connectionId: connection.id }),
      }
    : {
        icon: 'link-variant',
        label: t('organizations.linkAgain'),
        onPress: () => navigation.navigate('LinkOrganization'),
      }

  return (
    <Screen
      title={t('organizations.detailTitle')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={<Button {...mainAction} />}
      isScrollable={false}
    >
      <MessageList
        messages={messages}
        variant="archive"
        header={<ConnectionDetails connection={connection} />}
        emptyState={
          <Text tone="muted" className="px-6 py-6 text-center">
            {isActive ? t('organizations.noMessagesActive') : t('organizations.noMessagesRevoked')}
          </Text>
        }
      />
    </Screen>
  )
}
