import { useDeferredValue, useEffect, useMemo, useState } from 'react'

import type { Message } from '@/sdk/generated/client'
import { extendSearchIndex, searchMessages, type SearchIndex } from '@/services/search/searchIndex'
import { useMailboxStore } from '@/store/mailboxStore'

export type Search = {
  results: Message[]
  /** False while older messages are still being indexed, and more results may follow. */
  isComplete: boolean
}

/** Searches `candidates`. The mailbox is indexed in the background, newest message first. */
export function useSearch(candidates: Message[], query: string): Search {
  const messages = useMailboxStore((state) => state.messages)
  const connections = useMailboxStore((state) => state.connections)
  const [index, setIndex] = useState<SearchIndex>(() => extendSearchIndex(new Map(), messages))
  const deferredQuery = useDeferredValue(query.trim())

  useEffect(() => {
    if (messages.every((message) => index.has(message.id))) return
    const timer = setTimeout(() => setIndex(extendSearchIndex(index, messages)))
    return () => clearTimeout(timer)
  }, [index, messages])

  return useMemo(
    () => ({
      results: searchMessages(candidates, deferredQuery, index, connections),
      isComplete: deferredQuery === '' || candidates.every((message) => index.has(message.id)),
    }),
    [candidates, deferredQuery, index, connections],
  )
}
