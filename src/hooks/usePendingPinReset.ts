import { ownPinResetStore } from '@/store/authStores'
import { useMailboxStore } from '@/store/mailboxStore'

/** `isOwn` is true for a reset that was requested on this phone. */
export function usePendingPinReset(): { effectiveAt: string; isOwn: boolean } | null {
  const effectiveAt = useMailboxStore((state) => state.profile?.pinResetEffectiveAt)
  const isOwn = ownPinResetStore.useStore((state) => state.value === effectiveAt)
  return effectiveAt ? { effectiveAt, isOwn } : null
}
