// A record that moves between the drafts and the Outbox is saved before its source is removed. A
// crash in between leaves both, and `recoverUnsentMessages` then keeps the Outbox item.
import { getPlatform } from '@/platform'
import { draftStore, type Draft } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'
import { outboxStore, QUEUED_STATE, updateOutboxItem, type OutboxItem } from '@/store/outboxStore'

import { removeDraftFiles } from '../drafts/attachmentFiles'
import { parseDraft } from '../drafts/validation'

/** `missing` is the result of a double tap; `alreadyDelivered` needs the member's confirmation. */
type QueueResult = 'queued' | 'invalid' | 'alreadyDelivered' | 'missing'

function moveToOutbox(draft: Draft): QueueResult {
  const { data } = parseDraft(draft, useMailboxStore.getState().connections)
  if (!data) return 'invalid'

  const { connection, ...content } = data
  const attachmentIds = content.attachments.map(({ id }) => id)
  outboxStore.saveRecords([
    {
      ...draft,
      ...content,
      ...QUEUED_STATE,
      failureCount: 0,
      connectionId: connection.id,
      organizationId: connection.organizationId,
      uploads: draft.uploads.filter(({ attachmentId }) => attachmentIds.includes(attachmentId)),
      updatedAt: new Date().toISOString(),
    },
  ])
  draftStore.removeRecords([draft.id])
  return 'queued'
}

/** `allowsSecondMessage` sends the edit of a delivered message as a message of its own. */
export function queueDraft(draftId: string, { allowsSecondMessage = false } = {}): QueueResult {
  const draft = draftStore.getRecord(draftId)
  if (!draft) return 'missing'
  if (draft.deliveryState !== 'delivered') return moveToOutbox(draft)
  if (!allowsSecondMessage) return 'alreadyDelivered'

  const messageId = getPlatform().crypto.createUuid()
  return moveToOutbox({ ...draft, messageId, deliveryState: 'notDelivered' })
}

export function moveToDrafts(item: OutboxItem): void {
  const { status, failure, failureCount, nextRetryAt, connectionId, ...draft } = item
  draftStore.saveRecords([draft])
  outboxStore.removeRecords([item.id])
}

/** Turns the item back into a draft with the same ids. Returns false when it has left the Outbox. */
export function editOutboxItem(itemId: string): boolean {
  const item = outboxStore.getRecord(itemId)
  if (item) moveToDrafts(item)
  return item !== undefined
}

/** Queues a failed item, with all of its automatic retries. */
export function retryOutboxItem(itemId: string): void {
  if (outboxStore.getRecord(itemId)?.status === 'failed')
    updateOutboxItem(itemId, { ...QUEUED_STATE, failureCount: 0 })
}

/** Removes the item and its files, which also cancels its upload. */
export function removeOutboxItem(itemId: string): void {
  const item = outboxStore.getRecord(itemId)
  if (!item) return
  outboxStore.removeRecords([itemId])
  removeDraftFiles(item.attachments)
}
