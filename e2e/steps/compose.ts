import { createPdfFile, type TestFile } from '../support/files'
import type { SceneContext } from '../support/scene'
import { clickButton, getButton, waitForText } from './controls'
import { signInLinked } from './linking'

type Content = { subject?: string; body?: string; files?: TestFile[] }

export async function fillDraft(context: SceneContext, { subject, body, files }: Content) {
  const { page, app, t } = context
  if (subject) await page.getByLabel(t('compose.subject'), { exact: true }).fill(subject)
  await page.getByLabel(t('compose.body')).fill(body ?? 'Anbei das unterschriebene Formular.')
  if (files?.length === 0) return

  await app.pickFiles(
    getButton(context, t('compose.files')),
    files ?? [
      await createPdfFile({ fileName: 'Antwortformular.pdf', pageCount: 2, sizeBytes: 96_000 }),
      await createPdfFile({ fileName: 'Ausweis.pdf', sizeBytes: 655_000 }),
    ],
  )
  await page.getByRole('progressbar', { name: t('compose.totalSizeLabel') }).waitFor()
  await page
    .getByRole('button', { name: t('compose.send'), exact: true, disabled: false })
    .waitFor()
}

export async function writeDraft(context: SceneContext, content: Content = {}) {
  await context.app.openScreen('Compose')
  await fillDraft(context, { subject: 'Reisekosten November', ...content })
}

export async function sendMessage(context: SceneContext, content: Content = {}) {
  await writeDraft(context, content)
  await clickButton(context, context.t('compose.send'))
}

export async function failOnRevokedConnection(context: SceneContext) {
  const { revokeConnection } = await signInLinked(context)
  await context.app.goOffline()
  await sendMessage(context)
  await revokeConnection()
  await context.app.goOnline()
  await waitForText(context, context.t('outbox.failures.connectionRevoked'))
}

/** Opens an item for editing while its request is under way, and then lets the request through. */
export async function editDeliveredMessage(context: SceneContext) {
  const { page, app, t } = context
  await signInLinked(context)
  const releaseRequest = await app.holdRoute('POST /messages')
  await Promise.all([page.waitForRequest('**/messages'), sendMessage(context)])
  await clickButton(context, /Reisekosten/)
  await clickButton(context, t('common.edit'))
  await releaseRequest()
  await getButton(context, t('compose.showEarlierVersion')).waitFor()
}
