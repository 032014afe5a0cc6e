import type { Unsubscribe } from '@/platform/system'

export function startAppLock(_options: { isInitiallyLocked: boolean }): Unsubscribe {
  return () => {}
}
