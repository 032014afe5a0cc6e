import { expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createMember,
  createOutboundMessage,
  type Member,
  type Organization,
} from '../../../test/factories.ts'

async function createAttachments(uploader: Member | Organization, sizeBytes: number) {
  return [await createAttachment(uploader, { bytes: Buffer.alloc(sizeBytes, '%PDF-1.7\n') })]
}

test("reports zero for a new member, whatever other members' archives hold", async () => {
  await createOutboundMessage(await createConnection())
  const member = await createMember()

  const response = await member.client.get('/account/storage')

  expect(response.body).toEqual({ usedBytes: 0, messageCount: 0 })
})

test('sums the attachments of received and sent messages', async () => {
  const parties = await createConnection()
  const attachments = await createAttachments(parties.organization, 1000)
  await createInboundMessage(parties, { attachments })
  await createInboundMessage(parties, { attachments })
  await createOutboundMessage(parties, {
    attachments: await createAttachments(parties.member, 200),
  })

  const response = await parties.member.client.get('/account/storage')

  expect(response.body).toEqual({ usedBytes: 2200, messageCount: 3 })
})

test('omits a deleted message', async () => {
  const parties = await createConnection()
  const message = await createOutboundMessage(parties)
  await parties.member.client.patch(`/messages/${message.id}`).send({ deletedByMember: true })

  const response = await parties.member.client.get('/account/storage')

  expect(response.body).toEqual({ usedBytes: 0, messageCount: 0 })
})
