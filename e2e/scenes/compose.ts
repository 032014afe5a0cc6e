import { createPdfFile } from '../support/files'
import type { Scene } from '../support/scene'
import {
  editDeliveredMessage,
  fillDraft,
  getButton,
  signInLinked,
  waitForText,
  writeDraft,
} from './outboxSetup'

export const composeScenes: Scene[] = [
  {
    name: 'compose-no-recipient',
    open: async ({ page, app, t }) => {
      await app.signInAsNewMember()
      await app.openScreen('Compose')
      await page.getByText(t('compose.noRecipientTitle')).waitFor()
    },
  },
  {
    name: 'compose-recipients',
    open: async ({ page, app, t }) => {
      await app.openDemoMailbox()
      await app.openScreen('Compose')
      await page.getByText(t('compose.chooseRecipient')).click()
      await page.getByRole('dialog').waitFor()
    },
  },
  {
    name: 'compose-errors',
    open: async (context) => {
      await context.app.openDemoMailbox()
      await context.app.openScreen('Compose')
      await getButton(context, context.t('compose.send')).click()
      await waitForText(context, context.t('compose.errors.subjectRequired'))
    },
  },
  {
    name: 'compose-reply',
    open: async (context) => {
      const member = await context.app.openDemoMailbox()
      const { id } = await member.findMessage('Beitragsanpassung')
      await context.app.openScreen('Compose', { inReplyToId: id })
      await fillDraft(context, {})
    },
  },
  {
    name: 'compose-long-with-refused-file',
    open: async (context) => {
      await signInLinked(context, 'Versorgungswerk der Architektenkammern '.repeat(3).trim())
      const files = [
        await createPdfFile({ fileName: `${'Arbeitsunfähigkeitsbescheinigung'.repeat(7)}.pdf` }),
        { fileName: 'Lebenslauf.pdf', bytes: Buffer.from('PK') },
      ]
      await writeDraft(context, { subject: 'Kostenerstattung'.repeat(9), files })
    },
  },
  {
    name: 'compose-recipient-revoked',
    open: async (context) => {
      const { revokeConnection } = await signInLinked(context)
      await writeDraft(context, { files: [] })
      await revokeConnection()
      await context.app.sync()
      await waitForText(context, context.t('compose.recipientRevoked'))
    },
  },
  {
    name: 'compose-attach-note-dialog',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context, { files: [] })
      await getButton(context, context.t('compose.send')).click()
      await waitForText(context, context.t('compose.attachBodyTitle'))
    },
  },
  {
    name: 'compose-discard-dialog',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context, { files: [] })
      await getButton(context, context.t('compose.discardDraft')).click()
      await waitForText(context, context.t('outbox.discardDraftTitle'))
    },
  },
  {
    name: 'compose-resume',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context, { files: [] })
      await getButton(context, context.t('common.close')).click()
      await context.app.openScreen('Compose')
      await waitForText(context, context.t('compose.resumeTitle'))
    },
  },
  { name: 'compose-earlier-version', open: editDeliveredMessage },
  {
    name: 'compose-second-message-dialog',
    open: async (context) => {
      await editDeliveredMessage(context)
      await getButton(context, context.t('compose.send')).click()
      await waitForText(context, context.t('compose.secondMessageTitle'))
    },
  },
  {
    name: 'preview',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context)
      await context.page.getByText('Antwortformular.pdf').click()
      await context.page.getByTestId('pdf-page-1').locator('canvas').waitFor()
    },
  },
  {
    name: 'preview-altered',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context)
      await context.app.callControl('alterStoredFiles')
      await context.page.getByText('Antwortformular.pdf').click()
      await waitForText(context, context.t('compose.previewAltered'))
    },
  },
]
