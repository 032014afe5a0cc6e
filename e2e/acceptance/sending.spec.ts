import { createHash } from 'node:crypto'

import { PDFDocument } from 'pdf-lib'

import { DEV_PIN } from '../../dev/testLogin'
import { enterPin } from '../steps/auth'
import { clickButton, getButton } from '../steps/controls'
import { signInLinked } from '../steps/linking'
import { capturePages } from '../steps/scan'
import { createPdfFile } from '../support/files'
import { expect, test } from '../support/fixtures'

const MB = 1_048_576

const computeSha256 = (data: string | Buffer) => createHash('sha256').update(data).digest('hex')

test('6. Sending a scan', async ({ page, app, sceneContext }) => {
  const { organization } = await signInLinked(sceneContext)
  const releaseUpload = await app.holdRoute('POST /files')
  const row = getButton({ page }, /Krankmeldung/)

  await clickButton({ page }, 'Write a letter')
  await page.getByRole('textbox', { name: 'Subject' }).fill('Krankmeldung')
  await clickButton({ page }, 'Scan')
  await capturePages(sceneContext, 2)
  await clickButton({ page }, 'Done')
  await clickButton({ page }, 'Send')

  await expect(row).toContainText('Uploading')
  releaseUpload()
  await expect(row).toContainText('Delivered')
  const [{ id, attachments }] = await organization.listMessages()
  const [receipt] = (await organization.getMessage(id)).receipts
  const bytes = await organization.downloadFile(attachments[0].fileId)
  expect(receipt.payloadHash).toBe(computeSha256(id + computeSha256(bytes) + receipt.at))
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(2)
})

test('7. Oversized attachment', async ({ page, app, member, organization }) => {
  await organization.linkMember(member)
  await app.sync()
  await app.openScreen('Compose')
  const file = await createPdfFile({ fileName: 'Gutachten.pdf', sizeBytes: 25 * MB })

  await app.pickFiles(getButton({ page }, 'Files'), [file])

  await expect(page.getByRole('alert')).toContainText(
    '“Gutachten.pdf” is too large. A file can be at most 20 MB.',
  )
  await expect(getButton({ page }, 'Remove Gutachten.pdf')).toBeHidden()
})

test('8. Sending offline', async ({ page, app, sceneContext, member, organization }) => {
  await organization.linkMember(member)
  await app.sync()
  await app.goOffline()
  const row = getButton({ page }, /Krankmeldung/)

  await page.getByRole('tab', { name: 'Sent' }).click()
  await clickButton({ page }, 'Write a letter')
  await app.pickFiles(getButton({ page }, 'Files'), [await createPdfFile()])
  await page.getByRole('textbox', { name: 'Subject' }).fill('Krankmeldung')
  await clickButton({ page }, 'Send')
  await expect(row).toContainText('Queued')

  await page.reload()
  await enterPin(sceneContext, DEV_PIN)
  await page.getByRole('tab', { name: 'Sent, 1 not sent yet' }).click()
  await expect(row).toContainText('Queued')
  expect(await organization.listMessages()).toEqual([])

  await app.goOnline()
  await expect(row).toContainText('Delivered')
  expect(await organization.listMessages()).toMatchObject([{ subject: 'Krankmeldung' }])
})

test('10. Revoked connection', async ({ page, app, backend, member, organization }) => {
  const { connectionId } = await organization.linkMember(member)
  await organization.postMessage(member, { subject: 'Arbeitszeugnis', body: 'Alles Gute!' })
  const insurer = await backend.createOrganization({ template: 'nordlicht' })
  await insurer.linkMember(member)
  await organization.revokeConnection(connectionId)
  await app.sync()

  await clickButton({ page }, 'Write')
  await clickButton({ page }, /^To /)

  const recipientSheet = page.getByRole('dialog')
  await expect(recipientSheet.getByRole('radio')).toHaveText([/Nordlicht Versicherung/])

  await recipientSheet.getByRole('button', { name: 'Close' }).click()
  await clickButton({ page }, 'Close')
  await clickButton({ page }, /Arbeitszeugnis/)
  await expect(page.getByText('Alles Gute!')).toBeVisible()
  await clickButton({ page }, /^Brief\.pdf/)
  await expect(page.getByTestId('pdf-page-1').locator('canvas')).toBeVisible()
})
