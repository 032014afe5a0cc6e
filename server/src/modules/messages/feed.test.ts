import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { queryAsSystem } from '../../../test/database.ts'
import {
  createConnection,
  createInboundMessage,
  createMember,
  createOutboundMessage,
  type Member,
} from '../../../test/factories.ts'
import { dependencies } from '../../../test/server.ts'
import { changedMessagesQuery } from './feed.ts'
import { FeedPageSchema } from './schemas.ts'

async function getPage(member: Member, query = {}) {
  const response = await member.client.get('/messages').query(query).expect(200)
  return response.body
}

function listIds(messages: { id: string }[]) {
  return messages.map(({ id }) => id)
}

test('serializes exactly the fields of the response schema', async () => {
  const parties = await createConnection()
  await createInboundMessage(parties, { subject: '"}, Größe 📬', replyDueOn: '2099-03-01' })
  await createOutboundMessage(parties)

  const page = await getPage(parties.member)

  expect(FeedPageSchema.parse(page)).toEqual(page)
})

test('lists both directions with the body and without receipts', async () => {
  const parties = await createConnection()
  await createInboundMessage(parties, { replyDueOn: '2099-03-01' })
  await createOutboundMessage(parties)

  const page = await getPage(parties.member)

  expect(page.messages).toMatchObject([
    { direction: 'inbound', body: 'Guten Tag', replyDueOn: '2099-03-01' },
    { direction: 'outbound', body: '', attachments: [{ fileName: 'Brief.pdf' }] },
  ])
  expect(page.messages[0]).not.toHaveProperty('receipts')
})

test('returns the same cursor when nothing changed', async () => {
  const parties = await createConnection()
  await createInboundMessage(parties)
  const { cursor } = await getPage(parties.member)

  const page = await getPage(parties.member, { since: cursor })

  expect(page).toEqual({ messages: [], deletedMessageIds: [], cursor, hasMore: false })
})

test('lists a message again once the organization has read it', async () => {
  const parties = await createConnection()
  const { id } = await createOutboundMessage(parties)
  await createInboundMessage(parties)
  const { cursor } = await getPage(parties.member)
  await parties.organization.client.post(`/org/v1/messages/${id}/read`)

  const page = await getPage(parties.member, { since: cursor })

  expect(page.messages).toMatchObject([{ id, status: 'read' }])
})

test('lists only the id of a deleted message', async () => {
  const parties = await createConnection()
  const { id } = await createInboundMessage(parties)
  await parties.member.client.patch(`/messages/${id}`).send({ deletedByMember: true })

  expect(await getPage(parties.member)).toMatchObject({ messages: [], deletedMessageIds: [id] })
})

test('pages between two messages that one transaction changed', async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)
  const reply = await createOutboundMessage(parties, { inReplyToId: message.id })

  const firstPage = await getPage(parties.member, { limit: 1 })
  const lastPage = await getPage(parties.member, { limit: 1, since: firstPage.cursor })

  expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false])
  expect(new Set(listIds([...firstPage.messages, ...lastPage.messages]))).toEqual(
    new Set([message.id, reply.id]),
  )
})

test.each([
  ['limit', 0],
  ['limit', 1_001],
  ['since', '2027-01-08'],
])('returns a field error for %s=%s', async (path, value) => {
  const { client } = await createMember()

  const response = await client.get('/messages').query({ [path]: value })

  expect(response.body).toMatchObject({ code: 'validation_failed', issues: [{ path }] })
})

test('skips nothing under eight concurrent writers', async () => {
  const member = await createMember()
  const writers = await Promise.all(Array.from({ length: 8 }, () => createConnection({ member })))
  const postedIds: string[] = []
  let isWriting = true
  const writing = Promise.all(
    writers.map(async (parties) => {
      for (let index = 0; index < 25; index++) {
        postedIds.push((await createInboundMessage(parties)).id)
      }
    }),
  ).finally(() => (isWriting = false))

  const pages = [await getPage(member)]
  while (isWriting) pages.push(await getPage(member, { since: pages.at(-1).cursor }))
  await writing
  pages.push(await getPage(member, { since: pages.at(-1).cursor }))

  expect(pages.flatMap((page) => listIds(page.messages)).toSorted()).toEqual(postedIds.toSorted())
})

test.each(['force_custom_plan', 'force_generic_plan'])(
  'reads a large mailbox in index order from the cursor with %s',
  async (planCacheMode) => {
    const parties = await createConnection()
    const { profileId } = parties.member
    const { id } = await createInboundMessage(parties)
    await queryAsSystem(sql`
    insert into messages (id, profile_id, organization_id, connection_id, direction,
      encrypted_content, delivered_at, change_sequence)
    select gen_random_uuid(), profile_id, organization_id, connection_id, direction,
      encrypted_content, delivered_at, generate_series(1, 10000)
    from messages where id = ${id}`)
    await queryAsSystem(sql`analyze messages`)

    const { rows } = await dependencies.database.runAs(parties.member, async (transaction) => {
      // Executing the query once prepares it on this connection.
      await changedMessagesQuery(transaction).execute({ profileId, position: 0, id, limit: 1 })
      await transaction.execute(sql.raw(`set local plan_cache_mode = ${planCacheMode}`))
      return transaction.execute(
        sql.raw(`explain execute changed_messages('${profileId}', 5000, '${id}', 51)`),
      )
    })

    const plan = rows.map((row) => row['QUERY PLAN']).join('\n')
    expect(plan).toMatch(/Index Scan using messages_feed .*\n\s*Index Cond: .*change_sequence/)
    expect(plan).not.toContain('Sort')
  },
)
