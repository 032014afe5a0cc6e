import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StatusChip } from '@/components/StatusChip'
import type { Draft } from '@/store/draftStore'

import { UnsentCard } from './UnsentCard'

/** A saved draft, which opens in Compose. */
export function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function getWarning(): string | null {
    if (draft.deliveryState === 'delivered') return t('outbox.earlierVersionChip')
    return draft.organizationId ? null : t('outbox.noRecipient')
  }
  const warning = getWarning()

  return (
    <UnsentCard
      draft={draft}
      statusTexts={[t('outbox.draft'), warning]}
      onPress={() => navigation.navigate('Compose', { draftId: draft.id })}
    >
      <View className="flex-row flex-wrap gap-2">
        <StatusChip icon="pencil-outline" label={t('outbox.draft')} />
        {warning ? <StatusChip tone="warning" label={warning} /> : null}
      </View>
    </UnsentCard>
  )
}
