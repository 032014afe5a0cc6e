import { expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  createOrganization,
  createOutboundMessage,
  type Organization,
} from '../../../test/factories.ts'
import { listAllItems } from '../../../test/pages.ts'

async function getEventPage(organization: Organization, cursor?: string) {
  const response = await organization.client.get('/org/v1/events').query({ cursor }).expect(200)
  return response.body
}

/** Appends one `connection.created` event and `messageCount` `message.read` events. */
async function linkAndReadMessages(organization: Organization, messageCount: number) {
  const parties = await createConnection({ organization })
  for (let index = 0; index < messageCount; index++) {
    const message = await createInboundMessage(parties)
    await parties.member.client.post(`/messages/${message.id}/read`).expect(200)
  }
}

async function pollEventsUntil(organization: Organization, completion: Promise<unknown>) {
  let isComplete = false
  void completion.finally(() => (isComplete = true))
  const pages = [await getEventPage(organization)]
  let isLastPage = false
  while (!isLastPage) {
    const wasComplete = isComplete
    const page = await getEventPage(organization, pages.at(-1).cursor)
    pages.push(page)
    isLastPage = wasComplete && !page.hasMore
  }
  return pages.flatMap((page) => page.events)
}

test('reports each step with ids and the reference, and no content', async () => {
  const parties = await createConnection()
  const { member, organization, connectionId, memberReference } = parties
  const message = await createInboundMessage(parties)
  await member.client.post(`/messages/${message.id}/read`)
  const reply = await createOutboundMessage(parties)
  await member.client.delete(`/connections/${connectionId}`)

  const events = await listAllItems(organization, 'events')

  expect(events.map(({ type, data }) => [type, data])).toEqual([
    ['connection.created', { connectionId, memberReference }],
    ['message.read', { connectionId, memberReference, messageId: message.id }],
    ['message.received', { connectionId, memberReference, messageId: reply.id }],
    ['connection.revoked', { connectionId, memberReference }],
  ])
})

test("omits the member's events with another organization", async () => {
  const { member, organization, connectionId } = await createConnection()
  await createConnection({ member })

  const events = await listAllItems(organization, 'events')

  expect(events).toMatchObject([{ data: { connectionId } }])
})

test('returns the same cursor when nothing is new', async () => {
  const { organization } = await createConnection()
  const { cursor } = await getEventPage(organization)

  const page = await getEventPage(organization, cursor)

  expect(page).toEqual({ events: [], cursor, hasMore: false })
})

test('skips and repeats nothing under concurrent writers', async () => {
  const organization = await createOrganization()
  const writers = Array.from({ length: 12 }, () => linkAndReadMessages(organization, 19))

  const events = await pollEventsUntil(organization, Promise.all(writers))

  expect(events).toHaveLength(240)
  expect(events).toEqual(await listAllItems(organization, 'events'))
})
