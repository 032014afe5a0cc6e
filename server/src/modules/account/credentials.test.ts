import { describe, expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import { createMember, createSession, PIN, type Member } from '../../../test/factories.ts'
import { recordStreamEvents } from '../../../test/recordStreamEvents.ts'
import {
  collectMailSubjects,
  countStatuses,
  createChallenge,
  generateEmail,
  postSession,
  signIn,
  toWrongAnswer,
  WRONG_PIN,
} from '../../../test/signIn.ts'

const NEW_PIN = '730514'

function putPin(member: Member, overrides = {}) {
  return member.client.put('/account/pin').send({ pin: NEW_PIN, currentPin: PIN, ...overrides })
}

function putEmail(member: Member, answer: object, pin = PIN) {
  return member.client.put('/account/email').send({ ...answer, pin })
}

async function changeEmail(member: Member, email = generateEmail()) {
  await putEmail(member, await createChallenge(email)).expect(204)
}

describe('PUT /account/pin', () => {
  test('sets the first PIN without currentPin', async () => {
    const email = generateEmail()
    const { body: session } = await signIn(email)

    await createClient(session.accessToken).put('/account/pin').send({ pin: '007314' }).expect(204)

    const response = await signIn(email, { pin: '007314' })
    expect(response.body.profile.hasPin).toBe(true)
  })

  test('replaces the PIN', async () => {
    const member = await createMember()

    await putPin(member).expect(204)

    const answer = await createChallenge(member.email)
    await postSession(answer, { pin: PIN }).expect(401)
    await postSession(answer, { pin: NEW_PIN }).expect(200)
  })

  test.each(['000000', '012345', '456789', '987654', '543210', '12345', '4819021', '48190a'])(
    'returns one field error for %s',
    async (pin) => {
      const response = await putPin(await createMember(), { pin })

      expect(response).toMatchObject({ status: 400, body: { issues: [{ path: 'pin' }] } })
    },
  )

  test.each([undefined, WRONG_PIN])('returns 403 for currentPin %s', async (currentPin) => {
    const response = await putPin(await createMember(), { currentPin })

    expect(response).toMatchObject({ status: 403, body: { code: 'invalid_pin' } })
  })

  test('shares the daily limit with sign-in', async () => {
    const member = await createMember()
    await countStatuses(5, () => putPin(member, { currentPin: WRONG_PIN }))

    const response = await signIn(member.email, { pin: PIN })

    expect(response.status).toBe(429)
  })

  test('accepts one of several concurrent changes', async () => {
    const member = await createMember()

    const statusCounts = await countStatuses(3, (index) => putPin(member, { pin: `73051${index}` }))

    expect(statusCounts).toEqual({ 204: 1, 403: 2 })
  })

  test('signs out only the other devices', async () => {
    const member = await createMember()
    const otherDevice = await createSession(member.profileId)
    const eventTypes = await recordStreamEvents(member.profileId)

    await putPin(member)

    await otherDevice.client.get('/profile').expect(401)
    await member.client.get('/profile').expect(200)
    await expect.poll(() => eventTypes).toEqual(['sync', 'sessionsRevoked'])
  })

  test('announces a change by e-mail', async () => {
    const member = await createMember()

    await putPin(member)

    expect(await collectMailSubjects(member.email)).toEqual(['Your Siegelpost PIN was changed'])
  })
})

describe('PUT /account/email', () => {
  test('lets only the new address open the account', async () => {
    const member = await createMember()
    const newEmail = generateEmail()

    await changeEmail(member, newEmail)

    const newAddressResponse = await signIn(newEmail, { pin: PIN })
    const oldAddressResponse = await signIn(member.email, { pin: PIN })
    expect(newAddressResponse.body.profile.id).toBe(member.profileId)
    expect(oldAddressResponse.body.profile.id).not.toBe(member.profileId)
  })

  test('announces the change to the old address and to signed-in devices', async () => {
    const member = await createMember()
    const eventTypes = await recordStreamEvents(member.profileId)

    await changeEmail(member)

    expect(await collectMailSubjects(member.email)).toEqual([
      'Your Siegelpost sign-in address was changed',
    ])
    await expect.poll(() => eventTypes).toEqual(['sync'])
  })

  test.each([
    ['moves an equal', (email: string) => email.toUpperCase(), 'a@example.org', 'a@example.org'],
    ['keeps another', () => 'contact@example.org', 'b@example.org', 'contact@example.org'],
  ])('%s contact address', async (_description, getContactEmail, newEmail, expectedEmail) => {
    const member = await createMember()
    const { body: profile } = await member.client.get('/profile')
    const contactEmail = getContactEmail(member.email)
    await member.client
      .put('/profile')
      .send({ ...profile, contactEmail })
      .expect(200)

    await changeEmail(member, newEmail)

    const response = await member.client.get('/profile')
    expect(response.body.contactEmail).toBe(expectedEmail)
  })

  test('voids the open challenges of the old address', async () => {
    const member = await createMember()
    const oldAnswer = await createChallenge(member.email)
    await changeEmail(member)

    const response = await postSession(oldAnswer, { pin: PIN })

    expect(response.body.code).toBe('invalid_code')
  })

  test('returns invalid_code for a wrong code', async () => {
    const wrongAnswer = toWrongAnswer(await createChallenge(generateEmail()))

    const response = await putEmail(await createMember(), wrongAnswer)

    expect(response.body.code).toBe('invalid_code')
  })

  test('returns 403 for a wrong PIN and leaves the challenge open', async () => {
    const member = await createMember()
    const answer = await createChallenge(generateEmail())

    await putEmail(member, answer, WRONG_PIN).expect(403)

    await putEmail(member, answer).expect(204)
  })

  test("returns 409 for another account's address", async () => {
    const otherMember = await createMember()

    const response = await putEmail(await createMember(), await createChallenge(otherMember.email))

    expect(response).toMatchObject({ status: 409, body: { code: 'email_in_use' } })
  })

  test('gives an address to one of two concurrent claimants', async () => {
    const email = generateEmail()
    const members = [await createMember(), await createMember()]
    const answers = [await createChallenge(email), await createChallenge(email)]

    const statusCounts = await countStatuses(2, (index) => putEmail(members[index], answers[index]))

    expect(statusCounts).toEqual({ 204: 1, 409: 1 })
  })

  test('sends no notice when the address stays the same', async () => {
    const member = await createMember()

    await changeEmail(member, member.email)

    expect(await collectMailSubjects(member.email)).toEqual(['Your Siegelpost code'])
  })
})
