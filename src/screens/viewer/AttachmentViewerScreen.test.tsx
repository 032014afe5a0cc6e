import { act, screen } from '@testing-library/react-native'

import { downloadMessage } from '@/services/attachments/downloads'

import { startWithAttachment } from '../../../dev/testing/reading'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { restartApp } from '../../../dev/testing/session'
import { pressButton } from '../../../dev/testing/userActions'

const VERIFIED_TEXT = 'Verified · unchanged since it was sent'

async function openViewer({ message, attachment }) {
  await renderScreen('AttachmentViewer', { messageId: message.id, attachmentId: attachment.id })
  await screen.findByText('Page 1 of 2')
}

async function openAlteredDownload() {
  const logWarning = jest
    .spyOn(console, 'warn')
    .mockClear()
    .mockImplementationOnce(() => {})
  const app = await startWithAttachment()
  await downloadMessage(app.message)
  app.platform.controls.alterStoredFiles()
  await openViewer(app)
  return { logWarning }
}

test('shows a download as verified after an offline restart', async () => {
  const app = await startWithAttachment()
  await downloadMessage(app.message)
  await restartApp(app, { isConnected: false })

  await openViewer(app)

  expect(screen.getByText(VERIFIED_TEXT)).toBeVisible()
})

test('logs a warning for an altered download', async () => {
  const { logWarning } = await openAlteredDownload()

  expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('failed its SHA-256'))
})

test('replaces an altered download on request', async () => {
  await openAlteredDownload()

  await pressButton('Download again')

  expect(await screen.findByText(VERIFIED_TEXT)).toBeVisible()
})

test('removes the decrypted copy on close', async () => {
  const app = await startWithAttachment()
  await openViewer(app)

  await pressButton('Close')

  expect(app.platform.temporaryFiles.listUris()).toEqual([])
})

test('asks before it opens a link of the PDF', async () => {
  const app = await startWithAttachment()
  await openViewer(app)

  await act(async () => app.platform.controls.pressPdfLink('https://havelwerk.example/portal'))

  expect(screen.getByText('Open this website?')).toBeOnTheScreen()
  expect(app.platform.controls.listOpenedUrls()).toEqual([])
})
