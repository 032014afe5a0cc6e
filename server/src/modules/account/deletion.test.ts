import { randomUUID } from 'node:crypto'

import { and, eq, sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createMember,
  createOrganization,
  createOutboundMessage,
  createSession,
  PIN,
  postInboundMessage,
  type Member,
  type Parties,
} from '../../../test/factories.ts'
import { runJobsAfter } from '../../../test/notices.ts'
import { recordStreamEvents } from '../../../test/recordStreamEvents.ts'
import { dependencies } from '../../../test/server.ts'
import {
  countStatuses,
  createChallenge,
  postRefresh,
  requestPinReset,
  signIn,
} from '../../../test/signIn.ts'
import { findTablesContaining, isFileStored } from '../../../test/storedData.ts'
import { organizationEvents } from '../../db/schema/index.ts'
import { DAY_MS } from '../../time.ts'
import { cleanUpFilesJob } from '../cleanup/files.ts'

function deleteAccount(member: Member) {
  return member.client.delete('/account').send({ confirmation: 'DELETE' }).expect(204)
}

function listErasureEvents({ organization }: Parties) {
  const { type, data, organizationId } = organizationEvents
  return dependencies.database.queryAsSystem((transaction) =>
    transaction
      .select({ type, data })
      .from(organizationEvents)
      .where(and(eq(organizationId, organization.organizationId), sql`${data} ? 'erasesAt'`)),
  )
}

/** Gives a member a row in every table that can hold one. */
async function createPopulatedAccount() {
  const parties = await createConnection()
  const { member, organization } = parties
  const { client, email } = member
  const receivedFile = await createAttachment(organization)
  const sentFile = await createAttachment(member)
  const unattachedFile = await createAttachment(member)
  const message = await createInboundMessage(parties, {
    attachments: [receivedFile],
    replyDueOn: '2099-12-31',
  })
  const reply = await createOutboundMessage(parties, {
    attachments: [sentFile],
    inReplyToId: message.id,
  })
  const folderId = randomUUID()
  const feedback = { id: randomUUID(), category: 'idea', text: 'Mehr Ordner', appVersion: '1.0.0' }
  await client.post('/folders').send({ id: folderId, name: 'Steuer' }).expect(200)
  await client.patch(`/messages/${message.id}`).send({ folderId }).expect(204)
  await client.post('/feedback').send(feedback).expect(204)
  await client.put('/push-token').send({ token: randomUUID(), platform: 'ios' }).expect(204)
  await requestPinReset(email)
  await createChallenge(email)
  const fileIds = [receivedFile, sentFile, unattachedFile].map(({ fileId }) => fileId)
  return { ...parties, message, reply, fileIds }
}

