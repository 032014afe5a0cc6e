import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createOutboundMessage,
  createPdfBytes,
  postInboundMessage,
  postOutboundMessage,
  type Member,
} from '../../../test/factories.ts'

const CONFLICT = { status: 409, body: { code: 'message_id_conflict' } }

function uploadAttachments(member: Member, { fileName = 'Seite 1.pdf', content = '1' } = {}) {
  return Promise.all([
    createAttachment(member, { fileName, bytes: createPdfBytes(content) }),
    createAttachment(member, { fileName: 'Seite 2.pdf', bytes: createPdfBytes('2') }),
  ])
}

async function createOriginal() {
  const parties = await createConnection()
  const fields = { id: randomUUID(), attachments: await uploadAttachments(parties.member) }
  return { parties, fields, original: await createOutboundMessage(parties, fields) }
}

describe('a repeated id returns the original with its receipt', () => {
  test('for the same request', async () => {
    const { parties, fields, original } = await createOriginal()

    expect(await createOutboundMessage(parties, fields)).toEqual(original)
  })

  test('when the id is in uppercase', async () => {
    const { parties, fields, original } = await createOriginal()
    const id = fields.id.toUpperCase()

    expect(await createOutboundMessage(parties, { ...fields, id })).toEqual(original)
  })

  test('when the files were uploaded again', async () => {
    const { parties, fields, original } = await createOriginal()
    const attachments = await uploadAttachments(parties.member)

    expect(await createOutboundMessage(parties, { ...fields, attachments })).toEqual(original)
  })

  test('when the attachments are in another order', async () => {
    const { parties, fields, original } = await createOriginal()
    const attachments = fields.attachments.toReversed()

    expect(await createOutboundMessage(parties, { ...fields, attachments })).toEqual(original)
  })

  test('after the connection was revoked', async () => {
    const { parties, fields, original } = await createOriginal()
    await parties.member.client.delete(`/connections/${parties.connectionId}`).expect(204)

    expect(await createOutboundMessage(parties, fields)).toEqual(original)
  })

  test('on a new connection to the same organization', async () => {
    const { parties, fields, original } = await createOriginal()
    await parties.member.client.delete(`/connections/${parties.connectionId}`)

    expect(await createOutboundMessage(await createConnection(parties), fields)).toEqual(original)
  })
})

describe('a repeated id is a conflict', () => {
  test.each(['subject', 'body'])('with another %s', async (fieldName) => {
    const { parties, fields } = await createOriginal()

    const response = await postOutboundMessage(parties, { ...fields, [fieldName]: 'Anders' })

    expect(response).toMatchObject(CONFLICT)
  })

  test.each(['fileName', 'content'])('with another attachment %s', async (fieldName) => {
    const { parties, fields } = await createOriginal()
    const attachments = await uploadAttachments(parties.member, { [fieldName]: 'Anders' })

    const response = await postOutboundMessage(parties, { ...fields, attachments })

    expect(response).toMatchObject(CONFLICT)
  })

  test('with another recipient', async () => {
    const { parties, fields } = await createOriginal()

    const response = await postOutboundMessage(
      await createConnection({ member: parties.member }),
      fields,
    )

    expect(response).toMatchObject(CONFLICT)
  })

  test('with another sender', async () => {
    const { parties, fields } = await createOriginal()
    const otherParties = await createConnection({ organization: parties.organization })
    const attachments = await uploadAttachments(otherParties.member)

    const response = await postOutboundMessage(otherParties, { ...fields, attachments })

    expect(response).toMatchObject(CONFLICT)
  })

  test('in the opposite direction', async () => {
    const parties = await createConnection()
    const fields = { id: randomUUID(), subject: 'Formular', body: 'Anbei' }
    await createInboundMessage(parties, {
      ...fields,
      attachments: await uploadAttachments(parties.organization),
    })

    const response = await postOutboundMessage(parties, {
      ...fields,
      attachments: await uploadAttachments(parties.member),
    })

    expect(response).toMatchObject(CONFLICT)
  })
})

test('a repeated id adds no organization event', async () => {
  const { parties, fields } = await createOriginal()

  await createOutboundMessage(parties, fields)

  const response = await parties.organization.client.get('/org/v1/events')
  expect(response.body.events).toMatchObject([
    { type: 'connection.created' },
    { type: 'message.received' },
  ])
})

test.each([
  ['member', postOutboundMessage],
  ['organization', postInboundMessage],
])('twenty concurrent posts of one id by the %s make one message', async (role, postMessage) => {
  const parties = await createConnection()
  const fields = { id: randomUUID(), attachments: [await createAttachment(parties[role])] }

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => postMessage(parties, fields)),
  )

  const { body: page } = await parties.member.client.get('/messages')
  expect(page.messages).toHaveLength(1)
  expect(responses.map(({ body }) => body)).toEqual(Array(20).fill(responses[0].body))
})
