import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { useMailboxStore } from '@/store/mailboxStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

import { reportError } from '../diagnostics/reportError'
import { runWithSystemUi } from '../lock/systemUi'
import { updateProfile } from '../settings/profile'
import { requestSync } from '../sync/syncScheduler'
import { startBadgeUpdates } from './badge'
import { startEventStream } from './eventStream'
import { dismissAllNotifications, flushNotifications, setBadgeCount } from './localNotifications'
import { startMessageNotifications } from './messageNotifications'
import { startOutboxNotifications } from './outboxNotifications'
import { startPushTokenRegistration } from './pushToken'

async function requestPermission(): Promise<boolean> {
  return (await runWithSystemUi(getPlatform().pushService.register)) !== null
}

/**
 * Asks for the permission and resolves to whether it is granted. A refusal leaves `pushEnabled`
 * unchanged, because the member's other devices share it.
 */
export async function enableNotifications(): Promise<boolean> {
  const storage = getProfileStorage()
  const isGranted = await requestPermission()
  assertStorageIsOpen(storage)
  if (isGranted) updateProfile({ pushEnabled: true })
  return isGranted
}

/** For a denied permission: notifications start as soon as the member grants it there. */
export async function enableNotificationsInSystemSettings(): Promise<void> {
  updateProfile({ pushEnabled: true })
  await getPlatform().links.openSystemSettings()
}

export function disableNotifications(): void {
  updateProfile({ pushEnabled: false })
  dismissAllNotifications()
}

/** Starts the session's event stream, notifications, icon badge and background sync. */
export function startNotifications({ isNewSession }: { isNewSession: boolean }): Unsubscribe {
  const { pushService, backgroundScheduler } = getPlatform()
  // Also without notifications, since the task sends the Outbox.
  backgroundScheduler.scheduleSync().catch(reportError)
  // A member who signs in on a new phone sees no onboarding, which would ask.
  if (isNewSession && useMailboxStore.getState().profile?.pushEnabled)
    requestPermission().then(requestSync).catch(reportError)

  const stopFunctions = [
    startMessageNotifications(),
    startOutboxNotifications(),
    startBadgeUpdates(),
    startPushTokenRegistration(),
    startEventStream(),
    pushService.onMessage(({ messageId }) => {
      if (!useMailboxStore.getState().messagesById.has(messageId)) void requestSync()
    }),
  ]
  return () => stopFunctions.forEach((stop) => stop())
}

/** Removes what an ended session has left with the system. It never rejects. */
export async function clearNotifications(): Promise<void> {
  dismissAllNotifications()
  setBadgeCount(0)
  await getPlatform().backgroundScheduler.cancelSync().catch(reportError)
  await flushNotifications()
}
