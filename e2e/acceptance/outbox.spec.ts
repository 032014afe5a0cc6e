import type { Page } from '@playwright/test'

import { unlockApp } from '../support/app'
import { createPdfFile } from '../support/files'
import { expect, test } from '../support/fixtures'

const MB = 1_048_576

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

test('7. Oversized attachment', async ({ page, app, member, organization }) => {
  await organization.linkMember(member)
  await app.sync()
  await app.openScreen('Compose')
  const file = await createPdfFile({ fileName: 'Gutachten.pdf', sizeBytes: 25 * MB })

  await app.pickFiles(getButton(page, 'Files'), [file])

  await expect(page.getByRole('alert')).toContainText(
    '“Gutachten.pdf” is too large. A file can be at most 20 MB.',
  )
  await expect(getButton(page, 'Remove Gutachten.pdf')).toBeHidden()
})

test('8. Sending offline', async ({ page, app, member, organization }) => {
  await organization.linkMember(member)
  await app.sync()
  await app.goOffline()
  const row = getButton(page, /Krankmeldung/)

  await page.getByRole('tab', { name: 'Sent' }).click()
  await getButton(page, 'Write a letter').click()
  await app.pickFiles(getButton(page, 'Files'), [await createPdfFile()])
  await page.getByLabel('Subject').fill('Krankmeldung')
  await getButton(page, 'Send').click()
  await expect(row).toContainText('Queued')

  await page.reload()
  await unlockApp(page)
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

  await getButton(page, 'Write').click()
  await getButton(page, /^To /).click()

  const recipientSheet = page.getByRole('dialog')
  await expect(recipientSheet.getByRole('radio')).toHaveText([/Nordlicht Versicherung/])

  await recipientSheet.getByRole('button', { name: 'Close' }).click()
  await getButton(page, 'Close').click()
  await getButton(page, /Arbeitszeugnis/).click()
  await expect(page.getByText('Alles Gute!')).toBeVisible()
  await getButton(page, /^Brief\.pdf/).click()
  await expect(page.getByTestId('pdf-page-1').locator('canvas')).toBeVisible()
})

test('receives a PDF and replies with a file, with receipts on both sides', async ({
  page,
  app,
  member,
  organization,
}) => {
  await organization.linkMember(member)
  const original = await organization.postMessage(member, { subject: 'Bankverbindung' })
  const file = await createPdfFile({ fileName: 'Formular für März.pdf', pageCount: 2 })
  await app.sync()

  await getButton(page, /Bankverbindung/).click()
  await getButton(page, /^Brief\.pdf/).click()
  await expect(page.getByText('Verified · unchanged since it was sent')).toBeVisible()
  await getButton(page, 'Close').click()
  await getButton(page, 'Reply').click()
  await app.pickFiles(getButton(page, 'Files'), [file])
  const releaseUpload = await app.holdRoute('POST /files')
  await getButton(page, 'Send').click()

  const row = getButton(page, /Re: Bankverbindung/)
  await expect(row).toContainText('Uploading')
  await releaseUpload()
  await expect(row).toContainText('Delivered')

  const replies = await organization.listMessages({ direction: 'outbound' })
  expect(replies).toMatchObject([
    { inReplyToId: original.id, attachments: [{ fileName: 'Formular für März.pdf' }] },
  ])
  expect(await organization.downloadFile(replies[0].attachments[0].fileId)).toEqual(file.bytes)

  await organization.markMessageRead(replies[0].id)
  await app.sync()
  await expect(row).toContainText('Read')
  for (const messageId of [original.id, replies[0].id]) {
    const { receipts } = await organization.getMessage(messageId)
    expect(receipts).toMatchObject([{ kind: 'delivered' }, { kind: 'read' }])
    expect(await member.request('GET', `/messages/${messageId}`)).toMatchObject({ receipts })
  }
})
