import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest'

import { queryAsSystem } from '../../../test/database.ts'
import {
  createConnection,
  createInboundMessage,
  createMember,
  createSession,
  type Parties,
} from '../../../test/factories.ts'
import { openPushStream, registerPushToken, setPushEnabled } from '../../../test/pushStream.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import { createApp } from '../../app.ts'
import { startHttpServer } from '../../httpServer.ts'
import { MINUTE_MS, SECOND_MS } from '../../time.ts'
import { startStreamHub } from './streamHub.ts'

const SYNC_FRAME = 'event: sync\ndata: {}\n\n'

afterEach(() => void vi.useRealTimers())

async function enablePush(parties: Parties) {
  await setPushEnabled(parties.member, true)
  await registerPushToken(parties.member)
  return parties
}

async function startSecondInstance() {
  const streamHub = await startStreamHub(dependencies)
  const app = createApp({ ...dependencies, streamHub })
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 })
  onTestFinished(server.close)
  return { streamHub, url: `http://127.0.0.1:${server.port}` }
}

describe('the connection', () => {
  test('is uncompressed, and neither cached nor buffered by proxies', async () => {
    const { headers } = await openPushStream(await createMember())

    expect(headers).not.toHaveProperty('content-encoding')
    expect(headers).toMatchObject({
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-store',
      'x-accel-buffering': 'no',
    })
  })

  test('gets a comment at once and a heartbeat after 20 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
    const stream = await openPushStream(await createMember())

    vi.advanceTimersByTime(20 * SECOND_MS)

    expect(await stream.waitForText('heartbeat')).toBe(': connected\n\n: heartbeat\n\n')
  })

  test('holds no database connection', async () => {
    const member = await createMember()
    await Promise.all(Array.from({ length: 40 }, () => openPushStream(member)))

    const response = await member.client.get('/profile')

    expect(response.status).toBe(200)
  })

  test('ends when the access token expires', async () => {
    const member = await createMember()
    advanceClock(14 * MINUTE_MS)
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    const stream = await openPushStream(member)
    await member.client.get('/profile')

    vi.advanceTimersByTime(MINUTE_MS)

    expect(await stream.ended).toBe(true)
  })

  test('ends when its session is revoked', async () => {
    const member = await createMember()
    const stream = await openPushStream(member)

    await member.client.delete('/auth/session').expect(204)

    expect(await stream.ended).toBe(true)
  })

  test('stays open when another session of the member is revoked', async () => {
    const parties = await enablePush(await createConnection())
    const otherSession = await createSession(parties.member.profileId)
    const stream = await openPushStream(parties.member)

    await otherSession.client.delete('/auth/session').expect(204)

    const message = await createInboundMessage(parties)
    expect(await stream.waitForText('event: message')).toContain(message.id)
  })

  test('ends at shutdown', async () => {
    const { streamHub, url } = await startSecondInstance()
    const stream = await openPushStream(await createMember(), url)

    await streamHub.close()

    expect(await stream.ended).toBe(true)
  })

  test('ends at once when it is opened during shutdown', async () => {
    const { streamHub, url } = await startSecondInstance()
    await streamHub.close()

    const stream = await openPushStream(await createMember(), url)

    expect(await stream.ended).toBe(true)
  })
})

describe('the sync event', () => {
  test.each<[string, (parties: Parties, messageId: string) => Promise<unknown>]>([
    ['a delivery', (parties) => createInboundMessage(parties)],
    ['a read', ({ member }, id) => member.client.post(`/messages/${id}/read`)],
    [
      'a deletion',
      ({ member }, id) => member.client.patch(`/messages/${id}`).send({ deletedByMember: true }),
    ],
    [
      'a new folder',
      ({ member }) => member.client.post('/folders').send({ id: randomUUID(), name: 'Steuer' }),
    ],
    ['a new connection', ({ member }) => createConnection({ member })],
    [
      'a revocation',
      ({ member, connectionId }) => member.client.delete(`/connections/${connectionId}`),
    ],
  ])('follows %s, without a push token', async (_description, changeMailbox) => {
    const parties = await createConnection()
    const message = await createInboundMessage(parties)
    const stream = await openPushStream(parties.member)

    await changeMailbox(parties, message.id)

    expect(await stream.waitForText('event:')).toContain(SYNC_FRAME)
  })
})

describe('the message event', () => {
  test("holds exactly the message id and the organization's name", async () => {
    const parties = await enablePush(await createConnection())
    const stream = await openPushStream(parties.member)

    const { id } = await createInboundMessage(parties)

    expect(await stream.waitForText(id)).toContain(
      `event: message\ndata: {"messageId":"${id}","organizationName":"Havelwerk GmbH"}\n\n`,
    )
  })

  test.each<[string, (parties: Parties, earlierId: string) => Promise<unknown>]>([
    [
      'after the push token is deleted',
      async (parties) => {
        await parties.member.client.delete('/push-token').expect(204)
        await createInboundMessage(parties)
      },
    ],
    [
      'while pushEnabled is off',
      async (parties) => {
        await setPushEnabled(parties.member, false)
        await createInboundMessage(parties)
      },
    ],
    ['for a repeated post', (parties, id) => createInboundMessage(parties, { id })],
    ["for another member's message", async () => createInboundMessage(await createConnection())],
  ])('is not sent %s', async (_description, postUnannouncedMessage) => {
    const parties = await createConnection()
    const earlierMessage = await createInboundMessage(parties)
    await enablePush(parties)
    const stream = await openPushStream(parties.member)

    await postUnannouncedMessage(parties, earlierMessage.id)

    await parties.member.client.delete('/auth/session')
    await stream.ended
    expect(stream.getText()).not.toContain('event: message')
  })
})

test('keeps one push token per session', async () => {
  const member = await createMember()
  await registerPushToken(member)

  await member.client.put('/push-token').send({ token: 'other', platform: 'android' })

  const rows = await queryAsSystem(
    sql`select platform from push_tokens where profile_id = ${member.profileId}`,
  )
  expect(rows).toEqual([{ platform: 'android' }])
})
