import { describe, expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  createSession,
  type Parties,
} from '../../../test/factories.ts'
import { simulateMailOutage } from '../../../test/mailOutage.ts'
import { listMailSubjects, runJobsAfter } from '../../../test/notices.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time.ts'
import { unreadNoticeJob } from './unreadMails.ts'

const NOTICE = 'New mail in your Siegelpost mailbox'
const REMINDER = 'Reminder: unread mail in your Siegelpost mailbox'

async function createUnreadMessage() {
  const parties = await createConnection()
  const { id } = await createInboundMessage(parties)
  return { parties, member: parties.member, messageId: id }
}

async function markRead({ member }: Parties, messageId: string) {
  const { client } = await createSession(member.profileId)
  await client.post(`/messages/${messageId}/read`).expect(200)
}

describe('the notice', () => {
  test.each([
    ['is not sent', 14, []],
    ['is sent', 15, [NOTICE]],
  ])('%s after %i minutes unread', async (_description, minuteCount, expectedSubjects) => {
    const { member } = await createUnreadMessage()

    await runJobsAfter(minuteCount * MINUTE_MS)

    expect(listMailSubjects(member.email)).toEqual(expectedSubjects)
  })

  test("goes to the contact address in the member's language", async () => {
    const { member } = await createUnreadMessage()
    const contactEmail = 'privat@example.org'
    await member.client
      .put('/profile')
      .send({ displayName: 'Erika', contactEmail, locale: 'de', pushEnabled: false })

    await runJobsAfter(15 * MINUTE_MS)

    expect(listMailSubjects(contactEmail)).toEqual(['Neue Post in Ihrem Siegelpost-Postfach'])
  })

  test.each([
    ['the message is read', (client, id) => client.post(`/messages/${id}/read`).expect(200)],
    [
      'the message is deleted',
      (client, id) => client.patch(`/messages/${id}`).send({ deletedByMember: true }).expect(204),
    ],
    [
      'the account is deleted',
      (client) => client.delete('/account').send({ confirmation: 'DELETE' }).expect(204),
    ],
  ])('is not sent once %s', async (_description, sendRequest) => {
    const { member, messageId } = await createUnreadMessage()
    await sendRequest(member.client, messageId)

    await runJobsAfter(15 * MINUTE_MS)

    expect([...listMailSubjects(member.email), ...listMailSubjects('')]).not.toContain(NOTICE)
  })

  test('is sent once for messages that arrive together', async () => {
    const { parties, member } = await createUnreadMessage()
    await createInboundMessage(parties)

    await runJobsAfter(15 * MINUTE_MS)
    await runJobsAfter(2 * HOUR_MS)

    expect(listMailSubjects(member.email)).toEqual([NOTICE])
  })

  test('is sent once by concurrent runs of its job', async () => {
    const { member, messageId } = await createUnreadMessage()
    advanceClock(15 * MINUTE_MS)

    await Promise.all(
      Array.from({ length: 4 }, () => unreadNoticeJob.run(dependencies, { messageId })),
    )

    expect(listMailSubjects(member.email)).toEqual([NOTICE])
  })

  test('is sent by the retry after a mail outage', async () => {
    const { member, messageId } = await createUnreadMessage()
    advanceClock(15 * MINUTE_MS)
    const endOutage = simulateMailOutage()
    await expect(unreadNoticeJob.run(dependencies, { messageId })).rejects.toThrow('unavailable')
    endOutage()

    await unreadNoticeJob.run(dependencies, { messageId })

    expect(listMailSubjects(member.email)).toEqual([NOTICE])
  })
})

describe('a message that arrives within an hour of a notice', () => {
  async function createDeferredMessage() {
    const { parties, member } = await createUnreadMessage()
    await runJobsAfter(15 * MINUTE_MS)
    const { id } = await createInboundMessage(parties)
    await runJobsAfter(58 * MINUTE_MS)
    return { parties, member, messageId: id }
  }

  test('is not announced within that hour', async () => {
    const { member } = await createDeferredMessage()

    expect(listMailSubjects(member.email)).toEqual([NOTICE])
  })

  test('is announced after that hour', async () => {
    const { member } = await createDeferredMessage()

    await runJobsAfter(2 * MINUTE_MS)

    expect(listMailSubjects(member.email)).toEqual([NOTICE, NOTICE])
  })

  test('is not announced if it is read meanwhile', async () => {
    const { parties, member, messageId } = await createDeferredMessage()
    await markRead(parties, messageId)

    await runJobsAfter(2 * MINUTE_MS)

    expect(listMailSubjects(member.email)).toEqual([NOTICE])
  })
})

describe('the reminder', () => {
  test.each([
    ['is not sent', 6, [NOTICE]],
    ['is sent', 7, [NOTICE, REMINDER]],
  ])('%s after %i days unread', async (_description, dayCount, expectedSubjects) => {
    const { member } = await createUnreadMessage()
    await runJobsAfter(15 * MINUTE_MS)

    await runJobsAfter(dayCount * DAY_MS)

    expect(listMailSubjects(member.email)).toEqual(expectedSubjects)
  })

  test('is not sent once the message is read', async () => {
    const { parties, member, messageId } = await createUnreadMessage()
    await runJobsAfter(15 * MINUTE_MS)
    await markRead(parties, messageId)

    await runJobsAfter(7 * DAY_MS)

    expect(listMailSubjects(member.email)).toEqual([NOTICE])
  })

  test('is sent once for messages of one day', async () => {
    const { parties, member } = await createUnreadMessage()
    await runJobsAfter(5 * HOUR_MS)
    await createInboundMessage(parties)
    await runJobsAfter(2 * HOUR_MS)

    await runJobsAfter(7 * DAY_MS - 7 * HOUR_MS)
    await runJobsAfter(DAY_MS)

    expect(listMailSubjects(member.email)).toEqual([NOTICE, NOTICE, REMINDER])
  })
})
