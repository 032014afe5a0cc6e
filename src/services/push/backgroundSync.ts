import type { Platform } from '@/platform'

import { startApp } from '../startup'
import { requestSync } from '../sync/syncScheduler'

export async function runBackgroundSync(platform: Platform): Promise<void> {
  await startApp(platform)
  await requestSync()
}
