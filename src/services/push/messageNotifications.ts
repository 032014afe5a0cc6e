import { i18n } from '@/i18n'
import type { PushPayload } from '@/platform/push'
import type { Unsubscribe } from '@/platform/system'
import { useMailboxStore, type MailboxState } from '@/store/mailboxStore'
import { announcedMessageStore } from '@/store/notificationStores'
import { lastSyncTimeStore } from '@/store/syncedStores'

import { isUnread } from '../messages/unread'
import { findOrganization } from '../organizations/connections'
import { dismissNotification, showNotification } from './localNotifications'

function showMessageNotification(payload: PushPayload): void {
  showNotification({
    id: payload.messageId,
    title: payload.organizationName,
    body: i18n.t('notifications.newMessage'),
    target: { kind: 'message', payload },
  })
}

/** Notifies of a message from the event stream, unless a sync has fetched it first. */
export function announcePushedMessage(payload: PushPayload): void {
  const id = payload.messageId
  if (announcedMessageStore.getRecord(id) || useMailboxStore.getState().messagesById.has(id)) return
  announcedMessageStore.saveRecords([{ id }])
  showMessageNotification(payload)
}

function announceSyncedMessages({ messages, connections }: MailboxState): void {
  const newMessages = messages.filter(
    (message) => isUnread(message) && !announcedMessageStore.getRecord(message.id),
  )
  announcedMessageStore.saveRecords(newMessages.map(({ id }) => ({ id })))
  const isFirstSync = lastSyncTimeStore.getValue() === null
  if (isFirstSync) return

  // Oldest first, which leaves the newest notification on top.
  for (const { id, organizationId } of newMessages.reverse()) {
    const organization = findOrganization(connections, organizationId)
    const organizationName = organization?.name ?? i18n.t('common.appName')
    showMessageNotification({ messageId: id, organizationName })
  }
}

/** A deleted message stays recorded as announced, because Undo can restore it. */
function dismissReadAndDeletedMessages(mailbox: MailboxState, previous: MailboxState): void {
  const announcedIds = announcedMessageStore.listRecords().map(({ id }) => id)
  const readIds = announcedIds.filter((id) => mailbox.messagesById.get(id)?.readAt)
  const deletedIds = announcedIds.filter(
    (id) => previous.messagesById.has(id) && !mailbox.messagesById.has(id),
  )
  announcedMessageStore.removeRecords(readIds)
  for (const id of [...readIds, ...deletedIds]) dismissNotification(id)
}

/** Raises one notification for each new message, until it is read or deleted on any device. */
export function startMessageNotifications(): Unsubscribe {
  // The process can end between storing a message and announcing it.
  announceSyncedMessages(useMailboxStore.getState())
  return useMailboxStore.subscribe((mailbox, previous) => {
    announceSyncedMessages(mailbox)
    dismissReadAndDeletedMessages(mailbox, previous)
  })
}
