import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { CardList } from '@/components/CardList'
import { Divider } from '@/components/Divider'
import { DraftAttachmentRow } from '@/components/drafts/DraftAttachmentRow'
import { ListRowContent } from '@/components/ListRowContent'
import { OrganizationAvatar } from '@/components/mailbox/OrganizationAvatar'
import { SectionHeader } from '@/components/SectionHeader'
import { Text } from '@/components/Text'
import { useRecipient } from '@/hooks/useRecipient'
import { formatDateTime } from '@/i18n/formatDate'
import type { OutboxItem } from '@/store/outboxStore'

import { OutboxStatus } from './OutboxStatus'
import { useStatusExplanation } from './useStatusExplanation'

/** An Outbox item's recipient, status, text and files. */
export function OutboxItemDetails({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation()
  const recipient = useRecipient(item)
  const explanation = useStatusExplanation(item)

  return (
    <>
      <Card variant="panel" className="gap-2.5">
        {recipient && (
          <View className="flex-row items-center gap-3">
            <ListRowContent
              leading={<OrganizationAvatar organization={recipient} />}
              title={t('inbox.direction.outbound', { name: recipient.name })}
              subtitle={formatDateTime(item.updatedAt)}
            />
          </View>
        )}
        <Text role="heading" variant="title" selectable>
          {item.subject}
        </Text>
        <OutboxStatus status={item.status} explanation={explanation} />
        {item.body ? (
          <>
            <Divider className="my-1" />
            <Text variant="large" selectable>
              {item.body}
            </Text>
          </>
        ) : null}
      </Card>
      <SectionHeader title={t('inbox.attachmentCount', { count: item.attachments.length })} />
      <CardList>
        {item.attachments.map((attachment) => (
          <DraftAttachmentRow key={attachment.id} draftId={item.id} attachment={attachment} />
        ))}
      </CardList>
    </>
  )
}
