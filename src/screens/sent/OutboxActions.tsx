import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { DiscardDialog } from '@/components/drafts/DiscardDialog'
import { IconButton } from '@/components/IconButton'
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
  const canRetry = item.status !== 'uploading'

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

  return (
    <>
      {layout === 'row' ? (
        <View className="flex-row flex-wrap">
          {canRetry && <Button size="compact" variant="outlined" {...retryAction} />}
          <Button size="compact" variant={canRetry ? 'text' : 'outlined'} {...editAction} />
          <Button size="compact" variant="text" {...discardAction} />
        </View>
      ) : (
        <View className="flex-row flex-wrap items-center justify-center gap-2.5">
          <View className="max-w-full grow">
            {canRetry ? (
              <Button icon="refresh" {...retryAction} />
            ) : (
              <Button icon="pencil-outline" {...editAction} />
            )}
          </View>
          {canRetry && <IconButton variant="outlined" icon="pencil-outline" {...editAction} />}
          <IconButton variant="outlined" icon="delete-outline" {...discardAction} />
        </View>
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
