import { i18n } from '@/i18n'
import type { Message, MessageWithReceipts } from '@/sdk/generated/client'
import { draftStore } from '@/store/draftStore'
import { outboxStore, type OutboxItem } from '@/store/outboxStore'
import { syncedMessageStore } from '@/store/syncedStores'

import { trackEvent } from '../diagnostics/usageEvents'
import { showToast } from '../toasts'
import { moveToDrafts, removeOutboxItem } from './outboxActions'

/** Covers the fields by which the server tells a repeated message from a conflicting one. */
function serializeContent(message: Message | OutboxItem): string {
  const files = message.attachments.map(({ fileName, sha256 }) => [fileName, sha256])
  return JSON.stringify([message.organizationId, message.subject, message.body, files])
}

function announceEarlierDelivery(): void {
  showToast({ type: 'info', text: i18n.t('outbox.earlierVersionNotice') })
}

/** Handles an edited item whose earlier version was delivered. */
export function keepEditAsDraft(itemId: string): void {
  const item = outboxStore.getRecord(itemId)
  if (!item) return
  moveToDrafts({ ...item, deliveryState: 'delivered' })
  announceEarlierDelivery()
}

function removeDeliveredItem(itemId: string): void {
  removeOutboxItem(itemId)
  trackEvent('message_sent')
}

/** Resolves every Outbox item and draft whose message id is among the synced messages. */
export function reconcileDeliveries(): void {
  for (const item of outboxStore.listRecords()) {
    const message = syncedMessageStore.getRecord(item.messageId)
    if (!message) continue
    if (serializeContent(message) === serializeContent(item)) removeDeliveredItem(item.id)
    else keepEditAsDraft(item.id)
  }
  for (const draft of draftStore.listRecords()) {
    if (draft.deliveryState === 'delivered' || !syncedMessageStore.getRecord(draft.messageId))
      continue
    draftStore.saveRecords([{ ...draft, deliveryState: 'delivered' }])
    announceEarlierDelivery()
  }
}

/** Replaces the item with the server's message. Saving it triggers `reconcileDeliveries`. */
export function completeDelivery(itemId: string, response: MessageWithReceipts): void {
  const { receipts, ...message } = response
  // Another device can delete the message between a lost response and the repeated request.
  if (message.deletedByMember) removeDeliveredItem(itemId)
  else syncedMessageStore.saveRecords([message])
}
