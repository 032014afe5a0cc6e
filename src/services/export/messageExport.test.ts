import { startWithAttachment } from '../../../dev/testing/reading'
import { downloadMessage } from '../attachments/downloads'
import { shareAttachment, shareMessageBody } from './messageExport'

test('shares the original bytes under the original name', async () => {
  const fileName = 'Bescheid für März.pdf'
  const { platform, message, attachment, bytes } = await startWithAttachment({ fileName })

  await shareAttachment(message.id, attachment)

  expect(platform.controls.listSharedFiles()).toEqual([
    { fileName, bytes, mimeType: 'application/pdf' },
  ])
})

test('does not share an altered download', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  const { platform, message, attachment } = await startWithAttachment()
  await downloadMessage(message)
  platform.controls.alterStoredFiles()

  await shareAttachment(message.id, attachment)

  expect(platform.controls.listSharedFiles()).toEqual([])
})

test("names a shared text by the message's date, organization and subject", async () => {
  const { platform, message } = await startWithAttachment({ subject: 'Lohn 01/2026' })

  await shareMessageBody(message)

  expect(platform.controls.listSharedFiles()).toMatchObject([
    { fileName: '2027-01-04 Havelwerk GmbH - Lohn 01_2026.pdf' },
  ])
})
