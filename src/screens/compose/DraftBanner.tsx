import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { findResumableDraft } from '@/services/drafts/drafts'
import { draftStore, type Draft } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'

/** Points to a delivered earlier version of the draft, or offers a saved draft instead of a new one. */
export function DraftBanner({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { messageId } = draft
  const hasMessage = useMailboxStore((state) => state.messagesById.has(messageId))
  const savedDraft = draftStore.useStore((state) => findResumableDraft(state, draft))

  if (draft.deliveryState === 'delivered') {
    const showAction = {
      label: t('compose.showEarlierVersion'),
      onPress: (): void => navigation.navigate('Message', { messageId }),
    }
    return (
      <Banner
        isInline
        tone="warning"
        icon="email-check-outline"
        title={t('compose.earlierVersionTitle')}
        text={t('compose.earlierVersionText')}
        action={hasMessage ? showAction : undefined}
      />
    )
  }
  if (!savedDraft) return null

  return (
    <Banner
      isInline
      tone="primary"
      icon="pencil-outline"
      title={t('compose.resumeTitle')}
      text={savedDraft.subject.trim() || t('outbox.noSubject')}
      action={{
        label: t('compose.resume'),
        onPress: () =>
          navigation.dispatch(StackActions.replace('Compose', { draftId: savedDraft.id })),
      }}
    />
  )
}
