import { useSyncExternalStore } from 'react'

import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { toCalendarDate } from '@/services/messages/calendar'

const POLL_INTERVAL_MS = 60_000

function subscribeToClock(onChange: () => void): Unsubscribe {
  const timer = setInterval(onChange, POLL_INTERVAL_MS)
  const unsubscribeLifecycle = getPlatform().lifecycle.onChange(onChange)
  return () => {
    clearInterval(timer)
    unsubscribeLifecycle()
  }
}

/** Returns the phone's date as `YYYY-MM-DD`; renders again after midnight or a return days later. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()))
}
