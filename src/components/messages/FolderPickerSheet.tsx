import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Folder } from '@/sdk/generated/client'
import { createFolder, sortFolders } from '@/services/folders/folders'
import { moveMessages } from '@/services/messages/actions'
import { useMailboxStore } from '@/store/mailboxStore'

import { BottomSheet } from '../BottomSheet'
import { Button } from '../Button'
import { RadioRow } from '../RadioRow'
import { FolderNameDialog } from './FolderNameDialog'

type Props = {
  isVisible: boolean
  messageIds: string[]
  /** Called whenever the sheet closes. */
  onDismiss: () => void
  /** Called as well when the member has chosen a folder. */
  onMoved?: () => void
}

/** Moves messages to an existing folder, to a new one or out of their folder. */
export function FolderPickerSheet({ isVisible, messageIds, onDismiss, onMoved }: Props): ReactNode {
  const { t } = useTranslation()
  const folders = useMailboxStore((state) => state.folders)
  const messagesById = useMailboxStore((state) => state.messagesById)
  const [isCreating, setIsCreating] = useState(false)
  if (!isVisible) return null

  function moveToFolder(folder: Folder | null): void {
    moveMessages(messageIds, folder)
    setIsCreating(false)
    onDismiss()
    onMoved?.()
  }

  function containsAllMessages(folderId: string | null): boolean {
    return messageIds.every((messageId) => messagesById.get(messageId)?.folderId === folderId)
  }

  if (isCreating) {
    return (
      <FolderNameDialog
        onSubmit={(name) => moveToFolder(createFolder(name))}
        onDismiss={() => setIsCreating(false)}
      />
    )
  }

  return (
    <BottomSheet
      isVisible
      title={t('archive.moveToFolder')}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="outlined"
          icon="plus"
          label={t('archive.newFolder')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <View role="radiogroup" aria-label={t('archive.folders')}>
        {[...sortFolders(folders), null].map((folder) => (
          <RadioRow
            key={folder?.id ?? 'none'}
            icon={folder ? 'folder-outline' : 'folder-off-outline'}
            title={folder?.name ?? t('archive.noFolder')}
            isSelected={containsAllMessages(folder?.id ?? null)}
            onPress={() => moveToFolder(folder)}
          />
        ))}
      </View>
    </BottomSheet>
  )
}
