import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { CardList } from '@/components/CardList'
import { MissingMessageScreen } from '@/components/documents/MissingMessageScreen'
import { OfflineBanner } from '@/components/mailbox/OfflineBanner'
import { FolderPickerSheet } from '@/components/messages/FolderPickerSheet'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import type { ScreenProps } from '@/navigation/routes'
import type { Message } from '@/sdk/generated/client'
import { deleteMessages } from '@/services/messages/actions'
import { findActiveConnection } from '@/services/organizations/connections'
import { useMailboxStore } from '@/store/mailboxStore'

import { ActionsSheet } from './ActionsSheet'
import { AttachmentRow } from './AttachmentRow'
import { Conversation } from './Conversation'
import { MessageCard } from './MessageCard'
import { MessageFooter } from './MessageFooter'
import { ProofRow } from './ProofRow'
import { ShareSheet } from './ShareSheet'
import { useReadReceipt } from './useReadReceipt'

/** A received or sent message with its attachments, proof and actions. */
export function MessageScreen({ navigation, route }: ScreenProps<'Message'>): ReactNode {
  const { t } = useTranslation()
  const { messageId } = route.params
  const [openSheet, setOpenSheet] = useState<'actions' | 'folders' | 'share' | null>(null)
  // Keeps a message that was deleted here on screen during the closing transition.
  const [deletedMessage, setDeletedMessage] = useState<Message>()
  const message = useMailboxStore((state) => state.messagesById.get(messageId)) ?? deletedMessage
  const connections = useMailboxStore((state) => state.connections)
  useReadReceipt(messageId)
  if (!message) return <MissingMessageScreen title={t('message.title')} />

  const connection = findActiveConnection(connections, message.organizationId)
  const closeSheet = (): void => setOpenSheet(null)

  function deleteAndClose(): void {
    closeSheet()
    setDeletedMessage(message)
    deleteMessages([messageId])
    navigation.goBack()
  }

  return (
    <Screen
      title={t('message.title')}
      onBack={() => navigation.goBack()}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common.moreActions'),
          onPress: () => setOpenSheet('actions'),
        },
      ]}
      banner={<OfflineBanner />}
      footer={
        <MessageFooter
          message={message}
          connection={connection}
          onMove={() => setOpenSheet('folders')}
          onShare={() => setOpenSheet('share')}
        />
      }
    >
      {!connection && (
        <Banner isInline tone="neutral" icon="link-variant-off" text={t('message.unlinked')} />
      )}
      <MessageCard message={message} />
      {message.attachments.length > 0 && (
        <>
          <SectionHeader
            title={t('inbox.attachmentCount', { count: message.attachments.length })}
          />
          <CardList>
            {message.attachments.map((attachment) => (
              <AttachmentRow key={attachment.id} messageId={messageId} attachment={attachment} />
            ))}
          </CardList>
        </>
      )}
      <ProofRow message={message} />
      <Conversation message={message} />

      {openSheet === 'actions' && (
        <ActionsSheet message={message} onDelete={deleteAndClose} onDismiss={closeSheet} />
      )}
      {openSheet === 'share' && <ShareSheet message={message} onDismiss={closeSheet} />}
      <FolderPickerSheet
        isVisible={openSheet === 'folders'}
        messageIds={[messageId]}
        onDismiss={closeSheet}
      />
    </Screen>
  )
}
