import { memo, useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FilterChip } from '@/components/FilterChip'
import { FilterChipRow } from '@/components/FilterChipRow'
import { FolderNameDialog } from '@/components/messages/FolderNameDialog'
import { SectionHeader } from '@/components/SectionHeader'
import type { Folder } from '@/sdk/generated/client'
import { countMessagesByFolder, createFolder, sortFolders } from '@/services/folders/folders'
import { showToast } from '@/services/toasts'
import { useMailboxStore } from '@/store/mailboxStore'

import { FolderOptions } from './FolderOptions'

type Props = { openFolder: Folder | undefined; onOpenFolder: (folderId: string | null) => void }

/** "All" and the member's folders with their message counts. */
export const FolderSection = memo(function FolderSection({
  openFolder,
  onOpenFolder,
}: Props): ReactNode {
  const { t } = useTranslation()
  const folders = useMailboxStore((state) => state.folders)
  const messages = useMailboxStore((state) => state.messages)
  const counts = useMemo(() => countMessagesByFolder(messages), [messages])
  const [isCreating, setIsCreating] = useState(false)

  function saveFolder(name: string): void {
    setIsCreating(false)
    createFolder(name)
    showToast({ type: 'success', text: t('archive.folderCreated', { name }) })
  }

  return (
    <>
      <SectionHeader
        title={t('archive.folders')}
        action={{ icon: 'plus', label: t('archive.newFolder'), onPress: () => setIsCreating(true) }}
      />
      <FilterChipRow>
        <FilterChip
          label={t('inbox.labelWithCount', { label: t('inbox.all'), total: messages.length })}
          isSelected={!openFolder}
          onPress={() => onOpenFolder(null)}
        />
        {sortFolders(folders).map(({ id, name }) => (
          <FilterChip
            key={id}
            icon="folder-outline"
            label={t('inbox.labelWithCount', { label: name, total: counts.get(id) ?? 0 })}
            isSelected={id === openFolder?.id}
            onPress={() => onOpenFolder(id)}
          />
        ))}
      </FilterChipRow>
      {openFolder && <FolderOptions folder={openFolder} />}
      {isCreating && (
        <FolderNameDialog onSubmit={saveFolder} onDismiss={() => setIsCreating(false)} />
      )}
    </>
  )
})
