import {
  formatCalendarDate,
  formatDateTime,
  formatExactDateTime,
  formatRowDate,
} from './formatDate'
import { i18n } from './index'

beforeEach(() => i18n.changeLanguage('en'))

test.each([
  ['2027-01-08T08:12', '08:12'],
  ['2027-01-08T00:05', '00:05'],
  ['2027-01-07T23:55', 'Thu'],
  ['2027-01-02T08:00', 'Sat'],
  ['2027-01-01T12:00', '1 Jan'],
  ['2026-12-18T12:00', '18 Dec'],
  ['2026-11-30T12:00', '30 Nov 2026'],
])('formats the row date %s as %j on 8 January 2027', (localTime, expectedText) => {
  expect(formatRowDate(localTime, new Date('2027-01-08T09:41'))).toBe(expectedText)
})

test('follows a language change after a formatter was cached', async () => {
  const englishText = formatDateTime('2027-01-08T08:12')

  await i18n.changeLanguage('de')

  expect(englishText).toBe('8 January 2027, 08:12')
  expect(formatDateTime('2027-01-08T08:12')).toBe('8. Januar 2027, 08:12')
})

test('includes the seconds and a time zone in an exact time', () => {
  expect(formatExactDateTime('2027-01-04T10:02:17')).toMatch(/^4 January 2027, 10:02:17 \S+$/)
})

test.each([
  ['short', '31 Jan'],
  ['long', '31 January'],
  ['full', '31 January 2027'],
])('formats a calendar date in the %s style', (style, expectedText) => {
  expect(formatCalendarDate('2027-01-31', style)).toBe(expectedText)
})
