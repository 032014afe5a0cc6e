import { hasErrorCode, UnreachableError } from '@/sdk/errors'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { outboxStore, QUEUED_STATE, updateOutboxItem, type OutboxItem } from '@/store/outboxStore'

import { requestSync } from '../sync/syncScheduler'
import { completeDelivery, keepEditAsDraft } from './deliveries'
import { recordFailure } from './sendFailure'
import { transmitItem } from './transmitItem'
import { publishProgress } from './uploads'

/** The system reports a lost network late and a captive portal never, so a sync probes for both. */
async function isNetworkMissing(error: unknown): Promise<boolean> {
  if (!(error instanceof UnreachableError)) return false
  if (!useConnectivityStore.getState().isConnected) return true
  if (error.reason === 'timeout' || error.reason === 'serverError') return false
  await requestSync()
  return selectIsOffline(useConnectivityStore.getState())
}

async function handleError(item: OutboxItem, error: unknown, signal: AbortSignal): Promise<void> {
  const isOffline = await isNetworkMissing(error)
  if (signal.aborted) return
  if (isOffline) return updateOutboxItem(item.id, QUEUED_STATE)
  if (!hasErrorCode(error, 'message_id_conflict')) return recordFailure(item, error)

  keepEditAsDraft(item.id)
  // Fetches the earlier version, to which the draft links.
  void requestSync()
}

/** Makes one attempt to deliver a queued item, and records the outcome. */
export async function sendItem(item: OutboxItem): Promise<void> {
  // The item leaves the store when it is edited, discarded or synced, and when the session ends.
  const controller = new AbortController()
  const unsubscribe = outboxStore.useStore.subscribe(({ records }) => {
    if (!records.has(item.id)) controller.abort()
  })

  try {
    publishProgress(item)
    updateOutboxItem(item.id, { status: 'uploading' })
    const response = await transmitItem(item, controller.signal)
    if (!controller.signal.aborted) completeDelivery(item.id, response)
    // A reply also changes the message that it answers.
    void requestSync()
  } catch (error) {
    await handleError(item, error, controller.signal)
  } finally {
    unsubscribe()
  }
}
