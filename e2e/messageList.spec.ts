import { createMemberWithFeed } from './support/feed'
import { expect, test } from './support/fixtures'

const HOUR_MS = 3_600_000

test('keeps the mounted rows bounded while scrolling 10,000 messages', async ({
  page,
  app,
  backend,
}) => {
  const messages = Array.from({ length: 10_000 }, (_, index) => ({
    subject: `Brief ${index + 1}`,
    sentAt: new Date(Date.now() - index * HOUR_MS).toISOString(),
  }))
  await app.signIn(await createMemberWithFeed({ page, backend }, messages))
  const rows = page.getByTestId('message-row')
  const rowCounts = []

  for (const fraction of [0.1, 0.5, 0.3, 0.9, 1]) {
    const previousLabel = await rows.first().getAttribute('aria-label')
    await page
      .getByTestId('message-list')
      .evaluate((list, fraction) => (list.scrollTop = list.scrollHeight * fraction), fraction)
    await expect(page.getByLabel(String(previousLabel))).toHaveCount(0)
    rowCounts.push(await rows.count())
  }

  await expect(rows.filter({ hasText: /Brief 99\d\d/ }).first()).toBeAttached()
  expect(Math.max(...rowCounts)).toBeLessThan(40)
})

test('shows a message that arrives while the list is at its top', async ({
  page,
  app,
  organization,
}) => {
  const member = await app.openDemoMailbox()
  await organization.linkMember(member)

  await organization.postMessage(member, { subject: 'Eilige Mitteilung' })
  await app.sync()

  await expect(page.getByRole('button', { name: /Eilige Mitteilung/ })).toBeInViewport({ ratio: 1 })
})

test('includes a message of 00:30 Berlin time in a filter on that day', async ({
  page,
  app,
  backend,
}) => {
  await page.clock.setSystemTime('2026-03-10T12:00:00Z')
  const member = await createMemberWithFeed({ page, backend }, [
    { subject: 'Nach Mitternacht', sentAt: '2026-02-28T23:30:00.000Z' },
    { subject: 'Vor Mitternacht', sentAt: '2026-02-28T22:30:00.000Z' },
  ])
  await app.signIn(member)
  await page.getByRole('tab', { name: 'Archive' }).click()
  await page.getByRole('button', { name: 'Date filter' }).click()
  await page.getByRole('radio', { name: 'Choose dates' }).click()

  await page.getByTestId('react-native-paper-dates-day-2026-2-1').click()
  await page.getByRole('button', { name: 'Show letters' }).click()

  await expect(page.getByRole('button', { name: /Mitternacht/ })).toHaveText([/Nach Mitternacht/])
})

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' })
  test.beforeEach(async ({ page, app, backend }) => {
    await page.clock.setSystemTime('2027-01-08T15:00:00Z')
    const message = { sentAt: '2027-01-08T14:00:00.000Z', replyDueOn: '2027-01-31' }
    await app.signIn(await createMemberWithFeed({ page, backend }, [message]))
  })

  test('shows the calendar day on which a reply is due', async ({ page }) => {
    await expect(page.getByTestId('message-row')).toContainText('Reply by 31 Jan')
  })

  test('updates the dates when the app returns weeks later', async ({ page, app }) => {
    await page.getByText('09:00').waitFor()
    await app.callControl('setForeground', false)
    await page.clock.setSystemTime('2027-02-01T15:00:00Z')

    await app.callControl('setForeground', true)

    await expect(page.getByTestId('message-row')).toContainText(/8 Jan.*Overdue/)
  })
})
