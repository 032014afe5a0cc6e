import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { formatRowDate } from '@/i18n/formatDate'
import type { Organization } from '@/sdk/generated/client'

import { Icon } from '../Icon'
import { IconTile } from '../IconTile'
import { OrganizationAvatar } from '../mailbox/OrganizationAvatar'
import { Text } from '../Text'

type Props = PropsWithChildren<{
  organization: Organization | undefined
  subject: string
  attachmentCount: number
  timestamp: string
  isUnread?: boolean
  /** Replaces the avatar. */
  leading?: ReactNode
}>

/** The content of a message's card. `children`, such as chips, follow under the subject. */
export function MessageSummary({
  organization,
  subject,
  attachmentCount,
  timestamp,
  isUnread = false,
  leading,
  children,
}: Props): ReactNode {
  const date = formatRowDate(timestamp)
  const avatar = organization ? (
    <OrganizationAvatar organization={organization} />
  ) : (
    <IconTile icon="email-outline" tone="neutral" />
  )

  return (
    <View className="flex-row gap-3">
      {leading ?? avatar}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text
            variant="caption"
            weight={isUnread ? 'semibold' : 'regular'}
            tone={isUnread ? 'primary' : 'muted'}
            numberOfLines={1}
            className="grow basis-24"
          >
            {organization?.name}
          </Text>
          <View className="max-w-full flex-row items-center">
            {attachmentCount > 0 && <Icon name="paperclip" size={13} tone="muted" />}
            <Text variant="caption" tone="muted">
              {attachmentCount > 0 ? `${attachmentCount} · ${date}` : date}
            </Text>
            {isUnread && (
              <View testID="unread-dot" className="ml-2 h-[9px] w-[9px] rounded-full bg-primary" />
            )}
          </View>
        </View>
        <Text variant="subject" weight={isUnread ? 'bold' : 'medium'} numberOfLines={3}>
          {subject}
        </Text>
        {children ? <View className="mt-1.5 gap-2">{children}</View> : null}
      </View>
    </View>
  )
}
