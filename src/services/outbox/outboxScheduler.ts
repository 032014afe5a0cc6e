import type { Unsubscribe } from '@/platform/system'

export function startOutbox(): Unsubscribe {
  return () => {}
}
