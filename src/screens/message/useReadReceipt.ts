import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { trackEvent } from '@/services/diagnostics/usageEvents'
import { markMessageRead } from '@/services/messages/actions'
import { useLockStore } from '@/store/lockStore'
import { useMailboxStore } from '@/store/mailboxStore'

/** Marks the message read once the member can see it: synced, on top, and not behind the app lock. */
export function useReadReceipt(messageId: string): void {
  const isSynced = useMailboxStore((state) => state.messagesById.has(messageId))
  const isLocked = useLockStore((state) => state.isLocked)
  const isVisible = useIsFocused() && isSynced && !isLocked

  useEffect(() => trackEvent('message_opened'), [messageId])
  useEffect(() => {
    if (isVisible) markMessageRead(messageId)
  }, [isVisible, messageId])
}
