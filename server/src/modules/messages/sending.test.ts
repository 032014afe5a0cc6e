import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'

import { queryAsSystem } from '../../../test/database.ts'
import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createMember,
  createOutboundMessage,
  postOutboundMessage,
} from '../../../test/factories.ts'

const UNKNOWN_ATTACHMENT = { fileId: randomUUID(), fileName: 'Brief.pdf' }

describe('a new message', () => {
  test('is delivered at once, with its receipt and an empty body by default', async () => {
    const message = await createOutboundMessage(await createConnection())

    expect(message).toMatchObject({
      direction: 'outbound',
      status: 'delivered',
      body: '',
      readAt: null,
      receipts: [{ kind: 'delivered', at: message.deliveredAt }],
    })
  })

  test.each([
    ['a subject in several scripts', { subject: 'Şahin Łukasz Größe, Привет 📬' }],
    ['a subject of 150 emoji', { subject: '📬'.repeat(150) }],
    ['markup and line breaks in a body', { body: ` <b>100%</b>_"a"\r\n'b' \\u0000\n` }],
    ['a body of 2,000 characters', { body: 'ä'.repeat(2_000) }],
  ])('keeps %s', async (_description, fields) => {
    const parties = await createConnection()

    const { id } = await createOutboundMessage(parties, fields)

    const response = await parties.organization.client.get(`/org/v1/messages/${id}`)
    expect(response.body).toMatchObject(fields)
  })

  test('keeps ten file names as given and in order', async () => {
    const fileNames = [
      'Bescheid für März.pdf'.normalize('NFC'),
      'Bescheid für März.pdf'.normalize('NFD'),
      "Tom's, Teil 2.pdf",
      'Bon_05.29.pdf',
      'SCAN.PDF',
      'SCAN.PDF',
      'Lohn 01/2026.pdf',
      '../x.pdf',
      'Привет.pdf',
      `${'ü'.repeat(251)}.pdf`,
    ]
    const parties = await createConnection()
    const { fileId } = await createAttachment(parties.member)

    const message = await createOutboundMessage(parties, {
      attachments: fileNames.map((fileName) => ({ fileId, fileName })),
    })

    expect(message.attachments.map(({ fileName }) => fileName)).toEqual(fileNames)
  })

  test.each([
    ['a subject of spaces', { subject: '  ' }, 'subject'],
    ['a subject of 151 characters', { subject: 'a'.repeat(151) }, 'subject'],
    ['NUL in the subject', { subject: 'a\0b' }, 'subject'],
    ['NUL in the body', { body: 'a\0b' }, 'body'],
    ['an unpaired surrogate', { body: '\ud83d' }, 'body'],
    ['a body of 2,001 characters', { body: 'a'.repeat(2_001) }, 'body'],
    ['no attachment', { attachments: [] }, 'attachments'],
    ['11 attachments', { attachments: Array(11).fill(UNKNOWN_ATTACHMENT) }, 'attachments'],
    [
      'a file name of 256 characters',
      { attachments: [{ ...UNKNOWN_ATTACHMENT, fileName: 'a'.repeat(256) }] },
      'attachments.0.fileName',
    ],
    ['an id that is no UUID', { id: '1' }, 'id'],
  ])('gets a field error for %s', async (_description, fields, path) => {
    const response = await postOutboundMessage(await createConnection(), fields)

    expect(response.status).toBe(400)
    expect(response.body).toMatchObject({ code: 'validation_failed', issues: [{ path }] })
  })
})

describe('the attachments', () => {
  test.each([
    ['50 MB', 10_485_760, { status: 200 }],
    ['more than 50 MB', 10_485_761, { status: 413, body: { code: 'message_too_large' } }],
  ])('are measured in total at %s', async (_description, fileSizeBytes, expectedResponse) => {
    const parties = await createConnection()
    const attachment = await createAttachment(parties.member, {
      bytes: Buffer.alloc(fileSizeBytes, '%PDF-'),
    })

    const response = await postOutboundMessage(parties, { attachments: Array(5).fill(attachment) })

    expect(response).toMatchObject(expectedResponse)
  })

  test("cannot include another member's file", async () => {
    const attachments = [await createAttachment(await createMember())]

    const response = await postOutboundMessage(await createConnection(), { attachments })

    expect(response).toMatchObject({ status: 404, body: { code: 'file_not_found' } })
  })

  test('cannot include a received file', async () => {
    const parties = await createConnection()
    const attachments = [await createAttachment(parties.organization)]
    await createInboundMessage(parties, { attachments })

    const response = await postOutboundMessage(parties, { attachments })

    expect(response.body.code).toBe('file_not_found')
  })
})

describe('the recipient', () => {
  test('cannot be a revoked connection', async () => {
    const parties = await createConnection()
    await parties.member.client.delete(`/connections/${parties.connectionId}`)

    const response = await postOutboundMessage(parties)

    expect(response).toMatchObject({ status: 409, body: { code: 'connection_revoked' } })
  })

  test("cannot be another member's connection", async () => {
    const { connectionId } = await createConnection()

    const response = await postOutboundMessage(await createConnection(), { connectionId })

    expect(response.status).toBe(404)
  })

  test('cannot be a suspended organization', async () => {
    const parties = await createConnection()
    await queryAsSystem(
      sql`update organizations set suspended_at = now() where id = ${parties.organization.organizationId}`,
    )

    const response = await postOutboundMessage(parties)

    expect(response).toMatchObject({ status: 409, body: { code: 'organization_suspended' } })
  })
})

describe('a reply', () => {
  test('puts the answered message into the feed again, with repliedAt', async () => {
    const parties = await createConnection()
    const { id } = await createInboundMessage(parties)
    const { body: earlierPage } = await parties.member.client.get('/messages')

    const reply = await createOutboundMessage(parties, { inReplyToId: id })

    const response = await parties.member.client
      .get('/messages')
      .query({ since: earlierPage.cursor })
    expect(reply.inReplyToId).toBe(id)
    expect(response.body.messages).toContainEqual(
      expect.objectContaining({ id, repliedAt: reply.deliveredAt }),
    )
  })

  test("cannot answer another organization's message", async () => {
    const parties = await createConnection()
    const { id } = await createInboundMessage(await createConnection({ member: parties.member }))

    const response = await postOutboundMessage(parties, { inReplyToId: id })

    expect(response.status).toBe(404)
  })

  test('can answer a message of an earlier connection to the same organization', async () => {
    const earlierParties = await createConnection()
    const { id } = await createInboundMessage(earlierParties)
    await earlierParties.member.client.delete(`/connections/${earlierParties.connectionId}`)

    const response = await postOutboundMessage(await createConnection(earlierParties), {
      inReplyToId: id,
    })

    expect(response.status).toBe(200)
  })
})
