import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { IconButton } from '@/components/IconButton'
import { FolderPickerSheet } from '@/components/messages/FolderPickerSheet'
import { deleteMessages } from '@/services/messages/actions'

/** Undo lasts only seconds, so deleting this many messages asks first as well. */
const MIN_CONFIRMED_DELETION_COUNT = 10

type Props = { messageIds: string[]; onDone: () => void }

/** Moves or deletes the selected messages. The tab bar under it covers the bottom inset. */
export function SelectionBar({ messageIds, onDone }: Props): ReactNode {
  const { t } = useTranslation()
  const [openModal, setOpenModal] = useState<'move' | 'delete' | null>(null)
  const isDisabled = messageIds.length === 0
  const needsConfirmation = messageIds.length >= MIN_CONFIRMED_DELETION_COUNT

  // The search field's keyboard would cover the bar.
  useEffect(() => Keyboard.dismiss(), [])

  function deleteSelection(): void {
    deleteMessages(messageIds)
    onDone()
  }

  return (
    <View className="flex-row items-center gap-2.5 border-t border-divider bg-surface px-4 py-3">
      <View className="flex-1">
        <Button
          icon="folder-move-outline"
          label={t('archive.move')}
          isDisabled={isDisabled}
          onPress={() => setOpenModal('move')}
        />
      </View>
      <IconButton
        variant="outlined"
        tone="danger"
        icon="delete-outline"
        label={t('common.delete')}
        isDisabled={isDisabled}
        onPress={needsConfirmation ? () => setOpenModal('delete') : deleteSelection}
      />
      <FolderPickerSheet
        isVisible={openModal === 'move'}
        messageIds={messageIds}
        onDismiss={() => setOpenModal(null)}
        onMoved={onDone}
      />
      <ConfirmDialog
        isVisible={openModal === 'delete'}
        icon="delete-outline"
        tone="danger"
        title={t('archive.deleteTitle', { total: messageIds.length })}
        text={t('archive.deleteText')}
        confirmLabel={t('archive.deleteLetters')}
        onConfirm={deleteSelection}
        onDismiss={() => setOpenModal(null)}
      />
    </View>
  )
}
