import { editDeliveredMessage, fillDraft, writeDraft } from '../steps/compose'
import { clickButton, waitForText } from '../steps/controls'
import { signInLinked } from '../steps/linking'
import { createPdfFile } from '../support/files'
import type { Scene } from '../support/scene'

export const composeScenes: Scene[] = [
  {
    name: 'no-recipient',
    open: async ({ page, app, t }) => {
      await app.signInAsNewMember()
      await app.openScreen('Compose')
      await page.getByText(t('compose.noRecipientTitle')).waitFor()
    },
  },
  {
    name: 'recipients',
    open: async ({ page, app, t }) => {
      await app.openDemoMailbox()
      await app.openScreen('Compose')
      await page.getByText(t('compose.chooseRecipient')).click()
      await page.getByRole('dialog').waitFor()
    },
  },
  {
    name: 'errors',
    open: async (context) => {
      await context.app.openDemoMailbox()
      await context.app.openScreen('Compose')
      await clickButton(context, context.t('compose.send'))
      await waitForText(context, context.t('compose.errors.subjectRequired'))
    },
  },
  {
    name: 'reply',
    open: async (context) => {
      const member = await context.app.openDemoMailbox()
      const { id } = await member.findMessage('Beitragsanpassung')
      await context.app.openScreen('Compose', { inReplyToId: id })
      await fillDraft(context, {})
    },
  },
  {
    name: 'long-with-refused-file',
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
    name: 'recipient-revoked',
    open: async (context) => {
      const { revokeConnection } = await signInLinked(context)
      await writeDraft(context, { files: [] })
      await revokeConnection()
      await context.app.sync()
      await waitForText(context, context.t('compose.recipientRevoked'))
    },
  },
  {
    name: 'attach-note-dialog',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context, { files: [] })
      await clickButton(context, context.t('compose.send'))
      await waitForText(context, context.t('compose.attachBodyTitle'))
    },
  },
  {
    name: 'discard-dialog',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context, { files: [] })
      await clickButton(context, context.t('compose.discardDraft'))
      await waitForText(context, context.t('outbox.discardDraftTitle'))
    },
  },
  {
    name: 'resume',
    open: async (context) => {
      await signInLinked(context)
      await writeDraft(context, { files: [] })
      await clickButton(context, context.t('common.close'))
      await context.app.openScreen('Compose')
      await waitForText(context, context.t('compose.resumeTitle'))
    },
  },
  { name: 'earlier-version', open: editDeliveredMessage },
  {
    name: 'second-message-dialog',
    open: async (context) => {
      await editDeliveredMessage(context)
      await clickButton(context, context.t('compose.send'))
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
