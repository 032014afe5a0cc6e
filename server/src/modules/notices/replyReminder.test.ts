import { beforeEach, expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  createOutboundMessage,
  type Parties,
} from '../../../test/factories.ts'
import { listMailSubjects, runJobsAfter } from '../../../test/notices.ts'
import { dependencies } from '../../../test/server.ts'

// The clock only moves forward, so each test gets a year of its own.
let year = new Date().getUTCFullYear()

function runJobsAt(monthAndTime: string) {
  return runJobsAfter(
    Date.parse(`${year}-${monthAndTime}Z`) - dependencies.getCurrentTime().getTime(),
  )
}

async function createDueMessage(monthAndDay = '01-31') {
  const parties = await createConnection()
  const { id } = await createInboundMessage(parties, { replyDueOn: `${year}-${monthAndDay}` })
  await parties.member.client.post(`/messages/${id}/read`).expect(200)
  return { parties, messageId: id }
}

function updateMessage({ member }: Parties, messageId: string, update: object) {
  return member.client.patch(`/messages/${messageId}`).send(update).expect(204)
}

beforeEach(() => {
  year += 1
  return runJobsAt('01-01T12:00')
})

test.each([
  ['in winter', '01-31', '01-28T06:58', '01-28T07:00'],
  ['in summer', '07-02', '06-29T05:58', '06-29T06:00'],
])(
  'reminds three days before at 08:00 Berlin time %s',
  async (_season, dueDay, earlierTime, reminderTime) => {
    const { parties } = await createDueMessage(dueDay)
    await runJobsAt(earlierTime)
    const earlierSubjects = listMailSubjects(parties.member.email)

    await runJobsAt(reminderTime)

    expect(earlierSubjects).toEqual([])
    expect(listMailSubjects(parties.member.email)).toEqual(['Reminder: your reply is due soon'])
  },
)

test.each<[string, (parties: Parties, messageId: string) => Promise<unknown>]>([
  ['answered', (parties, id) => createOutboundMessage(parties, { inReplyToId: id })],
  ['dismissed', (parties, id) => updateMessage(parties, id, { replyDismissed: true })],
  ['deleted', (parties, id) => updateMessage(parties, id, { deletedByMember: true })],
  [
    'on a revoked connection',
    ({ member, connectionId }) => member.client.delete(`/connections/${connectionId}`),
  ],
])('does not remind of a message that is %s', async (_description, settleMessage) => {
  const { parties, messageId } = await createDueMessage()
  await settleMessage(parties, messageId)

  await runJobsAt('01-28T07:00')

  expect(listMailSubjects(parties.member.email)).toEqual([])
})

test('does not remind of a message that arrives less than three days before it is due', async () => {
  const { parties } = await createDueMessage('01-03')

  await runJobsAt('01-02T12:00')

  expect(listMailSubjects(parties.member.email)).toEqual([])
})

test('drops a reminder that is delayed until the due day has ended in Berlin', async () => {
  const { parties } = await createDueMessage()

  await runJobsAt('01-31T23:30')

  expect(listMailSubjects(parties.member.email)).toEqual([])
})

test('reminds once of two messages that are due on the same day', async () => {
  const { parties } = await createDueMessage()
  const { id } = await createInboundMessage(parties, { replyDueOn: `${year}-01-31` })
  await parties.member.client.post(`/messages/${id}/read`)

  await runJobsAt('01-28T07:00')

  expect(listMailSubjects(parties.member.email)).toEqual(['Reminder: your reply is due soon'])
})
