import { describe, expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  createInvitation,
  createOrganization,
  createOutboundMessage,
  redeemInvitation,
  type Organization,
} from '../../../test/factories.ts'
import { listAllItems } from '../../../test/pages.ts'

async function listSubjects(organization: Organization, query = {}) {
  const messages = await listAllItems(organization, 'messages', { limit: 1, ...query })
  return messages.map((message) => message.subject)
}

describe('GET /org/v1/messages', () => {
  test.each([
    [{}, ['read inbound', 'read outbound', 'inbound', 'outbound']],
    [{ direction: 'inbound' }, ['read inbound', 'inbound']],
    [{ status: 'read' }, ['read inbound', 'read outbound']],
    [{ direction: 'outbound', status: 'delivered' }, ['outbound']],
    [{ memberReference: '%' }, []],
  ])('pages through the matches of %j, oldest first', async (query, expectedSubjects) => {
    const parties = await createConnection()
    const inbound = await createInboundMessage(parties, { subject: 'read inbound' })
    const outbound = await createOutboundMessage(parties, { subject: 'read outbound' })
    await createInboundMessage(parties, { subject: 'inbound' })
    await createOutboundMessage(parties, { subject: 'outbound' })
    await parties.member.client.post(`/messages/${inbound.id}/read`)
    await parties.organization.client.post(`/org/v1/messages/${outbound.id}/read`)

    expect(await listSubjects(parties.organization, query)).toEqual(expectedSubjects)
  })

  test('filters by memberReference across its earlier connections', async () => {
    const parties = await createConnection()
    const { member, organization, memberReference, connectionId } = parties
    await createInboundMessage(parties, { subject: 'first connection' })
    await member.client.delete(`/connections/${connectionId}`)
    const { code } = await createInvitation(organization, { memberReference, relink: true })
    await redeemInvitation(member, code)
    await createInboundMessage(parties, { subject: 'second connection' })
    await createInboundMessage(await createConnection({ organization }))

    const subjects = await listSubjects(organization, { memberReference })

    expect(subjects).toEqual(['first connection', 'second connection'])
  })

  test("omits the member's messages from another organization", async () => {
    const { member, organization } = await createConnection()
    await createInboundMessage(await createConnection({ member }))

    expect(await listSubjects(organization)).toEqual([])
  })

  test('does not change when the member files and deletes a message', async () => {
    const parties = await createConnection()
    const { client } = parties.member
    const { id } = await createInboundMessage(parties)
    const folderId = crypto.randomUUID()
    await client.post('/folders').send({ id: folderId, name: 'Steuer' })
    const earlierMessages = await listAllItems(parties.organization, 'messages')

    await client.patch(`/messages/${id}`).send({ folderId, deletedByMember: true }).expect(204)

    expect(await listAllItems(parties.organization, 'messages')).toEqual(earlierMessages)
  })

  test.each([
    ['limit', '0'],
    ['limit', '1001'],
    ['cursor', 'page-2'],
    ['status', 'deleted'],
    ['memberReference', ''],
  ])('returns a field error for %s=%s', async (path, value) => {
    const { client } = await createOrganization()

    const response = await client.get('/org/v1/messages').query({ [path]: value })

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path }] } })
  })
})
