import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { useMailboxStore } from '@/store/mailboxStore'
import { lastSyncTimeStore } from '@/store/syncedStores'

/**
 * Whether a list has nothing to show yet. The feed starts with the oldest message, so a part of it
 * is shown only when the rest cannot be loaded.
 */
export function useIsAwaitingFirstSync(): boolean {
  const hasSynced = lastSyncTimeStore.useStore((state) => state.value !== null)
  const hasMessages = useMailboxStore((state) => state.messages.length > 0)
  const isOffline = useConnectivityStore(selectIsOffline)
  return !hasSynced && !(isOffline && hasMessages)
}
