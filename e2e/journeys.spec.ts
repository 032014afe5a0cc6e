import { unzipSync } from 'fflate'

import { DEV_PIN } from '../dev/testLogin'
import { enterPin, signUp, verifyEmail } from './steps/auth'
import { clickButton, getButton, openDialog, openTab } from './steps/controls'
import { submitCode } from './steps/linking'
import { getPdfPage, receiveAndOpenFile, receiveMessage } from './steps/reading'
import { capturePages } from './steps/scan'
import { createPdfFile, createProtectedPdfFile } from './support/files'
import { expect, test } from './support/fixtures'

const listZipEntries = (bytes: Buffer) => Object.keys(unzipSync(bytes))

test('a new member links an organization, reads its PDF and replies with a file', async ({
  page,
  app,
  sceneContext,
  organization,
}) => {
  const memberReference = 'P-1042'
  const { code } = await organization.createInvitation({ memberReference })
  const file = await createPdfFile({ fileName: 'Formular für März.pdf', pageCount: 2 })

  await signUp(sceneContext)
  await clickButton({ page }, 'Link organization')
  await submitCode(sceneContext, code)
  await clickButton({ page }, 'Connect')
  await openTab({ page }, 'Inbox')
  const original = await organization.request('POST', '/org/v1/messages', {
    id: crypto.randomUUID(),
    memberReference,
    subject: 'Bankverbindung',
    attachments: [await organization.uploadFile(await createPdfFile())],
  })

  await clickButton({ page }, /Bankverbindung/)
  await clickButton({ page }, /^Brief\.pdf/)
  await expect(page.getByText('Verified · unchanged since it was sent')).toBeVisible()
  await clickButton({ page }, 'Close')
  await clickButton({ page }, 'Reply')
  await app.pickFiles(getButton({ page }, 'Files'), [file])
  const releaseUpload = await app.holdRoute('POST /files')
  await clickButton({ page }, 'Send')

  const row = getButton({ page }, /Re: Bankverbindung/)
  await expect(row).toContainText('Uploading')
  releaseUpload()
  await expect(row).toContainText('Delivered')

  const replies = await organization.listMessages({ direction: 'outbound' })
  expect(replies).toMatchObject([
    { inReplyToId: original.id, attachments: [{ fileName: 'Formular für März.pdf' }] },
  ])
  expect(await organization.downloadFile(replies[0].attachments[0].fileId)).toEqual(file.bytes)

  await organization.markMessageRead(replies[0].id)
  await expect(row).toContainText('Read')
  for (const messageId of [original.id, replies[0].id]) {
    const { receipts } = await organization.getMessage(messageId)
    expect(receipts).toMatchObject([{ kind: 'delivered' }, { kind: 'read' }])
  }
})

test('a member finds the payslip of March and shares it', async ({ page, app }) => {
  await app.openDemoMailbox()

  await openTab({ page }, 'Archive')
  await page.getByRole('searchbox').fill('maerz entgelt')
  await clickButton({ page }, /Entgeltabrechnung März/)
  await openDialog({ page }, 'Share')
  const { fileName, bytes } = await app.shareFile(getButton({ page }, /\.pdf/))

  expect(fileName).toMatch(/^Entgeltabrechnung.*\.pdf$/)
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-')
})

test('a member answers a form before its deadline with a scan', async ({
  page,
  app,
  sceneContext,
}) => {
  await app.openDemoMailbox()

  await page.getByRole('radio', { name: 'To answer' }).click()
  await clickButton({ page }, /Beitragsanpassung/)
  await clickButton({ page }, 'Reply')
  await clickButton({ page }, 'Scan')
  await capturePages(sceneContext, 1)
  await clickButton({ page }, 'Done')
  await clickButton({ page }, 'Send')

  await openTab({ page }, 'Inbox')
  await page.getByRole('radio', { name: 'All' }).click()
  await expect(getButton({ page }, /^From .*Beitragsanpassung/)).toContainText('Replied')
})

test('a member proves that a cancellation arrived', async ({ page, app }) => {
  await app.openDemoMailbox()

  await openTab({ page }, 'Sent')
  await clickButton({ page }, /^To .*Kündigung Stromvertrag/)
  await clickButton({ page }, /^Proof of delivery/)

  await expect(page.getByText('Receipt matches the letter')).toBeVisible()
  await expect(page.getByText('Seal verified')).toBeVisible()
  const { bytes } = await app.shareFile(getButton({ page }, 'Export proof'))
  expect(listZipEntries(bytes)).toContain('certificate.pdf')
})

test('a member finds the read state and the folders on a new phone', async ({
  page,
  sceneContext,
}) => {
  const { member } = await receiveMessage(sceneContext)
  const row = getButton({ page }, /Entgeltabrechnung/)
  await row.click()
  await clickButton({ page }, 'Move to folder')
  await clickButton({ page }, 'New folder')
  await page.getByLabel('Folder name').fill('Gehalt')
  await clickButton({ page }, 'Create folder')
  await clickButton({ page }, 'Back')
  await clickButton({ page }, 'Settings')
  await openDialog({ page }, 'Sign out')
  await clickButton({ page }, 'Sign out')

  await verifyEmail(sceneContext, ` ${member.email.toUpperCase()} `)
  await enterPin(sceneContext, DEV_PIN)

  await openTab({ page }, 'Archive')
  await expect(row).toContainText('Gehalt')
  await expect(row.getByTestId('unread-dot')).toBeHidden()
})

test('a member takes everything along before deleting the account', async ({ page, app }) => {
  const member = await app.openDemoMailbox()
  const attachments = (await member.listMessages()).flatMap((message) => message.attachments)

  await clickButton({ page }, 'Settings')
  await clickButton({ page }, 'Delete account')
  await clickButton({ page }, 'Export my archive first')
  const { bytes } = await app.shareFile(getButton({ page }, 'Export'))

  const documents = listZipEntries(bytes).filter((name) => /\.(pdf|jpg)$/.test(name))
  expect(documents).toHaveLength(attachments.length)
})

test('a member opens a password-protected payslip', async ({ page, sceneContext }) => {
  await receiveAndOpenFile(sceneContext, await createProtectedPdfFile('01021980'))

  await page.getByLabel('Password', { exact: true }).fill('01021980')
  await clickButton({ page }, 'Open')

  await expect(getPdfPage({ page })).toBeVisible()
})
