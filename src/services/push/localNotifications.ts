import { getPlatform } from '@/platform'
import type { LocalNotification, PushService } from '@/platform/push'
import { useMailboxStore } from '@/store/mailboxStore'

import { reportError } from '../diagnostics/reportError'

let lastOperation = Promise.resolve()

/** Runs the calls in order, so that a dismissal cannot overtake the notification that it removes. */
function enqueueOperation(operation: (pushService: PushService) => Promise<void>): void {
  const { pushService } = getPlatform()
  lastOperation = lastOperation.then(() => operation(pushService)).catch(reportError)
}

/** Does nothing when the member or the system has turned notifications off. */
export function showNotification(notification: LocalNotification): void {
  if (!useMailboxStore.getState().profile?.pushEnabled) return
  enqueueOperation(async (pushService) => {
    const permission = await pushService.getPermission()
    if (permission === 'granted') await pushService.showNotification(notification)
  })
}

export function dismissNotification(notificationId: string): void {
  enqueueOperation((pushService) => pushService.dismissNotification(notificationId))
}

export function dismissAllNotifications(): void {
  enqueueOperation((pushService) => pushService.dismissAllNotifications())
}

export function setBadgeCount(count: number): void {
  enqueueOperation((pushService) => pushService.setBadgeCount(count))
}

/** Resolves when the system has received every call made so far. */
export function flushNotifications(): Promise<void> {
  return lastOperation
}
