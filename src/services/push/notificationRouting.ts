import type { Unsubscribe } from '@/platform/system'

export function startNotificationRouting(): Unsubscribe {
  return () => {}
}
