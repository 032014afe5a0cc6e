import { describe, expect, test } from 'vitest'

import { createClient } from '../test/client.ts'
import { devClient, organizations } from '../test/devApp.ts'
import {
  createConnection,
  createInboundMessage,
  createMember,
  createOutboundMessage,
} from '../test/factories.ts'

describe('access', () => {
  test.each(['http://localhost:8082', 'http://127.0.0.1:51234'])(
    'allows the origin %s',
    async (origin) => {
      const response = await devClient.get('/dev/mails').set('Origin', origin)

      expect(response.status).toBe(200)
      expect(response.headers['access-control-allow-origin']).toBe(origin)
    },
  )

  test.each([
    ['Origin', 'https://example.org'],
    ['Origin', 'http://localhost.example.org'],
    ['Host', 'example.org:4000'],
  ])('refuses the %s %s', async (headerName, value) => {
    const response = await devClient.get('/dev/mails').set(headerName, value)

    expect(response.status).toBe(403)
    expect(response.headers).not.toHaveProperty('access-control-allow-origin')
  })
})

test('lists a mailed code that signs in', async () => {
  const challenge = await createClient().post('/auth/code').send({ email: 'new@example.org' })

  const { body } = await devClient.get('/dev/mails').query({ to: 'new@example.org' })

  const session = await createClient()
    .post('/auth/session')
    .send({ ...challenge.body, code: body.mails[0].code })
  expect(session.status).toBe(200)
})

test('links a new member to a demo organization', async () => {
  const member = await devClient.post('/dev/members').send({ displayName: 'Max Muster' })
  const invitation = await devClient.post(`/dev/organizations/${organizations.tsv.id}/invitations`)
  const { code, memberReference } = invitation.body

  await devClient.post(`/dev/members/${member.body.profile.id}/connections`).send({ code })

  const { body } = await createClient('sgp_dev_tsv')
    .get('/org/v1/connections')
    .query({ memberReference })
  expect(body.connections).toMatchObject([{ status: 'active', displayName: 'Max Muster' }])
})

test('creates a member with the requested number of bulk messages', async () => {
  const member = await devClient.post('/dev/members').send({ bulkMessageCount: 10 })

  const { body } = await createClient(member.body.accessToken).get('/messages')
  expect(body.messages).toHaveLength(10)
})

test('posts a message with a generated PDF as the organization', async () => {
  const { member, organization } = await createConnection()

  await devClient
    .post(`/dev/organizations/${organization.organizationId}/messages`)
    .send({ profileId: member.profileId, subject: 'Bescheid' })

  const { body } = await member.client.get('/messages')
  expect(body.messages).toMatchObject([
    { subject: 'Bescheid', attachments: [{ mimeType: 'application/pdf' }] },
  ])
})

test('replies as the member', async () => {
  const parties = await createConnection()
  const { id: messageId } = await createInboundMessage(parties, { subject: 'Formular' })

  const { body } = await devClient
    .post(`/dev/members/${parties.member.profileId}/replies`)
    .send({ messageId })

  expect(body).toMatchObject({
    subject: 'Re: Formular',
    direction: 'outbound',
    inReplyToId: messageId,
  })
})

test('reads replies as the organization', async () => {
  const parties = await createConnection()
  const { id } = await createOutboundMessage(parties)

  const { body } = await devClient
    .post(`/dev/organizations/${parties.organization.organizationId}/read-replies`)
    .send({ profileId: parties.member.profileId })

  expect(body.messages).toMatchObject([{ id, status: 'read' }])
})

test("expires a member's sessions", async () => {
  const { profileId, refreshToken } = await createMember()

  await devClient.delete(`/dev/members/${profileId}/sessions`)

  const response = await createClient().post('/auth/refresh').send({ refreshToken })
  expect(response.status).toBe(401)
})
