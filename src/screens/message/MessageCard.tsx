import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Divider } from '@/components/Divider'
import { ListRowContent } from '@/components/ListRowContent'
import { OrganizationAvatar } from '@/components/mailbox/OrganizationAvatar'
import { ReplyDueChip } from '@/components/messages/ReplyDueChip'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { formatDateTime } from '@/i18n/formatDate'
import type { Message } from '@/sdk/generated/client'
import { needsReply, setReplyDismissed } from '@/services/messages/actions'
import { findOrganization } from '@/services/organizations/connections'
import { useMailboxStore } from '@/store/mailboxStore'

/** A message's organization, time, subject, status and text. */
export function MessageCard({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation()
  const organization = useMailboxStore((state) =>
    findOrganization(state.connections, message.organizationId),
  )
  const folder = useMailboxStore((state) => state.folders.find(({ id }) => id === message.folderId))
  const hasStatus = Boolean(message.replyDueOn ?? message.repliedAt ?? folder)
  const isOutbound = message.direction === 'outbound'

  return (
    <Card variant="panel" className="gap-2.5">
      {organization && (
        <View accessible className="flex-row items-center gap-3">
          <ListRowContent
            leading={<OrganizationAvatar organization={organization} />}
            title={
              isOutbound
                ? t('inbox.direction.outbound', { name: organization.name })
                : organization.name
            }
            subtitle={formatDateTime(message.sentAt)}
          />
        </View>
      )}
      <Text role="heading" variant="title" selectable>
        {message.subject}
      </Text>
      {hasStatus && (
        <View className="flex-row flex-wrap gap-1.5">
          <ReplyDueChip message={message} isDetailed />
          {message.replyDismissed && !message.repliedAt && (
            <StatusChip icon="check" label={t('message.markedDone')} />
          )}
          {folder && <StatusChip tone="primary" icon="folder-outline" label={folder.name} />}
        </View>
      )}
      {needsReply(message) && (
        <View className="-mx-4 -my-2.5 flex-row">
          <Button
            variant="text"
            size="compact"
            icon="check"
            label={t('message.markDone')}
            onPress={() => setReplyDismissed(message.id, true)}
          />
        </View>
      )}
      {message.body ? (
        <>
          <Divider className="my-1" />
          <Text variant="large" selectable>
            {message.body}
          </Text>
        </>
      ) : null}
    </Card>
  )
}
