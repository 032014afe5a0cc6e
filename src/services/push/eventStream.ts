import type { EventSourceMessage } from 'eventsource-parser'
import { z } from 'zod'

import { getReconnectDelayMs } from '@/config/networkPolicy'
import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { readPushStream } from '@/sdk/pushStream'
import { parseJson } from '@/sdk/responses'
import { useConnectivityStore } from '@/store/connectivityStore'

import { reportError } from '../diagnostics/reportError'
import { requestSync } from '../sync/syncScheduler'
import { announcePushedMessage } from './messageNotifications'

/** A stream that ends sooner counts as a failure, and lengthens the reconnect delay. */
const MIN_STABLE_DURATION_MS = 60_000

const PushPayloadSchema = z.object({ messageId: z.string(), organizationName: z.string() })

function handleEvent({ event, data }: EventSourceMessage): void {
  if (event === 'sync') void requestSync()
  if (event !== 'message') return
  const payload = PushPayloadSchema.safeParse(parseJson(data)).data
  if (payload) announcePushedMessage(payload)
}

/** Reconnects with backoff until the returned function is called. */
function openStream(): Unsubscribe {
  const controller = new AbortController()
  const { signal } = controller
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0

  async function connectStream(): Promise<void> {
    const startTimeMs = Date.now()
    try {
      // The server replays no event, so a sync fetches what changed while disconnected.
      await readPushStream({ signal, onOpen: () => void requestSync(), onEvent: handleEvent })
    } catch (error) {
      if (signal.aborted) return
      reportError(error)
      // Either shows the offline banner, or fetches messages on a network that blocks streams.
      if (useConnectivityStore.getState().isServerReachable) void requestSync()
    }
    if (signal.aborted) return

    if (Date.now() - startTimeMs >= MIN_STABLE_DURATION_MS) failureCount = 0
    // Jitter spreads the reconnects of all phones after a server restart.
    const delayMs = getReconnectDelayMs(failureCount) * (1 - Math.random() / 2)
    failureCount += 1
    reconnectTimer = setTimeout(() => void connectStream(), delayMs)
  }

  void connectStream()
  return () => {
    controller.abort()
    clearTimeout(reconnectTimer)
  }
}

/** Keeps the server's event stream open while the app is in the foreground and has a network. */
export function startEventStream(): Unsubscribe {
  const { lifecycle } = getPlatform()
  let closeStream: Unsubscribe | null = null

  function updateStream(): void {
    if (lifecycle.isInForeground() && useConnectivityStore.getState().isConnected) {
      closeStream ??= openStream()
    } else {
      closeStream?.()
      closeStream = null
    }
  }

  updateStream()
  const unsubscribeLifecycle = lifecycle.onChange(updateStream)
  const unsubscribeConnectivity = useConnectivityStore.subscribe(updateStream)
  return () => {
    unsubscribeLifecycle()
    unsubscribeConnectivity()
    closeStream?.()
  }
}
