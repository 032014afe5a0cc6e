import { describe, expect, test } from 'vitest'

import {
  createConnection,
  createInvitation,
  createMember,
  createOrganization,
  postInboundMessage,
} from '../../../test/factories.ts'

const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
)

async function createRevokedConnection() {
  const parties = await createConnection()
  await parties.member.client.delete(`/connections/${parties.connectionId}`).expect(204)
  return parties
}

describe('a revoked connection', () => {
  test('stays in the list before a new one to the same organization', async () => {
    const parties = await createRevokedConnection()
    await createConnection(parties)

    const response = await parties.member.client.get('/connections')

    expect(response.body.connections).toMatchObject([
      { id: parties.connectionId, status: 'revoked', revokedAt: expect.any(String) },
      { status: 'active', revokedAt: null, organization: { name: 'Havelwerk GmbH' } },
    ])
  })

  test("refuses the organization's messages", async () => {
    const response = await postInboundMessage(await createRevokedConnection())

    expect(response).toMatchObject({ status: 409, body: { code: 'connection_revoked' } })
  })

  test('can be revoked again without a second event', async () => {
    const { member, organization, connectionId } = await createRevokedConnection()

    await member.client.delete(`/connections/${connectionId}`).expect(204)

    const response = await organization.client.get('/org/v1/events')
    expect(response.body.events).toMatchObject([
      { type: 'connection.created' },
      { type: 'connection.revoked' },
    ])
  })
})

describe("an organization's logo", () => {
  test('is available before the member confirms the connection', async () => {
    const { code } = await createInvitation(await createOrganization({ logo: PNG_BYTES }))
    const { client } = await createMember()
    const { body: preview } = await client.post('/invitations/preview').send({ code })

    const response = await client.get(preview.organization.logoPath)

    expect(response.type).toBe('image/png')
    expect(response.body).toEqual(PNG_BYTES)
  })

  test('has no path and is 404 when there is none', async () => {
    const { member, organization } = await createConnection()

    const { body: list } = await member.client.get('/connections')
    const response = await member.client.get(`/organizations/${organization.organizationId}/logo`)

    expect(list.connections[0].organization.logoPath).toBeNull()
    expect(response.status).toBe(404)
  })
})
