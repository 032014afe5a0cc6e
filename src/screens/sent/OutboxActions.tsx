import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { DiscardDialog } from '@/components/drafts/DiscardDialog'
import { FooterActions } from '@/components/FooterActions'
import { editOutboxItem, removeOutboxItem, retryOutboxItem } from '@/services/outbox/outboxActions'
import { requestSync } from '@/services/sync/syncScheduler'
import type { OutboxItem } from '@/store/outboxStore'

type Props = {
  item: OutboxItem
  layout: 'row' | 'footer'
  /** Called once the item has become a draft. */
  onEdit: () => void
  onDiscard?: () => void
}

/** Try again, Edit and Discard. An uploading item lacks the first. */
export function OutboxActions({ item, layout, onEdit, onDiscard }: Props): ReactNode {
  const { t } = useTranslation()
  const [isDialogVisible, setIsDialogVisible] = useState(false)

  const retryAction = {
    label: t('common.retry'),
    onPress: (): Promise<void> => {
      retryOutboxItem(item.id)
      // A queued item waits until a sync has reached the server.
      return requestSync()
    },
  }
  const discardAction = {
    label: t('common.discard'),
    onPress: (): void => setIsDialogVisible(true),
  }
  const editAction = {
    label: t('common.edit'),
    onPress: (): void => {
      if (editOutboxItem(item.id)) onEdit()
    },
  }

  function discardItem(): void {
    removeOutboxItem(item.id)
    onDiscard?.()
  }

  function renderFooter(): ReactNode {
    const editIconAction = { ...editAction, icon: 'pencil-outline' } as const
    const discardIconAction = { ...discardAction, icon: 'delete-outline' } as const
    return item.status === 'uploading' ? (
      <FooterActions mainAction={editIconAction} iconActions={[discardIconAction]} />
    ) : (
      <FooterActions mainAction={retryAction} iconActions={[editIconAction, discardIconAction]} />
    )
  }

  return (
    <>
      {layout === 'row' ? (
        <View className="flex-row flex-wrap">
          <Button size="compact" variant="outlined" {...retryAction} />
          <View className="max-w-full flex-row flex-wrap">
            <Button size="compact" variant="text" {...editAction} />
            <Button size="compact" variant="text" {...discardAction} />
          </View>
        </View>
      ) : (
        renderFooter()
      )}
      <DiscardDialog
        isVisible={isDialogVisible}
        title={t('outbox.discardTitle')}
        deliveryState={item.deliveryState}
        onConfirm={discardItem}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  )
}
