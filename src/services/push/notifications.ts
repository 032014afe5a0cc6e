import type { Unsubscribe } from '@/platform/system'

export function startNotifications(): Unsubscribe {
  return () => {}
}
