import type { Platform } from '@/platform'

import { flushOutbox } from '../outbox/outboxScheduler'
import { startApp } from '../startup'
import { requestSync } from '../sync/syncScheduler'
import { flushNotifications } from './localNotifications'

/** Syncs, sends the Outbox and notifies. The system can suspend the process once it resolves. */
export async function runBackgroundSync(platform: Platform): Promise<void> {
  await startApp(platform)
  await requestSync()
  await flushOutbox()
  await flushNotifications()
}
