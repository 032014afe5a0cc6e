import type { AllowedMimeType } from '@/config/attachmentPolicy'

import { createRecordStore } from './persistedStores'

export type DraftAttachment = {
  id: string
  fileName: string
  mimeType: AllowedMimeType
  sizeBytes: number
  sha256: string
  /** Known only for a scan. */
  pageCount?: number
}

export type Draft = {
  /** Identifies the draft and its Outbox item on this phone. */
  id: string
  /** The server's idempotency key. An edit keeps it, so that only one version can be delivered. */
  messageId: string
  /** Whether the server has a message with `messageId`; `unknown` after an unanswered request. */
  deliveryState: 'notDelivered' | 'unknown' | 'delivered'
  organizationId: string | null
  inReplyToId: string | null
  subject: string
  /** The prefilled subject, which alone does not make a draft worth keeping. */
  defaultSubject: string
  body: string
  attachments: DraftAttachment[]
  /** The finished uploads, oldest first. */
  uploads: { attachmentId: string; fileId: string }[]
  /** The time of the last edit; for an Outbox item, the time at which it was queued. */
  updatedAt: string
}

export const draftStore = createRecordStore<Draft>('unsent.draft')

/** Orders the records of the draft store or the Outbox store. */
export function selectNewestFirst<Item extends Draft>(state: {
  records: ReadonlyMap<string, Item>
}): Item[] {
  return [...state.records.values()]
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt))
    .reverse()
}
