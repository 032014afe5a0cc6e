import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  createMember,
  createOutboundMessage,
} from '../../../test/factories.ts'
import { dependencies } from '../../../test/server.ts'
import { markMessageRead } from './service.ts'

async function createReceivedMessage() {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)
  return { parties, message, client: parties.member.client, url: `/messages/${message.id}` }
}

async function createFolderId(client) {
  const response = await client.post('/folders').send({ id: randomUUID(), name: 'Steuer' })
  return response.body.id
}

describe('reading', () => {
  test('is not recorded by GET', async () => {
    const { client, url } = await createReceivedMessage()
    await client.get(url)

    const response = await client.get(url)

    expect(response.body).toMatchObject({ status: 'delivered', readAt: null })
  })

  test('concurrently yields one receipt and one organization event', async () => {
    const { parties, client, url } = await createReceivedMessage()

    const responses = await Promise.all(Array.from({ length: 8 }, () => client.post(`${url}/read`)))

    const { body: feed } = await parties.organization.client.get('/org/v1/events')
    expect(responses.map(({ body }) => body)).toEqual(Array(8).fill(responses[0].body))
    expect(feed.events).toMatchObject([{ type: 'connection.created' }, { type: 'message.read' }])
  })

  test('is never dated before delivery by a slow clock', async () => {
    const { parties, message } = await createReceivedMessage()
    const slowInstance = { ...dependencies, getCurrentTime: () => new Date(0) }

    const { readAt } = await markMessageRead(slowInstance, parties.member, message.id)

    expect(readAt).toBe(message.deliveredAt)
  })

  test("cannot be recorded by the member for the member's own message", async () => {
    const parties = await createConnection()
    const { id } = await createOutboundMessage(parties)

    const response = await parties.member.client.post(`/messages/${id}/read`)

    expect(response.status).toBe(400)
  })

  test('cannot be recorded by the organization for its own message', async () => {
    const { parties, url } = await createReceivedMessage()

    const response = await parties.organization.client.post(`/org/v1${url}/read`)

    expect(response.status).toBe(400)
  })
})

describe('PATCH /messages/:id', () => {
  test('changes only the given fields', async () => {
    const { client, url } = await createReceivedMessage()
    const folderId = await createFolderId(client)
    await client.patch(url).send({ folderId })

    await client.patch(url).send({ replyDismissed: true }).expect(204)

    expect((await client.get(url)).body).toMatchObject({ folderId, replyDismissed: true })
  })

  test('takes a message out of its folder with null', async () => {
    const { client, url } = await createReceivedMessage()
    await client
      .patch(url)
      .send({ folderId: await createFolderId(client) })
      .expect(204)

    await client.patch(url).send({ folderId: null })

    expect((await client.get(url)).body.folderId).toBeNull()
  })

  test('ignores content and read state', async () => {
    const { client, url } = await createReceivedMessage()

    await client.patch(url).send({ subject: 'Anders', readAt: '2027-01-08T07:12:00.000Z' })

    expect((await client.get(url)).body).toMatchObject({
      subject: 'Entgeltabrechnung',
      readAt: null,
    })
  })

  test("returns 404 for another member's folder", async () => {
    const { client, url } = await createReceivedMessage()
    const otherMember = await createMember()

    const response = await client
      .patch(url)
      .send({ folderId: await createFolderId(otherMember.client) })

    expect(response.status).toBe(404)
  })
})

describe('a deleted message', () => {
  async function createDeletedMessage() {
    const received = await createReceivedMessage()
    await received.client.patch(received.url).send({ deletedByMember: true }).expect(204)
    return received
  }

  test.each([
    ['getting it', 404, (client, url) => client.get(url)],
    ['reading it', 404, (client, url) => client.post(`${url}/read`)],
    ['filing it', 404, (client, url) => client.patch(url).send({ folderId: null })],
    ['deleting it again', 204, (client, url) => client.patch(url).send({ deletedByMember: true })],
  ])('answers %s with %i', async (_description, expectedStatus, sendRequest) => {
    const { client, url } = await createDeletedMessage()

    const response = await sendRequest(client, url)

    expect(response.status).toBe(expectedStatus)
  })

  test('can be restored', async () => {
    const { client, url } = await createDeletedMessage()

    await client.patch(url).send({ deletedByMember: false })

    expect((await client.get(url)).body.deletedByMember).toBe(false)
  })

  test('is unchanged for the organization', async () => {
    const { parties, message, url } = await createDeletedMessage()

    const response = await parties.organization.client.get(`/org/v1${url}`)

    expect(response.body).toEqual(message)
  })
})

test.each([
  ['read', (client, url) => client.post(`${url}/read`)],
  [
    'filed',
    async (client, url) => client.patch(url).send({ folderId: await createFolderId(client) }),
  ],
  ['deleted', (client, url) => client.patch(url).send({ deletedByMember: true })],
])('a message on a revoked connection can be %s', async (_description, sendRequest) => {
  const { parties, client, url } = await createReceivedMessage()
  await client.delete(`/connections/${parties.connectionId}`).expect(204)

  const response = await sendRequest(client, url)

  expect(response.ok).toBe(true)
})
