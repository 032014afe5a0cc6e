import { useDeferredValue, useMemo, useState } from 'react'

import { useToday } from '@/hooks/useToday'
import type { Folder } from '@/sdk/generated/client'
import { filterArchive, type DateFilter } from '@/services/search/archiveFilter'
import { useMailboxStore } from '@/store/mailboxStore'

import { useSearch, type Search } from './useSearch'

type ArchiveFilterState = Search & {
  /** Undefined for "All", also once the open folder is deleted. */
  folder: Folder | undefined
  query: string
  dateFilter: DateFilter | null
  /** Whether a query or a date filter is set. */
  isSearching: boolean
  setFolderId: (folderId: string | null) => void
  setQuery: (query: string) => void
  setDateFilter: (dateFilter: DateFilter | null) => void
  resetSearch: () => void
}

/** The Archive's folder, query and date filter, and the messages that match all three. */
export function useArchiveFilter(): ArchiveFilterState {
  const [folderId, setFolderId] = useState<string | null>(null)
  const [query, setQuery] = useState('')
  const [dateFilter, setDateFilter] = useState<DateFilter | null>(null)
  const messages = useMailboxStore((state) => state.messages)
  const folder = useMailboxStore((state) => state.folders.find(({ id }) => id === folderId))
  const today = useToday()
  const candidates = useMemo(
    () => filterArchive(messages, { folderId: folder?.id ?? null, dateFilter, today }),
    [messages, folder?.id, dateFilter, today],
  )
  // The field shows a keystroke before the list renders its results.
  const deferredQuery = useDeferredValue(query.trim())
  const search = useSearch(candidates, deferredQuery)

  function resetSearch(): void {
    setQuery('')
    setDateFilter(null)
  }

  return {
    ...search,
    folder,
    query,
    dateFilter,
    isSearching: deferredQuery !== '' || dateFilter !== null,
    setFolderId,
    setQuery,
    setDateFilter,
    resetSearch,
  }
}
