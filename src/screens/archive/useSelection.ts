import { useIsFocused } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'

import { useBackButton } from '@/hooks/useBackButton'
import type { Message } from '@/sdk/generated/client'

type Selection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  selectMessages: (messages: Message[]) => void
  toggleMessage: (messageId: string) => void
  endSelection: () => void
}

/** Selection mode. A message that a filter hides counts as unselected, so no action reaches it. */
export function useSelection(visibleMessages: Message[]): Selection {
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string> | null>(null)
  const isFocused = useIsFocused()
  const endSelection = (): void => setMarkedIds(null)
  useBackButton(endSelection, isFocused && markedIds !== null)

  const selectedIds = useMemo(
    () =>
      markedIds && new Set(visibleMessages.map(({ id }) => id).filter((id) => markedIds.has(id))),
    [visibleMessages, markedIds],
  )

  const toggleMessage = useCallback((messageId: string) => {
    setMarkedIds((previousIds) => {
      const ids = new Set(previousIds)
      if (ids.has(messageId)) ids.delete(messageId)
      else ids.add(messageId)
      return ids
    })
  }, [])

  return {
    selectedIds,
    selectMessages: (messages) => setMarkedIds(new Set(messages.map(({ id }) => id))),
    toggleMessage,
    endSelection,
  }
}
