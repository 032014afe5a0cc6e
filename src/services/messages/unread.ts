import type { Message } from '@/sdk/generated/client'
import type { MailboxState } from '@/store/mailboxStore'

export function isUnread(message: Message): boolean {
  return message.direction === 'inbound' && message.readAt === null
}

export function selectUnreadCount(state: MailboxState): number {
  return state.messages.filter(isUnread).length
}
