import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { FolderPickerSheet } from '@/components/messages/FolderPickerSheet'
import { deleteMessages } from '@/services/messages/actions'

type Props = { messageIds: string[]; onDone: () => void }

/** Moves or deletes the selected messages. The tab bar under it covers the bottom inset. */
export function SelectionBar({ messageIds, onDone }: Props): ReactNode {
  const { t } = useTranslation()
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const isDisabled = messageIds.length === 0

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
          onPress={() => setIsPickerVisible(true)}
        />
      </View>
      <IconButton
        variant="outlined"
        tone="danger"
        icon="delete-outline"
        label={t('common.delete')}
        isDisabled={isDisabled}
        onPress={deleteSelection}
      />
      <FolderPickerSheet
        isVisible={isPickerVisible}
        messageIds={messageIds}
        onDismiss={() => setIsPickerVisible(false)}
        onMoved={onDone}
      />
    </View>
  )
}
