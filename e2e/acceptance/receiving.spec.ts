import { clickButton, getButton } from '../steps/controls'
import { getPdfPage, openMessage, receiveMessage } from '../steps/reading'
import { expect, test } from '../support/fixtures'

test('4. Incoming letter', async ({ page, app, organization }) => {
  await app.callControl('setNotificationPermission', 'granted')
  const member = await app.signInAsNewMember({ pushEnabled: true })
  await organization.linkMember(member)

  const message = await organization.postMessage(member, { subject: 'Lohnsteuerbescheinigung' })

  const row = getButton({ page }, /Lohnsteuerbescheinigung/)
  await expect(row.getByTestId('unread-dot')).toBeVisible()
  const payload = { messageId: message.id, organizationName: 'Havelwerk GmbH' }
  await expect
    .poll(async () => (await app.callControl('listNotifications')).map(({ target }) => target))
    .toEqual([{ kind: 'message', payload }])
})

test('5. Opening a letter', async ({ page, sceneContext }) => {
  const { organization, message } = await receiveMessage(sceneContext)
  const row = getButton({ page }, /Entgeltabrechnung/)
  await row.getByTestId('unread-dot').waitFor()

  await row.click()
  await clickButton({ page }, 'Back')

  await expect(row).toBeVisible()
  await expect(row.getByTestId('unread-dot')).toBeHidden()
  await expect
    .poll(async () => (await organization.getMessage(message.id)).receipts)
    .toMatchObject([
      { kind: 'delivered' },
      { kind: 'read', at: expect.stringMatching(/^\d{4}-.+Z$/) },
    ])
})

test('9. Altered file', async ({ page, app, sceneContext }) => {
  const { message } = await receiveMessage(sceneContext)
  await openMessage(sceneContext, message)
  await clickButton({ page }, 'Download Brief.pdf')
  await getButton({ page }, /^Brief\.pdf.*Verified/).waitFor()
  await app.callControl('alterStoredFiles')

  await clickButton({ page }, /^Brief\.pdf/)

  await expect(page.getByRole('alert')).toContainText('Altered')
  await expect(getPdfPage({ page })).toBeVisible()
})
