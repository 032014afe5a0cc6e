import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { OutboxItem } from '@/store/outboxStore'

import { OutboxActions } from './OutboxActions'
import { OutboxStatus } from './OutboxStatus'
import { UnsentCard } from './UnsentCard'
import { useStatusExplanation } from './useStatusExplanation'

/** An Outbox item. It has buttons while it is held up. */
export function OutboxRow({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const explanation = useStatusExplanation(item)
  const openEditor = (): void => navigation.navigate('Compose', { draftId: item.id })

  return (
    <UnsentCard
      draft={item}
      statusTexts={[t(`outbox.statuses.${item.status}`), explanation]}
      actions={explanation ? <OutboxActions item={item} layout="row" onEdit={openEditor} /> : null}
      onPress={() => navigation.navigate('OutboxItem', { itemId: item.id })}
    >
      <OutboxStatus status={item.status} explanation={explanation} />
    </UnsentCard>
  )
}
