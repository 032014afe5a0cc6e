import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { api } from '@/sdk/api'
import { ApiError, UnreachableError } from '@/sdk/errors'
import type { UsageEventName } from '@/sdk/generated/client'
import { recordUsageEventsBodyEventsMax } from '@/sdk/generated/schemas'
import { usePreferencesStore } from '@/store/preferencesStore'

import { isSystemUiOpen } from '../lock/systemUi'

/** Held only in memory; events that cannot be sent are dropped. */
let eventNames: UsageEventName[] = []

export function trackEvent(name: UsageEventName): void {
  const hasCapacity = eventNames.length < recordUsageEventsBodyEventsMax
  if (hasCapacity && usePreferencesStore.getState().isDiagnosticsEnabled) eventNames.push(name)
}

async function sendEvents(): Promise<void> {
  const { appVersion, os } = getPlatform().device
  const events = eventNames.map((name) => ({ name, appVersion, platform: os }))
  eventNames = []
  if (events.length === 0 || !usePreferencesStore.getState().isDiagnosticsEnabled) return
  try {
    await api.recordUsageEvents({ events })
  } catch (error) {
    if (!(error instanceof UnreachableError || error instanceof ApiError)) throw error
  }
}

/** Sends when the app leaves the foreground, so that timing ties no event to a signed-in request. */
export function startUsageEvents(): Unsubscribe {
  eventNames = []
  return getPlatform().lifecycle.onChange((isInForeground) => {
    if (isInForeground || isSystemUiOpen()) return
    // Counted on leaving, so that a launch for the background task is not counted.
    trackEvent('app_opened')
    void sendEvents()
  })
}
