import { expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createOutboundMessage,
  createPdfBytes,
} from '../../../test/factories.ts'

test('gives the member the bytes that the organization attached', async () => {
  const parties = await createConnection()
  const bytes = createPdfBytes()
  const attachment = await createAttachment(parties.organization, { bytes })
  await createInboundMessage(parties, { attachments: [attachment] })

  const response = await parties.member.client.get(`/files/${attachment.fileId}`)

  expect(response.body).toEqual(bytes)
})

test('gives the organization the bytes that the member attached', async () => {
  const parties = await createConnection()
  const bytes = createPdfBytes()
  const attachment = await createAttachment(parties.member, { bytes })
  await createOutboundMessage(parties, { attachments: [attachment] })

  const response = await parties.organization.client.get(`/org/v1/files/${attachment.fileId}`)

  expect(response.body).toEqual(bytes)
})

test("shows the member's read receipt to the organization", async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)

  await parties.member.client.post(`/messages/${message.id}/read`)

  const response = await parties.organization.client.get(`/org/v1/messages/${message.id}`)
  expect(response.body).toMatchObject({
    status: 'read',
    receipts: [{ kind: 'delivered' }, { kind: 'read' }],
  })
})

test("shows the organization's read receipt to the member", async () => {
  const parties = await createConnection()
  const message = await createOutboundMessage(parties)

  await parties.organization.client.post(`/org/v1/messages/${message.id}/read`)

  const response = await parties.member.client.get(`/messages/${message.id}`)
  expect(response.body).toMatchObject({
    status: 'read',
    receipts: [{ kind: 'delivered' }, { kind: 'read' }],
  })
})
