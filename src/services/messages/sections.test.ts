import { createConnection, createMessage } from '../../../dev/testing/factories'
import { getSectionTitle } from './sections'

const connection = createConnection()
const messages = [
  '2027-01-08T08:12',
  '2027-01-04T00:30',
  '2027-01-03T23:30',
  '2026-12-18T10:00',
  '2025-12-18T10:00',
].map((localTime) => createMessage(connection, { sentAt: new Date(localTime).toISOString() }))

const listTitles = (today: string) =>
  messages.map((_, index) => getSectionTitle(messages, index, today))

test('keeps Monday in this week until Sunday', () => {
  expect(listTitles('2027-01-10')).toEqual([
    'This week',
    null,
    'January 2027',
    'December 2026',
    'December 2025',
  ])
})

test('moves the week into its month on the next Monday', () => {
  expect(listTitles('2027-01-11')).toEqual([
    'January 2027',
    null,
    null,
    'December 2026',
    'December 2025',
  ])
})
