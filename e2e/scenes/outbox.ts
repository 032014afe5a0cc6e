import { failOnRevokedConnection, fillDraft, sendMessage, writeDraft } from '../steps/compose'
import { clickButton, waitForText } from '../steps/controls'
import { signInLinked } from '../steps/linking'
import type { Scene } from '../support/scene'

export const outboxScenes: Scene[] = [
  {
    name: 'sent-loading',
    open: async ({ page, app, backend }) => {
      await app.holdRoute('GET /messages')
      await app.signIn(await backend.createMember(), { waitForSync: false })
      await page.getByRole('tab').nth(1).click()
      await page.getByRole('progressbar').waitFor()
    },
  },
  {
    name: 'sent-empty',
    open: async ({ page, app, t }) => {
      await app.signInAsNewMember()
      await app.openScreen('Tabs', { screen: 'Sent' })
      await page.getByText(t('outbox.emptyTitle')).waitFor()
    },
  },
  {
    name: 'sent-uploading',
    open: async (context) => {
      const { app, t } = context
      const member = await app.openDemoMailbox()
      const { id } = await member.findMessage('Beitragsanpassung')
      await app.holdRoute('POST /messages')
      await app.openScreen('Compose', { inReplyToId: id })
      await fillDraft(context, {})
      await clickButton(context, t('compose.send'))
      await waitForText(context, t('outbox.uploadingPercent', { percent: 100 }))
    },
  },
  {
    name: 'sent-offline-long',
    open: async (context) => {
      await signInLinked(context, 'Versorgungswerk der Architektenkammern '.repeat(3).trim())
      await context.app.goOffline()
      await writeDraft(context, { files: [] })
      await clickButton(context, context.t('common.close'))
      await sendMessage(context, { subject: 'Kostenerstattung'.repeat(9) })
      await waitForText(context, context.t('outbox.waitingForNetwork'))
    },
  },
  { name: 'sent-failed', open: failOnRevokedConnection },
  {
    name: 'sent-discard-dialog',
    open: async (context) => {
      await signInLinked(context)
      await context.app.failRoute('POST /messages')
      await sendMessage(context)
      await clickButton(context, context.t('common.discard'))
      await waitForText(context, context.t('outbox.discardTexts.unknown'))
    },
  },
  {
    name: 'item-failed',
    open: async (context) => {
      await failOnRevokedConnection(context)
      await clickButton(context, /Reisekosten/)
      await waitForText(context, 'Ausweis.pdf')
    },
  },
  {
    name: 'item-delivered',
    open: async (context) => {
      await signInLinked(context)
      await context.app.goOffline()
      await sendMessage(context)
      await clickButton(context, /Reisekosten/)
      await context.app.goOnline()
      await waitForText(context, context.t('outbox.deliveredTitle'))
    },
  },
]
