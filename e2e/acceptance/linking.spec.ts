import { clickButton, getButton } from '../steps/controls'
import { submitCode } from '../steps/linking'
import { expect, test } from '../support/fixtures'

test('1. Fresh install, link an organization', async ({ page, app }) => {
  await app.signInAsNewMember()

  await page.getByRole('tab', { name: 'Inbox' }).click()

  await expect(page.getByText('No letters yet – link an organization')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Link organization' })).toBeVisible()
})

test('2. Valid invitation code', async ({ page, app, sceneContext, organization }) => {
  await app.signInAsNewMember()
  const { code } = await organization.createInvitation()

  await clickButton({ page }, 'Link organization')
  await submitCode(sceneContext, code)
  await clickButton({ page }, 'Connect')

  await expect(getButton({ page }, /^Havelwerk GmbH/)).toContainText('Active')
  const { invitations } = await organization.request('GET', '/org/v1/invitations')
  expect(invitations).toMatchObject([{ redeemedAt: expect.any(String) }])
})

test('3. Reused invitation code', async ({ page, backend, sceneContext, member, organization }) => {
  const { code } = await organization.createInvitation()
  const otherMember = await backend.createMember()
  await otherMember.request('POST', '/connections', { code })

  await clickButton({ page }, 'Link organization')
  await submitCode(sceneContext, code)

  await expect(page.getByRole('alert')).toContainText('Invalid or used code')
  expect(await member.request('GET', '/connections')).toEqual({ connections: [] })
})
