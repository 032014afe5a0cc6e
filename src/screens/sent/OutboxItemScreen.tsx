import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { outboxStore, type OutboxItem } from '@/store/outboxStore'

import { OutboxActions } from './OutboxActions'
import { OutboxItemDetails } from './OutboxItemDetails'
import { OutboxItemOutcome } from './OutboxItemOutcome'

/** One Outbox item with its actions, and its outcome once it has left the Outbox. */
export function OutboxItemScreen({ navigation, route }: ScreenProps<'OutboxItem'>): ReactNode {
  const { t } = useTranslation()
  const { itemId } = route.params
  const storedItem = outboxStore.useStore((state) => state.records.get(itemId))
  const [messageId] = useState(storedItem?.messageId)
  // An edited or discarded item stays on screen during the transition.
  const [closedItem, setClosedItem] = useState<OutboxItem>()
  const item = storedItem ?? closedItem

  function openEditor(): void {
    setClosedItem(item)
    navigation.replace('Compose', { draftId: itemId })
  }

  function closeScreen(): void {
    setClosedItem(item)
    navigation.goBack()
  }

  return (
    <Screen
      title={t('outbox.title')}
      onBack={closeScreen}
      footer={
        item && (
          <OutboxActions item={item} layout="footer" onEdit={openEditor} onDiscard={closeScreen} />
        )
      }
    >
      {item ? (
        <OutboxItemDetails item={item} />
      ) : (
        <OutboxItemOutcome itemId={itemId} messageId={messageId} />
      )}
    </Screen>
  )
}
