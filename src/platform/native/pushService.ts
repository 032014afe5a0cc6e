import { randomUUID } from 'expo-crypto'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { z } from 'zod'

import type { PermissionStatus } from '../permissions'
import type { NotificationTarget, PushService } from '../push'
import { device } from './device'
import { toPermissionStatus } from './permissionStatus'
import { secureStorage } from './secureStorage'

const CHANNEL_ID = 'messages'
const INSTALLATION_ID_NAME = 'push.installationId'

const targetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('message'),
    payload: z.object({ messageId: z.string(), organizationName: z.string() }),
  }),
  z.object({ kind: z.literal('outbox') }),
])

function parseTarget(notification: Notifications.Notification): NotificationTarget | undefined {
  return targetSchema.safeParse(notification.request.content.data).data
}

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    // The name appears in the system settings, so it follows the system's language.
    name: device.languageCodes[0] === 'de' ? 'Briefe' : 'Letters',
    importance: Notifications.AndroidImportance.HIGH,
  })
}

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync())
}

async function getInstallationId(): Promise<string> {
  const storedId = await secureStorage.getItem(INSTALLATION_ID_NAME)
  if (storedId) return storedId
  const installationId = randomUUID()
  await secureStorage.setItem(INSTALLATION_ID_NAME, installationId)
  return installationId
}

/** Without a handler, a notification raised in the foreground is not shown. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  })
}

export const pushService: PushService = {
  getPermission,

  async register() {
    await ensureAndroidChannel()
    // On Android a request needs an activity, which a background launch does not have.
    if ((await getPermission()) === 'undetermined') await Notifications.requestPermissionsAsync()
    return (await getPermission()) === 'granted' ? getInstallationId() : null
  },

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const target = parseTarget(notification)
      if (target?.kind === 'message') handler(target.payload)
    })
    return () => subscription.remove()
  },

  onNotificationPress(handler) {
    // The native module stores each response before it emits it, and keeps it until it is cleared.
    const consumeResponse = (): void => {
      const response = Notifications.getLastNotificationResponse()
      if (!response) return
      Notifications.clearLastNotificationResponse()
      const target = parseTarget(response.notification)
      if (target) handler(target)
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse)
    consumeResponse()
    return () => subscription.remove()
  },

  async showNotification({ id, title, body, target }) {
    await ensureAndroidChannel()
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { channelId: CHANNEL_ID },
    })
  },

  dismissNotification: Notifications.dismissNotificationAsync,
  dismissAllNotifications: Notifications.dismissAllNotificationsAsync,

  async setBadgeCount(count) {
    // Android launchers derive the badge from the visible notifications. There the library
    // implements a count of 0 by dismissing all of them, including a failed message's.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count)
  },
}
