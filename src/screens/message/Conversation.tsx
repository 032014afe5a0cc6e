import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/shallow'

import { CardList } from '@/components/CardList'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { formatRowDate } from '@/i18n/formatDate'
import type { Message } from '@/sdk/generated/client'
import { useMailboxStore } from '@/store/mailboxStore'
import { outboxStore } from '@/store/outboxStore'

/** Links to the message that this one answers and to its replies, including those in the Outbox. */
export function Conversation({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isReply = ({ inReplyToId }: Pick<Message, 'inReplyToId'>): boolean =>
    inReplyToId === message.id
  const original = useMailboxStore((state) =>
    message.inReplyToId ? state.messagesById.get(message.inReplyToId) : undefined,
  )
  const replies = useMailboxStore(useShallow((state) => state.messages.filter(isReply).reverse()))
  const unsentReplies = outboxStore.useStore(
    useShallow((state) => [...state.records.values()].filter(isReply)),
  )
  if (!original && replies.length + unsentReplies.length === 0) return null

  function renderLink({ id, subject, sentAt, direction }: Message, relation: string): ReactNode {
    return (
      <ListRow
        key={id}
        overline={`${relation} · ${formatRowDate(sentAt)}`}
        title={subject}
        titleLineCount={2}
        leading={<IconTile icon={direction === 'inbound' ? 'email-outline' : 'send-outline'} />}
        onPress={() => navigation.dispatch(StackActions.push('Message', { messageId: id }))}
      />
    )
  }

  return (
    <>
      <SectionHeader title={t('message.conversation')} />
      <CardList>
        {original && renderLink(original, t('message.inReplyTo'))}
        {replies.map((reply) => renderLink(reply, t(`message.replies.${reply.direction}`)))}
        {unsentReplies.map(({ id, subject }) => (
          <ListRow
            key={id}
            overline={`${t('message.replies.outbound')} · ${t('message.notSentYet')}`}
            title={subject}
            titleLineCount={2}
            leading={<IconTile icon="clock-outline" tone="warning" />}
            onPress={() => navigation.navigate('OutboxItem', { itemId: id })}
          />
        ))}
      </CardList>
    </>
  )
}
