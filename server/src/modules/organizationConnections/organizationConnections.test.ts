import { describe, expect, test } from 'vitest'

import { createConnection, createOrganization } from '../../../test/factories.ts'
import { listAllItems } from '../../../test/pages.ts'

function revokeConnection({ organization, connectionId }) {
  return organization.client.delete(`/org/v1/connections/${connectionId}`)
}

describe('GET /org/v1/connections', () => {
  test("shows the display name, but no address, profile id or other organization's connection", async () => {
    const { member, organization, memberReference, connectionId } = await createConnection()
    await createConnection({ member })

    const connections = await listAllItems(organization, 'connections')

    expect(connections).toEqual([
      {
        id: connectionId,
        memberReference,
        displayName: 'Erika Mustermann',
        status: 'active',
        createdAt: expect.any(String),
        revokedAt: null,
      },
    ])
  })

  test('pages oldest first', async () => {
    const { organization, connectionId } = await createConnection()
    const second = await createConnection({ organization })

    const connections = await listAllItems(organization, 'connections', { limit: 1 })

    expect(connections).toMatchObject([{ id: connectionId }, { id: second.connectionId }])
  })

  test('filters by status', async () => {
    const { organization } = await createConnection()
    const revoked = await createConnection({ organization })
    await revokeConnection(revoked)

    const connections = await listAllItems(organization, 'connections', { status: 'revoked' })

    expect(connections).toMatchObject([{ id: revoked.connectionId }])
  })

  test('filters by memberReference', async () => {
    const { organization } = await createConnection()
    const { memberReference, connectionId } = await createConnection({ organization })

    const connections = await listAllItems(organization, 'connections', { memberReference })

    expect(connections).toMatchObject([{ id: connectionId }])
  })
})

describe('DELETE /org/v1/connections/:id', () => {
  test('shows the connection to the member as revoked', async () => {
    const parties = await createConnection()

    await revokeConnection(parties).expect(204)

    const response = await parties.member.client.get('/connections')
    expect(response.body.connections).toMatchObject([{ status: 'revoked' }])
  })

  test('appends one event when repeated', async () => {
    const parties = await createConnection()
    await revokeConnection(parties)

    await revokeConnection(parties).expect(204)

    const events = await listAllItems(parties.organization, 'events')
    expect(events).toMatchObject([{ type: 'connection.created' }, { type: 'connection.revoked' }])
  })

  test("returns 404 for another organization's connection", async () => {
    const { connectionId } = await createConnection()

    const response = await revokeConnection({
      organization: await createOrganization(),
      connectionId,
    })

    expect(response.status).toBe(404)
  })
})
