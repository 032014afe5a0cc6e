import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { RadioRow } from '@/components/RadioRow'
import { SectionHeader } from '@/components/SectionHeader'
import { formatFileSize } from '@/i18n/formatNumber'
import type { Folder } from '@/sdk/generated/client'
import { summarizeExport } from '@/services/export/archiveExport'
import { sortFolders } from '@/services/folders/folders'
import { useMailboxStore } from '@/store/mailboxStore'

type Props = {
  /** Null selects the whole archive. */
  selectedFolder: Folder | null
  onSelect: (folderId: string | undefined) => void
}

/** The choice between the whole archive and one folder, each with its count and size. */
export function ScopePicker({ selectedFolder, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const folders = useMailboxStore((state) => state.folders)
  const messages = useMailboxStore((state) => state.messages)

  function formatSummary(folder: Folder | null): string {
    const { messageCount, estimatedBytes } = summarizeExport(messages, folder)
    return t('archiveExport.summary', { count: messageCount, size: formatFileSize(estimatedBytes) })
  }

  return (
    <>
      <SectionHeader title={t('archiveExport.scope')} />
      <CardList role="radiogroup" aria-label={t('archiveExport.scope')}>
        {[null, ...sortFolders(folders)].map((folder) => (
          <RadioRow
            key={folder?.id ?? 'all'}
            icon={folder ? 'folder-outline' : 'archive-outline'}
            title={folder?.name ?? t('archiveExport.everything')}
            subtitle={formatSummary(folder)}
            isSelected={folder?.id === selectedFolder?.id}
            onPress={() => onSelect(folder?.id)}
          />
        ))}
      </CardList>
    </>
  )
}
