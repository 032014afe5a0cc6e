import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { DiscardDialog } from '@/components/drafts/DiscardDialog'
import { Screen } from '@/components/Screen'
import { discardDraft, isDraftEmpty, type DraftTarget } from '@/services/drafts/drafts'
import { getDraftErrors } from '@/services/drafts/validation'
import { useMailboxStore } from '@/store/mailboxStore'

import { AttachmentsField } from './AttachmentsField'
import { DraftBanner } from './DraftBanner'
import { RecipientField } from './RecipientField'
import { SendButton } from './SendButton'
import { TextFields } from './TextFields'
import { useAttachAction } from './useAttachAction'
import { useDraft } from './useDraft'

/** The form of the Compose screen. Errors show from the first attempt to send. */
export function DraftEditor({ target }: { target: DraftTarget }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const draft = useDraft(target)
  const attachAction = useAttachAction(draft.id)
  const connections = useMailboxStore((state) => state.connections)
  const [failedSubmitCount, setFailedSubmitCount] = useState(0)
  const [dialog, setDialog] = useState<'attachBody' | 'discard' | null>(null)
  const errors = failedSubmitCount > 0 ? getDraftErrors(draft, connections) : {}
  const hasOnlyBody = draft.attachments.length === 0 && draft.body.trim() !== ''

  function handleInvalidDraft(): void {
    setFailedSubmitCount(failedSubmitCount + 1)
    if (hasOnlyBody) setDialog('attachBody')
  }

  function attachBody(): void {
    setDialog(null)
    attachAction.attachFrom('body')
  }

  function discardAndClose(): void {
    setDialog(null)
    discardDraft(draft.id)
    navigation.goBack()
  }

  const discardAction = {
    icon: 'delete-outline',
    label: t('compose.discardDraft'),
    onPress: (): void => setDialog('discard'),
  } as const

  return (
    <Screen
      title={t(draft.inReplyToId ? 'compose.replyTitle' : 'compose.title')}
      actions={isDraftEmpty(draft) ? [] : [discardAction]}
      onClose={() => navigation.goBack()}
      footer={
        <SendButton
          draftId={draft.id}
          isDisabled={attachAction.pendingSource !== null}
          onInvalid={handleInvalidDraft}
        />
      }
    >
      <DraftBanner draft={draft} />
      <RecipientField draft={draft} error={errors.connection?.[0]} />
      <AttachmentsField draft={draft} attachAction={attachAction} error={errors.attachments?.[0]} />
      <TextFields draft={draft} errors={errors} failedSubmitCount={failedSubmitCount} />
      {hasOnlyBody && (
        <Button
          variant="outlined"
          icon="file-pdf-box"
          label={t('compose.attachBody')}
          isLoading={attachAction.pendingSource === 'body'}
          onPress={attachBody}
        />
      )}
      <ConfirmDialog
        isVisible={dialog === 'attachBody'}
        icon="paperclip"
        title={t('compose.attachBodyTitle')}
        text={t('compose.attachBodyText')}
        confirmLabel={t('compose.attachBody')}
        onConfirm={attachBody}
        onDismiss={() => setDialog(null)}
      />
      <DiscardDialog
        isVisible={dialog === 'discard'}
        title={t('outbox.discardDraftTitle')}
        deliveryState={draft.deliveryState}
        onConfirm={discardAndClose}
        onDismiss={() => setDialog(null)}
      />
    </Screen>
  )
}
