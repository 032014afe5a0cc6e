import type { Unsubscribe } from '@/platform/system'
import { useMailboxStore } from '@/store/mailboxStore'
import { lastSyncTimeStore } from '@/store/syncedStores'

import { selectUnreadCount } from '../messages/unread'
import { setBadgeCount } from './localNotifications'

function updateBadge(): void {
  setBadgeCount(selectUnreadCount(useMailboxStore.getState()))
}

/** Keeps the unread count on the app icon. */
export function startBadgeUpdates(): Unsubscribe {
  const unsubscribeMailbox = useMailboxStore.subscribe(updateBadge)
  // The system ignores a count that is set without the permission, so each sync sets it again.
  const unsubscribeSync = lastSyncTimeStore.useStore.subscribe(updateBadge)
  return () => {
    unsubscribeMailbox()
    unsubscribeSync()
  }
}
