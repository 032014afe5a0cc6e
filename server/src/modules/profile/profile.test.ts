import { describe, expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import {
  createConnection,
  createInboundMessage,
  createMember,
  type Member,
} from '../../../test/factories.ts'
import { recordStreamEvents } from '../../../test/recordStreamEvents.ts'
import { generateEmail, signIn } from '../../../test/signIn.ts'

const UPDATE = {
  displayName: 'Şahin Łukasz Größe',
  contactEmail: 'sahin@example.org',
  locale: 'de',
  pushEnabled: true,
}

function putProfile({ client }: Pick<Member, 'client'>, overrides = {}) {
  return client.put('/profile').send({ ...UPDATE, ...overrides })
}

describe('GET /profile', () => {
  test("returns the caller's profile and no credential", async () => {
    const member = await createMember()

    const response = await member.client.get('/profile')

    expect(response.body).toEqual({
      id: member.profileId,
      authUserId: expect.any(String),
      email: member.email,
      displayName: 'Erika Mustermann',
      contactEmail: member.email,
      locale: 'en',
      pushEnabled: false,
      termsAcceptedAt: expect.any(String),
      hasPin: true,
      pinResetEffectiveAt: null,
      createdAt: expect.any(String),
    })
  })
})

describe('PUT /profile', () => {
  test('stores the fields and leaves the sign-in address', async () => {
    const member = await createMember()

    await putProfile(member, { email: 'other@example.org' })

    const response = await member.client.get('/profile')
    expect(response.body).toMatchObject({ ...UPDATE, email: member.email })
  })

  test.each([
    [true, expect.any(String)],
    [false, null],
    [undefined, null],
  ])('records consent of a new member for termsAccepted %s', async (termsAccepted, expected) => {
    const { body: session } = await signIn(generateEmail())
    const client = createClient(session.accessToken)

    const response = await putProfile({ client }, { termsAccepted })

    expect(response.body.termsAcceptedAt).toEqual(expected)
  })

  test.each([true, false])(
    'keeps the first consent for termsAccepted %s',
    async (termsAccepted) => {
      const member = await createMember()
      const { body: profile } = await member.client.get('/profile')

      const response = await putProfile(member, { termsAccepted })

      expect(response.body.termsAcceptedAt).toBe(profile.termsAcceptedAt)
    },
  )

  test.each([
    ['displayName', '   '],
    ['displayName', 'a'.repeat(81)],
    ['displayName', 'a\0b'],
    ['contactEmail', 'erika@'],
    ['locale', 'fr'],
  ])('returns a field error for %s %j', async (path, value) => {
    const response = await putProfile(await createMember(), { [path]: value })

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path }] } })
  })

  test("makes the member's devices sync", async () => {
    const member = await createMember()
    const eventTypes = await recordStreamEvents(member.profileId)

    await putProfile(member)

    await expect.poll(() => eventTypes).toEqual(['sync'])
  })

  test('shows a new name to a linked organization', async () => {
    const parties = await createConnection()

    await putProfile(parties.member)

    expect(await createInboundMessage(parties)).toMatchObject({ displayName: 'Şahin Łukasz Größe' })
  })

  test('hides a new name from an unlinked organization', async () => {
    const { member, organization, connectionId } = await createConnection()
    await member.client.delete(`/connections/${connectionId}`)

    await putProfile(member)

    const response = await organization.client.get('/org/v1/connections')
    expect(response.body.connections).toMatchObject([{ displayName: 'Erika Mustermann' }])
  })
})
