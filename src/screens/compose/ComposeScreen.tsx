import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { listActiveConnections } from '@/services/organizations/connections'
import { useMailboxStore } from '@/store/mailboxStore'

import { DraftEditor } from './DraftEditor'

/** Writes a new message or a reply. A new message first needs an active connection. */
export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>): ReactNode {
  const { t } = useTranslation()
  const target = route.params ?? {}
  const { draftId, inReplyToId, connectionId } = target
  const hasRecipient = useMailboxStore(
    (state) => listActiveConnections(state.connections).length > 0,
  )

  // An open editor stays open when the last connection is revoked.
  const [isEditorOpen, setIsEditorOpen] = useState(Boolean(draftId ?? inReplyToId))
  if (hasRecipient && !isEditorOpen) setIsEditorOpen(true)
  if (isEditorOpen)
    return <DraftEditor key={draftId ?? inReplyToId ?? connectionId} target={target} />

  return (
    <Screen title={t('compose.title')} onClose={() => navigation.goBack()}>
      <EmptyState
        icon="office-building-outline"
        title={t('compose.noRecipientTitle')}
        text={t('compose.noRecipientText')}
        primaryAction={{
          icon: 'plus',
          label: t('compose.linkOrganization'),
          onPress: () => navigation.navigate('LinkOrganization'),
        }}
      />
    </Screen>
  )
}
