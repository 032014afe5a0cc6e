import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import {
  listOutboxItems,
  outboxStore,
  QUEUED_STATE,
  updateOutboxItem,
  type OutboxItem,
} from '@/store/outboxStore'
import { syncedMessageStore } from '@/store/syncedStores'

import { reportError } from '../diagnostics/reportError'
import { createSerialTask } from '../serialTask'
import { reconcileDeliveries } from './deliveries'
import { recoverUnsentMessages } from './recovery'
import { sendItem } from './sendItem'

let runOutbox: (() => Promise<void>) | null = null

/** Makes one attempt for each item that is due, and resolves when none is left. Never rejects. */
export async function flushOutbox(): Promise<void> {
  await runOutbox?.().catch(reportError)
}

function queueDueRetries(): void {
  for (const { id, nextRetryAt } of outboxStore.listRecords()) {
    if (nextRetryAt !== null && nextRetryAt <= Date.now()) updateOutboxItem(id, QUEUED_STATE)
  }
}

function findSendableItem(): OutboxItem | undefined {
  if (selectIsOffline(useConnectivityStore.getState())) return undefined
  return listOutboxItems().find(({ status }) => status === 'queued')
}

function findNextRetryTime(): number | null {
  const retryTimes = outboxStore.listRecords().flatMap(({ nextRetryAt }) => nextRetryAt ?? [])
  return retryTimes.length > 0 ? Math.min(...retryTimes) : null
}

/** Sends the Outbox, oldest item first and one at a time, whenever an item can have become due. */
export function startOutbox(): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let isStopped = false
  const requestFlush = (): void => void flushOutbox()

  async function sendDueItems(): Promise<void> {
    clearTimeout(retryTimer)
    while (!isStopped) {
      queueDueRetries()
      const item = findSendableItem()
      if (!item) return scheduleNextRetry()
      await sendItem(item)
    }
  }

  function scheduleNextRetry(): void {
    const retryTime = findNextRetryTime()
    if (retryTime !== null) retryTimer = setTimeout(requestFlush, retryTime - Date.now())
  }

  recoverUnsentMessages()
  runOutbox = createSerialTask(sendDueItems)
  const unsubscribeFunctions = [
    syncedMessageStore.useStore.subscribe(reconcileDeliveries),
    outboxStore.useStore.subscribe(requestFlush),
    useConnectivityStore.subscribe(requestFlush),
    // Timers pause while the app is suspended.
    getPlatform().lifecycle.onChange(requestFlush),
  ]
  requestFlush()

  return () => {
    isStopped = true
    runOutbox = null
    clearTimeout(retryTimer)
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
  }
}
