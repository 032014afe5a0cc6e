import { createHash, randomUUID } from 'node:crypto'

import { eq } from 'drizzle-orm'

import { hashPin } from '../src/crypto/pinHash.ts'
import { authUsers, profiles } from '../src/db/schema/index.ts'
import { openSession } from '../src/modules/auth/tokens.ts'
import * as administration from '../src/modules/organizations/administration.ts'
import { insertProfile } from '../src/modules/profile/service.ts'
import { createClient } from './client.ts'
import { dependencies } from './server.ts'

export const PIN = '481902'
const pinHash = await hashPin(dependencies.keys, PIN)

export type Member = Awaited<ReturnType<typeof createMember>>
export type Organization = Awaited<ReturnType<typeof createOrganization>>
export type Parties = Awaited<ReturnType<typeof createConnection>>

/** Signs a profile in again: as a second device, or after `advanceClock` expired its token. */
export async function createSession(profileId: string) {
  const tokens = await dependencies.database.runAsSystem((transaction) =>
    openSession(transaction, { profileId }, dependencies.getCurrentTime()),
  )
  return { ...tokens, client: createClient(tokens.accessToken) }
}

/** Creates a signed-in member who has accepted the terms and chosen `PIN`. */
export async function createMember({ displayName = 'Erika Mustermann' } = {}) {
  const email = `${randomUUID()}@example.org`
  const now = dependencies.getCurrentTime()
  const profileId = await dependencies.database.runAsSystem(async (transaction) => {
    const id = await insertProfile(transaction, { email, locale: 'en' }, now)
    await transaction
      .update(profiles)
      .set({ displayName, termsAcceptedAt: now })
      .where(eq(profiles.id, id))
    await transaction.update(authUsers).set({ pinHash }).where(eq(authUsers.profileId, id))
    return id
  })
  return { role: 'member' as const, profileId, email, ...(await createSession(profileId)) }
}

export async function createOrganization(overrides: Partial<administration.NewOrganization> = {}) {
  const { id, apiKey } = await administration.createOrganization(dependencies, {
    name: 'Havelwerk GmbH',
    category: 'employer',
    ...overrides,
  })
  return { role: 'organization' as const, organizationId: id, apiKey, client: createClient(apiKey) }
}

export async function createInvitation(organization: Organization, overrides = {}) {
  const response = await organization.client
    .post('/org/v1/invitations')
    .send({ memberReference: randomUUID(), ...overrides })
    .expect(200)
  return response.body
}

export function redeemInvitation(member: Member, code: string) {
  return member.client.post('/connections').send({ code })
}

/** Links a member and an organization, creating whichever is not given. */
export async function createConnection(
  parties: { member?: Member; organization?: Organization } = {},
) {
  const member = parties.member ?? (await createMember())
  const organization = parties.organization ?? (await createOrganization())
  const { code, memberReference } = await createInvitation(organization)
  const response = await redeemInvitation(member, code).expect(200)
  return { member, organization, memberReference, connectionId: response.body.id }
}

export function createPdfBytes(content: string = randomUUID()) {
  return Buffer.from(`%PDF-1.7\n${content}`)
}

export function uploadFile(uploader: Member | Organization, bytes: Buffer = createPdfBytes()) {
  return uploader.client
    .post(uploader.role === 'member' ? '/files' : '/org/v1/files')
    .type('application/octet-stream')
    .set('X-Content-SHA256', createHash('sha256').update(bytes).digest('hex'))
    .send(bytes)
}

/** Uploads a file and returns the item for a message's `attachments`. */
export async function createAttachment(
  uploader: Member | Organization,
  { fileName = 'Brief.pdf', bytes = createPdfBytes() } = {},
) {
  const response = await uploadFile(uploader, bytes).expect(200)
  return { fileId: response.body.id, fileName }
}

export function postInboundMessage({ organization, memberReference }: Parties, overrides = {}) {
  return organization.client.post('/org/v1/messages').send({
    id: randomUUID(),
    memberReference,
    subject: 'Entgeltabrechnung',
    body: 'Guten Tag',
    attachments: [],
    ...overrides,
  })
}

export async function postOutboundMessage(
  { member, connectionId }: Parties,
  overrides: Record<string, unknown> = {},
) {
  const attachments = overrides.attachments ?? [await createAttachment(member)]
  return member.client
    .post('/messages')
    .send({ id: randomUUID(), connectionId, subject: 'Krankmeldung', ...overrides, attachments })
}

/** Delivers a message from the organization and returns it as the organization sees it. */
export async function createInboundMessage(parties: Parties, overrides = {}) {
  const response = await postInboundMessage(parties, overrides).expect(200)
  return response.body
}

/** Delivers a message from the member and returns it as the member sees it. */
export async function createOutboundMessage(parties: Parties, overrides = {}) {
  const response = await postOutboundMessage(parties, overrides)
  if (!response.ok) throw new Error(`POST /messages answered ${response.status}: ${response.text}`)
  return response.body
}
