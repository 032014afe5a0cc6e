import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'

import { queryAsSystem } from '../../../test/database.ts'
import {
  createConnection,
  createInvitation,
  createMember,
  createOrganization,
  createSession,
  redeemInvitation,
  type Member,
} from '../../../test/factories.ts'
import { advanceClock } from '../../../test/server.ts'
import { DAY_MS, HOUR_MS } from '../../time.ts'

const UNKNOWN_CODE = 'K7M4P9XW2HQD'
const INVALID_INVITATION = {
  status: 404,
  body: { code: 'invalid_invitation', message: 'Invalid or used code' },
}

function previewInvitation(member: Member, code: string) {
  return member.client.post('/invitations/preview').send({ code })
}

async function createOpenInvitation() {
  return createInvitation(await createOrganization())
}

describe.each([
  ['POST /invitations/preview', previewInvitation],
  ['POST /connections', redeemInvitation],
])('%s', (_route, postCode) => {
  test.each([
    ['in lowercase with hyphens', ({ code }) => code.toLowerCase().match(/.{4}/g).join('-')],
    ['with spaces', ({ code }) => ` ${code.match(/.{4}/g).join(' ')}\n`],
    ['as the whole link', ({ url }) => url],
  ])('returns the organization for a code %s', async (_description, formatCode) => {
    const response = await postCode(await createMember(), formatCode(await createOpenInvitation()))

    expect(response.body.organization).toMatchObject({
      name: 'Havelwerk GmbH',
      category: 'employer',
    })
  })

  test.each([UNKNOWN_CODE, '', 'K7M4\0P9XW'])('refuses the code %j', async (code) => {
    expect(await postCode(await createMember(), code)).toMatchObject(INVALID_INVITATION)
  })

  test('refuses a code that the member has redeemed', async () => {
    const member = await createMember()
    const { code } = await createOpenInvitation()
    await redeemInvitation(member, code)

    expect(await postCode(member, code)).toMatchObject(INVALID_INVITATION)
  })

  test('refuses a code after 30 days', async () => {
    const { code } = await createOpenInvitation()
    advanceClock(30 * DAY_MS)

    expect(await postCode(await createMember(), code)).toMatchObject(INVALID_INVITATION)
  })

  test('refuses a code once another code of its reference is redeemed', async () => {
    const organization = await createOrganization()
    const { code, memberReference } = await createInvitation(organization)
    const replacement = await createInvitation(organization, { memberReference })
    await redeemInvitation(await createMember(), replacement.code)

    expect(await postCode(await createMember(), code)).toMatchObject(INVALID_INVITATION)
  })

  test("refuses a suspended organization's code", async () => {
    const organization = await createOrganization()
    const { code } = await createInvitation(organization)
    await queryAsSystem(
      sql`update organizations set suspended_at = now() where id = ${organization.organizationId}`,
    )

    expect(await postCode(await createMember(), code)).toMatchObject(INVALID_INVITATION)
  })

  test('returns 409 to a linked member and leaves the code unredeemed', async () => {
    const { member, organization } = await createConnection()
    const { code } = await createInvitation(organization)

    const response = await postCode(member, code)

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'already_linked', message: 'Already linked' },
    })
    expect((await redeemInvitation(await createMember(), code)).status).toBe(200)
  })

  test.each([
    ['accepted terms', (id) => sql`update profiles set terms_accepted_at = null where id = ${id}`],
    ['a PIN', (id) => sql`update auth_users set pin_hash = null where profile_id = ${id}`],
  ])('returns 403 without %s', async (_description, createStatement) => {
    const member = await createMember()
    await queryAsSystem(createStatement(member.profileId))

    const response = await postCode(member, (await createOpenInvitation()).code)

    expect(response).toMatchObject({ status: 403, body: { code: 'onboarding_required' } })
  })
})

describe('concurrent redemptions make one connection', () => {
  async function listSortedStatuses(requests: PromiseLike<{ status: number }>[]) {
    const responses = await Promise.all(requests)
    return responses.map(({ status }) => status).toSorted()
  }

  test('for twenty members with one code', async () => {
    const organization = await createOrganization()
    const { code } = await createInvitation(organization)
    const members = await Promise.all(Array.from({ length: 20 }, () => createMember()))

    const statuses = await listSortedStatuses(
      members.map((member) => redeemInvitation(member, code)),
    )

    expect(statuses).toEqual([200, ...Array(19).fill(404)])
    expect((await organization.client.get('/org/v1/connections')).body.connections).toHaveLength(1)
  })

  test('for two members with two codes of one reference', async () => {
    const organization = await createOrganization()
    const first = await createInvitation(organization, { memberReference: 'P-1' })
    const second = await createInvitation(organization, { memberReference: 'P-1' })

    const statuses = await listSortedStatuses([
      redeemInvitation(await createMember(), first.code),
      redeemInvitation(await createMember(), second.code),
    ])

    expect(statuses).toEqual([200, 404])
  })

  test('for one member with two codes of one organization', async () => {
    const organization = await createOrganization()
    const invitations = [await createInvitation(organization), await createInvitation(organization)]
    const member = await createMember()

    const statuses = await listSortedStatuses(
      invitations.map(({ code }) => redeemInvitation(member, code)),
    )

    expect(statuses).toEqual([200, 409])
  })
})

describe('the limit of ten wrong codes an hour', () => {
  function previewWrongCodes(member: Member, attemptCount: number) {
    return Promise.all(
      Array.from({ length: attemptCount }, () => previewInvitation(member, UNKNOWN_CODE)),
    )
  }

  test('holds for parallel guesses', async () => {
    const responses = await previewWrongCodes(await createMember(), 20)

    expect(responses.filter(({ status }) => status === 404)).toHaveLength(10)
  })

  test('then refuses even a valid code, with Retry-After', async () => {
    const member = await createMember()
    await previewWrongCodes(member, 10)

    const response = await redeemInvitation(member, (await createOpenInvitation()).code)

    expect(response.status).toBe(429)
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3_000)
  })

  test('does not count previews of a valid code', async () => {
    const member = await createMember()
    const { code } = await createOpenInvitation()
    await previewWrongCodes(member, 9)
    await previewInvitation(member, code)

    const response = await redeemInvitation(member, code)

    expect(response.body.status).toBe('active')
  })

  test('ends after the hour', async () => {
    const member = await createMember()
    const { code } = await createOpenInvitation()
    await previewWrongCodes(member, 10)
    advanceClock(HOUR_MS)

    const response = await redeemInvitation(
      { ...member, ...(await createSession(member.profileId)) },
      code,
    )

    expect(response.status).toBe(200)
  })
})
