import type { Unsubscribe } from '@/platform/system'

export function startDownloadCleanup(): Unsubscribe {
  return () => {}
}
