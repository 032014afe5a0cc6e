import { clickButton, getButton, waitForText } from '../steps/controls'
import {
  findDemoMessage,
  getPdfPage,
  openFirstAttachment,
  receiveAndOpenFile,
  receiveMessage,
} from '../steps/reading'
import { createPdfFile, createProtectedPdfFile } from '../support/files'
import type { Scene, SceneContext } from '../support/scene'

async function openDemoPdf(context: SceneContext) {
  const message = await findDemoMessage(context, 'Beitragsanpassung')
  await openFirstAttachment(context, message)
  await getPdfPage(context).waitFor()
  return message
}

export const viewerScenes: Scene[] = [
  { name: 'verified', open: openDemoPdf },
  {
    name: 'altered',
    async open(context) {
      const message = await openDemoPdf(context)
      await clickButton(context, context.t('common.close'))
      await context.app.callControl('alterStoredFiles')
      await openFirstAttachment(context, message)
      await waitForText(context, context.t('viewer.alteredText'))
      await getPdfPage(context).waitFor()
    },
  },
  {
    name: 'image',
    async open(context) {
      const messages = await (await context.app.openDemoMailbox()).listMessages()
      const images = messages.flatMap(({ id: messageId, attachments }) =>
        attachments
          .filter(({ mimeType }) => mimeType === 'image/jpeg')
          .map(({ id: attachmentId }) => ({ messageId, attachmentId })),
      )
      await context.app.openScreen('AttachmentViewer', images[0])
      await context.page.locator('img[src^="blob:"]').waitFor({ state: 'attached' })
    },
  },
  {
    name: 'downloading',
    async open(context) {
      await context.app.holdRoute('GET /files/*')
      await receiveAndOpenFile(context, await createPdfFile({ sizeBytes: 320_000 }))
      await waitForText(context, context.t('viewer.downloading'))
    },
  },
  {
    name: 'download-failed',
    async open(context) {
      await context.app.failRoute('GET /files/*')
      await receiveAndOpenFile(context, await createPdfFile())
      await waitForText(context, context.t('viewer.downloadFailedTitle'))
    },
  },
  {
    name: 'offline',
    async open(context) {
      const { message } = await receiveMessage(context)
      await context.app.goOffline()
      await openFirstAttachment(context, message)
      await waitForText(context, context.t('viewer.notDownloadedText'))
    },
  },
  {
    name: 'truncated',
    async open(context) {
      const { fileName, bytes } = await createPdfFile()
      await receiveAndOpenFile(context, { fileName, bytes: bytes.subarray(0, 60) })
      await getButton(context, context.t('viewer.shareFile')).waitFor()
    },
  },
  {
    name: 'wrong-password',
    async open(context) {
      const { page, t } = context
      await receiveAndOpenFile(context, await createProtectedPdfFile('01021980'))
      await page.getByLabel(t('viewer.password'), { exact: true }).fill('1980')
      await clickButton(context, t('viewer.open'))
      await waitForText(context, t('viewer.wrongPassword'))
    },
  },
  {
    name: 'password-dismissed',
    async open(context) {
      await receiveAndOpenFile(context, await createProtectedPdfFile('01021980'))
      await context.page.getByRole('dialog').waitFor()
      await clickButton(context, context.t('common.cancel'))
      await waitForText(context, context.t('viewer.protectedTitle'))
    },
  },
]