describe('DELETE /account', () => {
  test.each([{}, { confirmation: 'delete' }])('deletes nothing for the body %j', async (body) => {
    const member = await createMember()

    await member.client.delete('/account').send(body).expect(400)

    await member.client.get('/profile').expect(200)
  })

  test('revokes all sessions', async () => {
    const member = await createMember()
    const otherDevice = await createSession(member.profileId)
    const eventTypes = await recordStreamEvents(member.profileId)

    await deleteAccount(member)

    await member.client.get('/profile').expect(401)
    await postRefresh(otherDevice.refreshToken).expect(401)
    await expect.poll(() => eventTypes).toContain('sessionsRevoked')
  })

  test('erases tokens, addresses, folders and feedback at once', async () => {
    const { member } = await createPopulatedAccount()

    await deleteAccount(member)

    expect(await findTablesContaining(member.email)).toEqual([])
    expect(await findTablesContaining(member.profileId)).toEqual([
      '_private_jobs',
      'attachments',
      'connections',
      'files',
      'invitations',
      'mailbox_counters',
      'messages',
      'organization_events',
      'profiles',
      'receipts',
    ])
  })

  test('lets the address start again with an empty profile', async () => {
    const { member } = await createConnection()
    await deleteAccount(member)

    const { body: session } = await signIn(member.email, { pin: PIN })

    expect(session.profile).toMatchObject({ displayName: '', hasPin: false })
    expect(session.profile.id).not.toBe(member.profileId)
  })

  test('revokes the connections', async () => {
    const parties = await createConnection()
    await deleteAccount(parties.member)

    const response = await postInboundMessage(parties)

    expect(response.body.code).toBe('connection_revoked')
  })

  test('tells a linked organization that the erasure follows in 28 days', async () => {
    const parties = await createConnection()

    await deleteAccount(parties.member)

    const events = await listErasureEvents(parties)
    const { connectionId, memberReference } = parties
    expect(events).toMatchObject([
      { type: 'connection.revoked', data: { connectionId, memberReference } },
    ])
    const delayMs = Date.parse(events[0].data.erasesAt) - dependencies.getCurrentTime().getTime()
    expect(delayMs / DAY_MS).toBeCloseTo(28)
  })

  test('tells an organization that was unlinked earlier only if it has messages', async () => {
    const member = await createMember()
    const withMessage = await createConnection({ member })
    const withoutMessage = await createConnection({ member })
    await createInboundMessage(withMessage)
    await member.client.delete(`/connections/${withMessage.connectionId}`).expect(204)
    await member.client.delete(`/connections/${withoutMessage.connectionId}`).expect(204)

    await deleteAccount(member)

    expect(await listErasureEvents(withMessage)).toHaveLength(1)
    expect(await listErasureEvents(withoutMessage)).toHaveLength(0)
  })

  test('does not deadlock members who linked the same organizations in opposite order', async () => {
    const organizations = [await createOrganization(), await createOrganization()]
    const members = await Promise.all(Array.from({ length: 8 }, () => createMember()))
    for (const member of members) {
      for (const organization of organizations.reverse())
        await createConnection({ member, organization })
    }

    const statusCounts = await countStatuses(8, (index) => deleteAccount(members[index]))

    expect(statusCounts).toEqual({ 204: 8 })
  })
})

describe('the erasure job', () => {
  test('lets the organization collect a reply for 27 days', async () => {
    const { member, organization, reply } = await createPopulatedAccount()
    await deleteAccount(member)

    await runJobsAfter(27 * DAY_MS)

    await organization.client.post(`/org/v1/messages/${reply.id}/read`).expect(200)
    await organization.client.get(`/org/v1/files/${reply.attachments[0].fileId}`).expect(200)
  })

  test('leaves no row and no stored file of the member after 28 days', async () => {
    const { member, connectionId, memberReference, message, reply, fileIds } =
      await createPopulatedAccount()
    await deleteAccount(member)
    await runJobsAfter(8 * DAY_MS)
    await cleanUpFilesJob.run(dependencies, {})

    await runJobsAfter(20 * DAY_MS)

    const identifiers = [member.profileId, connectionId, memberReference, message.id, reply.id]
    for (const identifier of [...identifiers, ...fileIds]) {
      expect(await findTablesContaining(identifier)).toEqual([])
    }
    expect(fileIds.filter(isFileStored)).toEqual([])
  })

  test("keeps a file that another member's message shares", async () => {
    const organization = await createOrganization()
    const attachment = await createAttachment(organization)
    const deletedParties = await createConnection({ organization })
    const remainingParties = await createConnection({ organization })
    await createInboundMessage(deletedParties, { attachments: [attachment] })
    await createInboundMessage(remainingParties, { attachments: [attachment] })
    await deleteAccount(deletedParties.member)

    await runJobsAfter(28 * DAY_MS)

    expect(await findTablesContaining(deletedParties.member.profileId)).toEqual([])
    const { client } = await createSession(remainingParties.member.profileId)
    await client.get(`/files/${attachment.fileId}`).expect(200)
  })

  test('keeps the new profile of the same address', async () => {
    const member = await createMember()
    await deleteAccount(member)
    const { body: session } = await signIn(member.email)

    await runJobsAfter(28 * DAY_MS)

    await postRefresh(session.refreshToken).expect(200)
  })
})
