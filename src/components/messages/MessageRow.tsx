import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDateTime } from '@/i18n/formatDate'
import type { Message } from '@/sdk/generated/client'
import { isUnread } from '@/services/messages/unread'
import { findOrganization } from '@/services/organizations/connections'
import { useMailboxStore } from '@/store/mailboxStore'

import { Card } from '../Card'
import { Icon } from '../Icon'
import { StatusChip } from '../StatusChip'
import { listRowChips, type MessageListVariant } from './messageChips'
import { MessageSummary } from './MessageSummary'

type Props = {
  message: Message
  variant: MessageListVariant
  today: string
  /** Makes the row a checkbox, unless undefined. */
  isSelected?: boolean
  onPress: (messageId: string) => void
  onLongPress?: (messageId: string) => void
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center">
      <Icon
        name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
        tone={isSelected ? 'primary' : 'outline'}
        size={28}
      />
    </View>
  )
}

/** One message of a list, which a screen reader speaks as one sentence. */
export const MessageRow = memo(function MessageRow({
  message,
  variant,
  today,
  isSelected,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const { t } = useTranslation()
  const organization = useMailboxStore((state) =>
    findOrganization(state.connections, message.organizationId),
  )
  const folderName = useMailboxStore(
    (state) => state.folders.find((folder) => folder.id === message.folderId)?.name,
  )
  const chips = listRowChips(message, { variant, today, folderName })
  const attachmentCount = message.attachments.length
  const isCheckbox = isSelected !== undefined
  const labelParts = [
    isUnread(message) && t('inbox.unread'),
    t(`inbox.direction.${message.direction}`, { name: organization?.name }),
    message.subject,
    formatDateTime(message.sentAt),
    attachmentCount > 0 && t('inbox.attachmentCount', { count: attachmentCount }),
    ...chips.map((chip) => chip.label),
  ]

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      testID="message-row"
      isStriped={isUnread(message)}
      isSelected={isSelected}
      onPress={() => onPress(message.id)}
      onLongPress={onLongPress && (() => onLongPress(message.id))}
    >
      <MessageSummary
        organization={organization}
        subject={message.subject}
        attachmentCount={attachmentCount}
        timestamp={message.sentAt}
        isUnread={isUnread(message)}
        leading={isCheckbox ? <SelectionMark isSelected={isSelected} /> : null}
      >
        {chips.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {chips.map((chip) => (
              <StatusChip key={chip.icon} {...chip} />
            ))}
          </View>
        )}
      </MessageSummary>
    </Card>
  )
})
