import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  createSession,
  type Parties,
} from '../../../test/factories.ts'
import { runJobsAfter } from '../../../test/notices.ts'
import { dependencies } from '../../../test/server.ts'
import { DAY_MS } from '../../time.ts'
import { noticeJobs } from './jobs.ts'
import { unreadEventJob } from './unreadEvent.ts'

async function listUnreadEventData({ organization }: Parties) {
  const { body } = await organization.client.get('/org/v1/events').expect(200)
  return body.events.filter(({ type }) => type === 'message.unread').map(({ data }) => data)
}

test('tells the organization about a message that is unread after 14 days', async () => {
  const parties = await createConnection()
  const { id: messageId } = await createInboundMessage(parties)

  await runJobsAfter(14 * DAY_MS)

  const { connectionId, memberReference } = parties
  expect(await listUnreadEventData(parties)).toEqual([{ messageId, connectionId, memberReference }])
})

test('reports nothing for a message that is read after 13 days', async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)
  await runJobsAfter(13 * DAY_MS)
  const { client } = await createSession(parties.member.profileId)
  await client.post(`/messages/${message.id}/read`)

  await runJobsAfter(DAY_MS)

  expect(await listUnreadEventData(parties)).toEqual([])
})

test('reports a message that the member deleted unread', async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)
  await parties.member.client.patch(`/messages/${message.id}`).send({ deletedByMember: true })

  await runJobsAfter(14 * DAY_MS)

  expect(await listUnreadEventData(parties)).toHaveLength(1)
})

test('reports a message once when the job runs twice', async () => {
  const parties = await createConnection()
  const { id: messageId } = await createInboundMessage(parties)

  await Promise.all([
    unreadEventJob.run(dependencies, { messageId }),
    unreadEventJob.run(dependencies, { messageId }),
  ])

  expect(await listUnreadEventData(parties)).toHaveLength(1)
})

test.each(noticeJobs)('$name succeeds when its rows are erased', async (job) => {
  const payload = { messageId: randomUUID(), organizationId: randomUUID() }

  await expect(job.run(dependencies, payload)).resolves.toBeUndefined()
})
