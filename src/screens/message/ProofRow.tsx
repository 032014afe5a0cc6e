import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { formatRowDate } from '@/i18n/formatDate'
import type { Message } from '@/sdk/generated/client'

/** Longer events get a line each, so that no date is split. */
const MAX_LINE_LENGTH = 32

/** Says when a message was delivered and read, and opens its proof. */
export function ProofRow({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const events = [t('message.deliveredAt', { time: formatRowDate(message.deliveredAt) })]
  if (message.readAt) events.push(t('message.readAt', { time: formatRowDate(message.readAt) }))
  const separator = events.join('').length > MAX_LINE_LENGTH ? '\n' : ' · '

  return (
    <CardList>
      <ListRow
        title={t('proof.title')}
        subtitle={events.join(separator)}
        leading={<IconTile icon="seal" tone="accent" />}
        onPress={() => navigation.navigate('Proof', { messageId: message.id })}
      />
    </CardList>
  )
}
