import { create } from 'zustand'

import { selectNewestFirst, type Draft } from './draftStore'
import { createRecordStore } from './persistedStores'

export type SendFailure =
  /** `blocked` is a 4xx from a proxy. */
  | { reason: 'interrupted' | 'blocked' | 'connectionRevoked' | 'unexpected' }
  | { reason: 'refused'; serverMessage: string }
  | { reason: 'fileAltered'; fileName: string }

type SendState = {
  status: 'queued' | 'uploading' | 'failed'
  failure: SendFailure | null
  /** The failed attempts since the member last sent or retried the item. */
  failureCount: number
  /** Epoch milliseconds. A failed item without it waits for a manual retry. */
  nextRetryAt: number | null
}

export type OutboxItem = Draft & SendState & { organizationId: string; connectionId: string }

export const QUEUED_STATE = { status: 'queued', failure: null, nextRetryAt: null } as const

export const outboxStore = createRecordStore<OutboxItem>('unsent.outbox')

/** The progress of the one item that is uploading. */
export const useUploadProgressStore = create<{ percent: number }>(() => ({ percent: 0 }))

/** Oldest first. */
export function listOutboxItems(): OutboxItem[] {
  return selectNewestFirst(outboxStore.useStore.getState()).reverse()
}

/** Does nothing when the item has left the Outbox. */
export function updateOutboxItem(itemId: string, changes: Partial<OutboxItem>): void {
  const item = outboxStore.getRecord(itemId)
  if (item) outboxStore.saveRecords([{ ...item, ...changes }])
}

/** Whether the item has failed and no automatic retry is left. */
export function needsManualRetry({ status, nextRetryAt }: OutboxItem): boolean {
  return status === 'failed' && nextRetryAt === null
}
