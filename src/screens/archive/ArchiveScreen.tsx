import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/components/ButtonBase'
import { TabScreen } from '@/components/mailbox/TabScreen'
import { FirstSyncState } from '@/components/messages/FirstSyncState'
import { MessageList } from '@/components/messages/MessageList'
import { SkeletonRows } from '@/components/SkeletonRows'
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync'

import { EmptyArchive } from './EmptyArchive'
import { FolderSection } from './FolderSection'
import { SearchBar } from './SearchBar'
import { SearchStatus } from './SearchStatus'
import { SelectionBar } from './SelectionBar'
import { useArchiveFilter } from './useArchiveFilter'
import { useSelection } from './useSelection'

/** Every received and sent letter, with folders, search and selection. */
export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation()
  const isAwaitingFirstSync = useIsAwaitingFirstSync()
  const { results, isComplete, folder, isSearching, ...filter } = useArchiveFilter()
  const { selectedIds, selectMessages, toggleMessage, endSelection } = useSelection(results)

  if (isAwaitingFirstSync) {
    return (
      <TabScreen title={t('navigation.archive')}>
        <FirstSyncState />
      </TabScreen>
    )
  }

  function getSelectAction(): Action {
    if (!selectedIds) return { label: t('archive.select'), onPress: () => selectMessages([]) }
    return selectedIds.size < results.length
      ? { label: t('archive.selectAll'), onPress: () => selectMessages(results) }
      : { label: t('archive.deselectAll'), onPress: () => selectMessages([]) }
  }

  const selectionProps = selectedIds && {
    title:
      selectedIds.size === 0
        ? t('archive.selectTitle')
        : t('archive.selectedCount', { total: selectedIds.size }),
    actions: [],
    onClose: endSelection,
  }

  const header = (
    <>
      <SearchBar
        query={filter.query}
        dateFilter={filter.dateFilter}
        onQueryChange={filter.setQuery}
        onDateFilterChange={filter.setDateFilter}
      />
      <FolderSection openFolder={folder} onOpenFolder={filter.setFolderId} />
      {isSearching && <SearchStatus resultCount={results.length} isComplete={isComplete} />}
    </>
  )

  const emptyState = (
    <EmptyArchive
      folder={folder}
      isSearching={isSearching}
      onLeaveFolder={() => filter.setFolderId(null)}
      onResetSearch={filter.resetSearch}
    />
  )

  return (
    <TabScreen title={t('navigation.archive')} isScrollable={false} {...selectionProps}>
      <MessageList
        variant="archive"
        messages={results}
        header={header}
        emptyState={isComplete ? emptyState : <SkeletonRows />}
        sectionAction={getSelectAction()}
        selectedIds={selectedIds}
        onToggleMessage={toggleMessage}
      />
      {selectedIds && <SelectionBar messageIds={[...selectedIds]} onDone={endSelection} />}
    </TabScreen>
  )
}
