import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { api } from '@/sdk/api'
import { useMailboxStore } from '@/store/mailboxStore'
import { pushTokenRegisteredStore } from '@/store/notificationStores'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'
import { lastSyncTimeStore } from '@/store/syncedStores'

import { reportError } from '../diagnostics/reportError'
import { createSerialTask } from '../serialTask'

async function updateRegistration(): Promise<void> {
  const storage = getProfileStorage()
  const { pushService, device } = getPlatform()
  const isGranted = (await pushService.getPermission()) === 'granted'
  const isEnabled = isGranted && useMailboxStore.getState().profile?.pushEnabled === true
  if (isEnabled === pushTokenRegisteredStore.getValue()) return

  const token = isEnabled ? await pushService.register() : null
  assertStorageIsOpen(storage)
  if (token) await api.registerPushToken({ token, platform: device.os })
  else await api.deletePushToken()
  pushTokenRegisteredStore.saveValue(token !== null)
}

/**
 * Keeps a token on the server exactly while notifications are on. It checks after each sync, since
 * one follows every change of the setting, return from the system settings and reconnect.
 */
export function startPushTokenRegistration(): Unsubscribe {
  const runUpdate = createSerialTask(() => updateRegistration().catch(reportError))
  return lastSyncTimeStore.useStore.subscribe(() => void runUpdate())
}
