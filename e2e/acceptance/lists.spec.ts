import { expect, test } from '../support/fixtures'

test('1. Fresh install, link an organization', async ({ page, app }) => {
  await app.signInAsNewMember()

  await page.getByRole('tab', { name: 'Inbox' }).click()

  await expect(page.getByText('No letters yet – link an organization')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Link organization' })).toBeVisible()
})
