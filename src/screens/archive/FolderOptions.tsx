import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BottomSheet } from '@/components/BottomSheet'
import { CardList } from '@/components/CardList'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { FolderNameDialog } from '@/components/messages/FolderNameDialog'
import type { Folder } from '@/sdk/generated/client'
import { deleteFolder, renameFolder } from '@/services/folders/folders'

/** The open folder's card, which leads to renaming, exporting and deleting it. */
export function FolderOptions({ folder }: { folder: Folder }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | 'delete' | null>(null)
  const closeModal = (): void => setOpenModal(null)

  function saveName(name: string): void {
    closeModal()
    renameFolder(folder.id, name)
  }

  function exportFolder(): void {
    closeModal()
    navigation.navigate('ExportArchive', { folderId: folder.id })
  }

  return (
    <>
      <CardList>
        <ListRow
          title={folder.name}
          subtitle={t('archive.folderOptions')}
          leading={<IconTile icon="folder-outline" />}
          accessory={<Icon name="dots-horizontal" />}
          onPress={() => setOpenModal('menu')}
        />
      </CardList>
      <BottomSheet isVisible={openModal === 'menu'} title={folder.name} onDismiss={closeModal}>
        <ListRow
          icon="folder-edit-outline"
          title={t('archive.renameFolder')}
          hasChevron={false}
          onPress={() => setOpenModal('rename')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('archive.exportFolder')}
          hasChevron={false}
          onPress={exportFolder}
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('archive.deleteFolder')}
          hasChevron={false}
          onPress={() => setOpenModal('delete')}
        />
      </BottomSheet>
      {openModal === 'rename' && (
        <FolderNameDialog folder={folder} onSubmit={saveName} onDismiss={closeModal} />
      )}
      <ConfirmDialog
        isVisible={openModal === 'delete'}
        icon="delete-outline"
        tone="danger"
        title={t('archive.deleteFolderTitle', { name: folder.name })}
        text={t('archive.deleteFolderText')}
        confirmLabel={t('archive.deleteFolder')}
        onConfirm={() => deleteFolder(folder.id)}
        onDismiss={closeModal}
      />
    </>
  )
}
