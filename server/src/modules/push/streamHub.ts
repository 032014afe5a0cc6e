import { startListener } from '../../db/listener.ts'
import type { Dependencies } from '../../dependencies.ts'
import { STREAM_CHANNEL, type StreamEvent } from './streamEvents.ts'

export type StreamSubscriber = {
  onEvent: (event: StreamEvent) => void
  /** The server is shutting down. */
  onClose: () => void
}

/** Routes the events of all instances to the streams that this instance holds. */
export type StreamHub = {
  /** Returns the function that unsubscribes. */
  subscribe: (profileId: string, subscriber: StreamSubscriber) => () => void
  close: () => Promise<void>
}

export async function startStreamHub({ settings, logger }: Dependencies): Promise<StreamHub> {
  const subscribersByProfileId = new Map<string, Set<StreamSubscriber>>()
  let isClosed = false

  function dispatchEvent(event: StreamEvent): void {
    subscribersByProfileId.get(event.profileId)?.forEach((subscriber) => subscriber.onEvent(event))
  }

  const listener = await startListener({
    databaseUrl: settings.databaseUrl,
    channel: STREAM_CHANNEL,
    logger,
    onNotification: (payload) => dispatchEvent(JSON.parse(payload) as StreamEvent),
    onReconnect: () => {
      for (const profileId of subscribersByProfileId.keys()) {
        dispatchEvent({ type: 'sessionsRevoked', profileId })
        dispatchEvent({ type: 'sync', profileId })
      }
    },
  })

  return {
    subscribe: (profileId, subscriber) => {
      const subscribers = subscribersByProfileId.get(profileId) ?? new Set()
      subscribersByProfileId.set(profileId, subscribers.add(subscriber))
      if (isClosed) subscriber.onClose()
      return () => {
        const wasLast = subscribers.delete(subscriber) && subscribers.size === 0
        if (wasLast) subscribersByProfileId.delete(profileId)
      }
    },
    close: async () => {
      isClosed = true
      for (const subscribers of subscribersByProfileId.values()) {
        subscribers.forEach((subscriber) => subscriber.onClose())
      }
      await listener.close()
    },
  }
}
