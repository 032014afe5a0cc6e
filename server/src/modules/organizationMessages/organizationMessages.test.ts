import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createOrganization,
  createOutboundMessage,
  createPdfBytes,
  postInboundMessage,
} from '../../../test/factories.ts'

describe('POST /org/v1/messages', () => {
  test('attaches one file to messages for several members', async () => {
    const parties = await createConnection()
    const attachments = [await createAttachment(parties.organization)]
    await createInboundMessage(parties, { attachments })
    const otherParties = await createConnection({ organization: parties.organization })

    const message = await createInboundMessage(otherParties, { body: null, attachments })

    expect(message).toMatchObject({ body: '', attachments })
  })

  test('treats null as an absent field', async () => {
    const overrides = { attachments: null, inReplyToId: null, replyDueOn: null }

    const message = await createInboundMessage(await createConnection(), overrides)

    expect(message).toMatchObject({ attachments: [], inReplyToId: null, replyDueOn: null })
  })

  test.each([
    ['neither text nor attachment', 'body', ' '],
    ['20,001 characters', 'body', 'a'.repeat(20_001)],
    ['a day that does not exist', 'replyDueOn', '2027-02-30'],
    ['an id that is no UUID', 'id', 'payslip-7'],
  ])('returns a field error for %s', async (_description, path, value) => {
    const response = await postInboundMessage(await createConnection(), { [path]: value })

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path }] } })
  })

  test("returns member_not_linked for another organization's reference", async () => {
    const { memberReference } = await createConnection()

    const response = await postInboundMessage(await createConnection(), { memberReference })

    expect(response).toMatchObject({ status: 404, body: { code: 'member_not_linked' } })
  })

  test('returns connection_revoked after the member unlinked', async () => {
    const parties = await createConnection()
    await parties.member.client.delete(`/connections/${parties.connectionId}`)

    const response = await postInboundMessage(parties)

    expect(response).toMatchObject({ status: 409, body: { code: 'connection_revoked' } })
  })

  test("returns 404 when inReplyToId is another member's message", async () => {
    const parties = await createConnection()
    const { id } = await createOutboundMessage(parties)
    const otherParties = await createConnection({ organization: parties.organization })

    const response = await postInboundMessage(otherParties, { inReplyToId: id })

    expect(response.status).toBe(404)
  })

  test('returns the original when a rerun has uploaded the same file again', async () => {
    const parties = await createConnection()
    const bytes = createPdfBytes()
    const firstUpload = await createAttachment(parties.organization, { bytes })
    const secondUpload = await createAttachment(parties.organization, { bytes })
    const original = await createInboundMessage(parties, { attachments: [firstUpload] })

    const response = await postInboundMessage(parties, {
      id: original.id,
      attachments: [secondUpload],
    })

    expect(response.body).toEqual(original)
  })

  test('returns message_id_conflict for the same id to another recipient', async () => {
    const parties = await createConnection()
    const id = randomUUID()
    await createInboundMessage(parties, { id })
    const otherParties = await createConnection({ organization: parties.organization })

    const response = await postInboundMessage(otherParties, { id })

    expect(response).toMatchObject({ status: 409, body: { code: 'message_id_conflict' } })
  })
})

describe('GET /org/v1/messages/:id', () => {
  test('does not mark a reply read', async () => {
    const parties = await createConnection()
    const { id } = await createOutboundMessage(parties)

    const response = await parties.organization.client.get(`/org/v1/messages/${id}`)

    expect(response.body).toMatchObject({ direction: 'outbound', status: 'delivered' })
  })

  test('returns a message unchanged after the member deleted it', async () => {
    const parties = await createConnection()
    const message = await createInboundMessage(parties)
    await parties.member.client
      .patch(`/messages/${message.id}`)
      .send({ deletedByMember: true })
      .expect(204)

    const response = await parties.organization.client.get(`/org/v1/messages/${message.id}`)

    expect(response.body).toEqual(message)
  })

  test("returns 404 for another organization's message", async () => {
    const { id } = await createInboundMessage(await createConnection())
    const otherOrganization = await createOrganization()

    const response = await otherOrganization.client.get(`/org/v1/messages/${id}`)

    expect(response.status).toBe(404)
  })
})

describe('POST /org/v1/messages/:id/read', () => {
  test('keeps the first receipt when repeated', async () => {
    const parties = await createConnection()
    const { id } = await createOutboundMessage(parties)
    const first = await parties.organization.client.post(`/org/v1/messages/${id}/read`).expect(200)

    const second = await parties.organization.client.post(`/org/v1/messages/${id}/read`)

    expect(second.body).toEqual(first.body)
  })

  test("refuses the organization's own message", async () => {
    const parties = await createConnection()
    const { id } = await createInboundMessage(parties)

    const response = await parties.organization.client.post(`/org/v1/messages/${id}/read`)

    expect(response.status).toBe(400)
  })
})
