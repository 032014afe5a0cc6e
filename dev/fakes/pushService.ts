import type { NotificationTarget, PushPayload, PushService } from '@/platform/push'

import { applyChanges, type DeviceStore, requestPermission } from './deviceState'
import type { FakeDisk } from './disk'
import { createEmitter } from './emitter'

const TOKEN_SECRET_NAME = 'fakePushToken'

export type PushControls = {
  /** Calls the `onMessage` handlers. */
  emitPush: (payload: PushPayload) => void
  /** A press before the app subscribes is the one that launched it. */
  pressNotification: (target: NotificationTarget) => void
}

export function createFakePushService(
  store: DeviceStore,
  { secrets }: FakeDisk,
): { pushService: PushService; pushControls: PushControls } {
  const messages = createEmitter<PushPayload>()
  const presses = createEmitter<NotificationTarget>({ isBuffered: true })

  const pushService: PushService = {
    getPermission: () => Promise.resolve(store.getState().notificationPermission),
    register: async () => {
      if ((await requestPermission(store, 'notificationPermission')) !== 'granted') return null
      const token = secrets.get(TOKEN_SECRET_NAME) ?? crypto.randomUUID()
      secrets.set(TOKEN_SECRET_NAME, token)
      return token
    },
    onMessage: messages.subscribe,
    onNotificationPress: presses.subscribe,
    showNotification: async (notification) => {
      const { notificationPermission, notifications } = store.getState()
      if (notificationPermission !== 'granted') return
      const otherNotifications = notifications.filter(({ id }) => id !== notification.id)
      await applyChanges(store, { notifications: [...otherNotifications, notification] })
      if (notification.target.kind === 'message') messages.emit(notification.target.payload)
    },
    dismissNotification: (dismissedId) => {
      const notifications = store.getState().notifications.filter(({ id }) => id !== dismissedId)
      return applyChanges(store, { notifications })
    },
    dismissAllNotifications: () => applyChanges(store, { notifications: [] }),
    setBadgeCount: (badgeCount) => applyChanges(store, { badgeCount }),
  }

  return { pushService, pushControls: { emitPush: messages.emit, pressNotification: presses.emit } }
}
