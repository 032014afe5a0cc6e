import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import type { Folder } from '@/sdk/generated/client'

type Props = {
  folder: Folder | undefined
  /** Whether a query or a date filter is set. */
  isSearching: boolean
  onLeaveFolder: () => void
  onResetSearch: () => void
}

/** Says why the archive shows no message, and offers the way to more. */
export function EmptyArchive({
  folder,
  isSearching,
  onLeaveFolder,
  onResetSearch,
}: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()

  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title={t('archive.noResultsTitle')}
        text={
          folder
            ? t('archive.noResultsInFolderText', { name: folder.name })
            : t('archive.noResultsText')
        }
        primaryAction={folder && { label: t('archive.searchAllFolders'), onPress: onLeaveFolder }}
        secondaryAction={{ label: t('archive.resetFilters'), onPress: onResetSearch }}
      />
    )
  }

  if (folder) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={t('archive.emptyFolderTitle')}
        text={t('archive.emptyFolderText')}
        primaryAction={{ label: t('inbox.showAll'), onPress: onLeaveFolder }}
      />
    )
  }

  return (
    <EmptyState
      icon="archive-outline"
      title={t('archive.emptyTitle')}
      text={t('archive.emptyText')}
      primaryAction={{
        icon: 'plus',
        label: t('inbox.linkOrganization'),
        onPress: () => navigation.navigate('LinkOrganization'),
      }}
    />
  )
}
