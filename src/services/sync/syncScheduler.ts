import { getReconnectDelayMs } from '@/config/networkPolicy'
import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { useConnectivityStore } from '@/store/connectivityStore'

import { reportError } from '../diagnostics/reportError'
import { flushMutations } from '../mutations/flushMutations'
import { createSerialTask } from '../serialTask'
import { pullChanges } from './pullChanges'

let runSync: (() => Promise<void>) | null = null

/** Resolves after a sync that started no earlier than this call. A failure shows as offline. */
export async function requestSync(): Promise<void> {
  await runSync?.()
}

/** Syncs now, on foreground, on reconnect, and with backoff after a failure. */
export function startSync(): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isStopped = false

  async function syncMailbox(): Promise<void> {
    if (isStopped) return
    clearTimeout(retryTimer)
    try {
      // Pulling only after flushing means that no response predates an accepted mutation.
      await flushMutations()
      await pullChanges()
      failureCount = 0
      useConnectivityStore.setState({ isConnected: true, isServerReachable: true })
    } catch (error) {
      if (isStopped) return
      reportError(error)
      useConnectivityStore.setState({ isServerReachable: false })
      retryTimer = setTimeout(() => void requestSync(), getReconnectDelayMs(failureCount))
      failureCount += 1
    }
  }

  runSync = createSerialTask(syncMailbox)
  useConnectivityStore.setState(useConnectivityStore.getInitialState())
  void requestSync()

  const { lifecycle, network } = getPlatform()
  const unsubscribeLifecycle = lifecycle.onChange((isInForeground) => {
    if (isInForeground) void requestSync()
  })
  const unsubscribeNetwork = network.onChange((isConnected) => {
    useConnectivityStore.setState({ isConnected })
    void requestSync()
  })

  return () => {
    isStopped = true
    runSync = null
    clearTimeout(retryTimer)
    unsubscribeLifecycle()
    unsubscribeNetwork()
  }
}
