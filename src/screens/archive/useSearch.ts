import { useEffect, useMemo, useState } from 'react'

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
  const isIndexed = useMemo(() => messages.every(({ id }) => index.has(id)), [messages, index])

  useEffect(() => {
    if (isIndexed) return
    const timer = setTimeout(() => setIndex(extendSearchIndex(index, messages)))
    return () => clearTimeout(timer)
  }, [isIndexed, index, messages])

  const results = useMemo(
    () => searchMessages(candidates, query, index, connections),
    [candidates, query, index, connections],
  )
  return { results, isComplete: query === '' || isIndexed }
}
