import { randomUUID } from 'node:crypto'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createInvitation,
  createOutboundMessage,
  type Member,
  type Organization,
} from '../factories.ts'
import { registerPushToken } from '../pushStream.ts'

export type Accounts = Awaited<ReturnType<typeof createPopulatedAccounts>>

/** Links a member and an organization, and gives them one of each resource that they can own. */
export async function createPopulatedAccounts(
  existing: { member?: Member; organization?: Organization } = {},
) {
  const parties = await createConnection(existing)
  const { member, organization } = parties
  const folderId = randomUUID()
  await member.client.post('/folders').send({ id: folderId, name: 'Steuer' }).expect(200)
  const feedback = { id: randomUUID(), category: 'idea', text: 'Mehr Farben', appVersion: '1.0.0' }
  await member.client.post('/feedback').send(feedback).expect(204)
  await registerPushToken(member)
  const { body: sessionList } = await member.client.get('/auth/sessions').expect(200)
  const memberAttachment = await createAttachment(member)
  const organizationAttachment = await createAttachment(organization)
  const inbound = await createInboundMessage(parties, { attachments: [organizationAttachment] })
  const outbound = await createOutboundMessage(parties, { attachments: [memberAttachment] })
  return {
    ...parties,
    folderId,
    memberAttachment,
    organizationAttachment,
    inboundId: inbound.id,
    outboundId: outbound.id,
    sessionId: sessionList.sessions[0].id,
    invitation: await createInvitation(organization),
  }
}
