import { createConnection, createMessage } from '../../../dev/testing/factories'
import { getReplyChip, listRowChips } from './messageChips'

const connection = createConnection()
const dueMessage = createMessage(connection, { replyDueOn: '2027-01-31' })
const today = '2027-01-08'

test.each([
  ['2027-01-08', 'Reply by 31 Jan'],
  ['2027-01-31', 'Reply by today'],
  ['2027-02-01', 'Overdue · reply was due 31 Jan'],
  ['2028-01-08', 'Overdue · reply was due 31 January 2027'],
])('on %s a reply due on 31 January 2027 reads "%s"', (date, expectedLabel) => {
  expect(getReplyChip(dueMessage, date)?.label).toBe(expectedLabel)
})

test('counts the remaining days in the detailed chip', () => {
  expect(getReplyChip(dueMessage, today, true)?.label).toBe('Reply by 31 January · 23 days left')
})

test('replaces the due date once the message is answered', () => {
  const message = { ...dueMessage, repliedAt: '2027-01-05T10:00:00.000Z' }

  expect(getReplyChip(message, today)?.label).toBe('Replied')
})

test('shows no due date once the message is marked as done', () => {
  expect(getReplyChip({ ...dueMessage, replyDismissed: true }, today)).toBeNull()
})

test.each([
  ['sent', null, ['Delivered']],
  ['sent', '2027-01-05T10:00:00.000Z', ['Read']],
  ['archive', null, ['Sent', 'Steuer']],
] as const)(
  'the %s list labels an outbound message read at %s %j',
  (variant, readAt, expectedLabels) => {
    const message = createMessage(connection, { direction: 'outbound', readAt })

    const chips = listRowChips(message, { variant, today, folderName: 'Steuer' })

    expect(chips.map(({ label }) => label)).toEqual(expectedLabels)
  },
)
