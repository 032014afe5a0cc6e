import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { DiscardDialog } from '@/components/drafts/DiscardDialog'
import { IconButton } from '@/components/IconButton'
import { editOutboxItem, removeOutboxItem, retryOutboxItem } from '@/services/outbox/outboxActions'
import type { OutboxItem } from '@/store/outboxStore'

type Props = {
  item: OutboxItem
  layout: 'row' | 'footer'
  /** Called once the item has become a draft. */
  onEdit: () => void
  onDiscard?: () => void
}

/** Try again, Edit and Discard. Only a failed item offers the first. */
export function OutboxActions({ item, layout, onEdit, onDiscard }: Props): ReactNode {
  const { t } = useTranslation()
  const [isDialogVisible, setIsDialogVisible] = useState(false)
  const hasFailed = item.status === 'failed'

  const retryAction = { label: t('common.retry'), onPress: (): void => retryOutboxItem(item.id) }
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
          {hasFailed && <Button size="compact" variant="outlined" {...retryAction} />}
          <Button size="compact" variant={hasFailed ? 'text' : 'outlined'} {...editAction} />
          <Button size="compact" variant="text" {...discardAction} />
        </View>
      ) : (
        <View className="flex-row flex-wrap items-center justify-center gap-2.5">
          <View className="max-w-full grow">
            {hasFailed ? (
              <Button icon="refresh" {...retryAction} />
            ) : (
              <Button icon="pencil-outline" {...editAction} />
            )}
          </View>
          {hasFailed && <IconButton variant="outlined" icon="pencil-outline" {...editAction} />}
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
