import { signUp } from '../steps/auth'
import { clickButton, getButton, getHeading, openDialog } from '../steps/controls'
import { receiveMessage } from '../steps/reading'
import { DATABASE_URL, queryDatabase } from '../support/database'
import { expect, test } from '../support/fixtures'

test('11. Feedback', async ({ page, member }) => {
  await clickButton({ page }, 'Settings')
  await clickButton({ page }, 'Feedback')

  await page.getByLabel('Your message').fill('Hallo')
  await clickButton({ page }, 'Send feedback')
  await expect(page.getByRole('alert')).toHaveText('Please write at least 10 characters.')

  await page.getByLabel('Your message').fill('Wo sind die Ordner ?')
  await clickButton({ page }, 'Send feedback')

  await expect(getHeading({ page }, 'Thank you!')).toBeVisible()
  const query = 'select category from feedback where profile_id = $1'
  await expect
    .poll(() => queryDatabase(DATABASE_URL, query, [member.profileId]))
    .toEqual([{ category: 'question' }])
})

test('12. Account deletion', async ({ page, sceneContext }) => {
  const { member } = await receiveMessage(sceneContext)
  await clickButton({ page }, 'Settings')

  await openDialog({ page }, 'Delete account')
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await clickButton({ page }, 'Delete account')

  await expect(getButton({ page }, 'Sign in')).toBeVisible()
  await signUp(sceneContext, { email: member.email })
  await expect(getHeading({ page }, 'No letters yet – link an organization')).toBeVisible()
})
