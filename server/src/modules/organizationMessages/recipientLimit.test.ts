import { expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  postInboundMessage,
} from '../../../test/factories.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import { SECOND_MS } from '../../time.ts'

dependencies.settings.recipientMessagesPerMinute = 2

async function createRecipientAtLimit() {
  const parties = await createConnection()
  await createInboundMessage(parties)
  return { parties, message: await createInboundMessage(parties) }
}

test('delivers exactly the limit of concurrent messages', async () => {
  const parties = await createConnection()

  const responses = await Promise.all(Array.from({ length: 5 }, () => postInboundMessage(parties)))

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429, 429])
  expect((await parties.member.client.get('/messages')).body.messages).toHaveLength(2)
})

test('accepts a message after Retry-After', async () => {
  const { parties } = await createRecipientAtLimit()
  const refusal = await postInboundMessage(parties).expect(429)
  advanceClock(Number(refusal.headers['retry-after']) * SECOND_MS)

  const response = await postInboundMessage(parties)

  expect(response.status).toBe(200)
})

test('does not count a replay', async () => {
  const { parties, message } = await createRecipientAtLimit()

  const response = await postInboundMessage(parties, { id: message.id })

  expect(response.body).toEqual(message)
})

test.each([
  ["the organization's other recipients", 'organization'],
  ["the member's other organizations", 'member'],
])('does not limit %s', async (_description, sharedParty) => {
  const { parties } = await createRecipientAtLimit()
  const otherParties = await createConnection({ [sharedParty]: parties[sharedParty] })

  const response = await postInboundMessage(otherParties)

  expect(response.status).toBe(200)
})
