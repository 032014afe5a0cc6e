import type { PermissionStatus } from './permissions'
import type { Unsubscribe } from './system'

export type PushPayload = { messageId: string; organizationName: string }

export type NotificationTarget = { kind: 'message'; payload: PushPayload } | { kind: 'outbox' }

/** A notification replaces an earlier one with the same `id`. */
export type LocalNotification = {
  id: string
  title: string
  body: string
  target: NotificationTarget
}

/** The device side of push. No vendor is involved: the app raises its notifications locally. */
export type PushService = {
  getPermission: () => Promise<PermissionStatus>
  /** Asks for permission if needed. Resolves to the installation's token, or null if declined. */
  register: () => Promise<string | null>
  /** Reports each message notification that arrives while the app is running. */
  onMessage: (handler: (payload: PushPayload) => void) => Unsubscribe
  /** Reports each tapped notification once, including the one that launched the app. */
  onNotificationPress: (handler: (target: NotificationTarget) => void) => Unsubscribe
  showNotification: (notification: LocalNotification) => Promise<void>
  dismissNotification: (id: string) => Promise<void>
  dismissAllNotifications: () => Promise<void>
  setBadgeCount: (count: number) => Promise<void>
}

/** Schedules the task that the entry point defines; the system decides when it runs. */
export type BackgroundScheduler = {
  scheduleSync: () => Promise<void>
  cancelSync: () => Promise<void>
}
