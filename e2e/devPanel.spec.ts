import { createPdfFile } from './support/files'
import { expect, test } from './support/fixtures'

async function openPanel(page) {
  await page.getByRole('button', { name: 'Open dev panel' }).click()
  return page.getByRole('dialog', { name: 'Dev panel' })
}

test('opens the demo mailbox in one click', async ({ page, app }) => {
  await app.open()
  const panel = await openPanel(page)

  await panel.getByRole('button', { name: 'Open demo mailbox' }).click()

  await expect(page.getByText('Beitragsanpassung')).toBeVisible()
})

test('posts a chosen file as an organization', async ({ page, app }) => {
  const member = await app.openDemoMailbox()
  const file = await createPdfFile({ fileName: 'Bescheid für März.pdf' })
  const panel = await openPanel(page)

  await app.pickFiles(panel.getByLabel('File (optional)'), [file])
  await panel.getByLabel('Reply by').fill('2040-03-01')
  await panel.getByRole('button', { name: 'Post letter' }).click()

  await expect(panel.getByText('Delivered at')).toBeVisible()
  expect(await member.findMessage('Ihre Unterlagen')).toMatchObject({
    replyDueOn: '2040-03-01',
    attachments: [{ fileName: 'Bescheid für März.pdf', sizeBytes: file.bytes.length }],
  })
})
