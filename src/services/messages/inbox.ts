import type { Message } from '@/sdk/generated/client'

import { needsReply } from './actions'
import { isUnread } from './unread'

export const INBOX_FILTERS = ['all', 'unread', 'needsReply'] as const

export type InboxFilter = (typeof INBOX_FILTERS)[number]
export type InboxMessages = Record<InboxFilter, Message[]>

/** Returns the inbound messages of each filter. A null `organizationId` matches every sender. */
export function filterInbox(messages: Message[], organizationId: string | null): InboxMessages {
  const all = messages.filter(
    (message) =>
      message.direction === 'inbound' &&
      (organizationId === null || message.organizationId === organizationId),
  )
  return { all, unread: all.filter(isUnread), needsReply: all.filter(needsReply) }
}
