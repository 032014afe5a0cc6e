import { describe, expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import { createMember, createSession, PIN, type Member } from '../../../test/factories.ts'
import { runDueJobs } from '../../../test/jobs.ts'
import { runJobsAfter } from '../../../test/notices.ts'
import { recordStreamEvents } from '../../../test/recordStreamEvents.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import {
  collectMailSubjects,
  countStatuses,
  createChallenge,
  exhaustPinAttempts,
  generateEmail,
  postPinReset,
  postRefresh,
  requestPinReset,
  signIn,
  toWrongAnswer,
  WRONG_PIN,
} from '../../../test/signIn.ts'
import { HOUR_MS } from '../../time.ts'

async function createMemberWithPendingReset() {
  const member = await createMember()
  await requestPinReset(member.email)
  return member
}

function cancelPinReset(member: Member, pin = PIN) {
  return member.client.delete('/auth/pin-reset').send({ pin })
}

async function getProfile({ profileId }: Member) {
  const { client } = await createSession(profileId)
  const response = await client.get('/profile')
  return response.body
}

function getHoursUntil(timestamp: string) {
  return (Date.parse(timestamp) - dependencies.getCurrentTime().getTime()) / HOUR_MS
}

describe('POST /auth/pin-reset', () => {
  test('schedules the reset 72 hours ahead and shows it in the profile', async () => {
    const member = await createMember()

    const { body: reset } = await requestPinReset(member.email)

    expect(getHoursUntil(reset.effectiveAt)).toBeCloseTo(72, 1)
    expect(await getProfile(member)).toMatchObject({ pinResetEffectiveAt: reset.effectiveAt })
  })

  test('announces the reset by e-mail and to signed-in devices', async () => {
    const { email, profileId } = await createMember()
    const eventTypes = await recordStreamEvents(profileId)

    await requestPinReset(email)

    expect(await collectMailSubjects(email)).toContain('Your Siegelpost PIN will be reset')
    await expect.poll(() => eventTypes).toEqual(['sync'])
  })

  test('starts nothing for a wrong code', async () => {
    const member = await createMember()

    await postPinReset(toWrongAnswer(await createChallenge(member.email))).expect(401)

    expect(await getProfile(member)).toMatchObject({ pinResetEffectiveAt: null })
  })

  test('consumes the challenge', async () => {
    const member = await createMember()
    const answer = await createChallenge(member.email)

    const statusCounts = await countStatuses(3, () => postPinReset(answer))

    expect(statusCounts).toEqual({ 200: 1, 401: 2 })
  })

  test('keeps the first effectiveAt when repeated', async () => {
    const member = await createMember()
    const firstResponse = await requestPinReset(member.email)
    advanceClock(HOUR_MS)

    const response = await requestPinReset(member.email)

    expect(response.body).toEqual(firstResponse.body)
  })

  test('is effective at once for an address without a PIN', async () => {
    const { body: reset } = await requestPinReset(generateEmail())

    expect(getHoursUntil(reset.effectiveAt)).toBeCloseTo(0, 1)
  })
})

describe('a pending reset', () => {
  test('leaves the PIN in force for 71 hours', async () => {
    const member = await createMemberWithPendingReset()
    await runJobsAfter(71 * HOUR_MS)

    const response = await signIn(member.email)

    expect(response.body.code).toBe('pin_required')
  })

  test('clears the PIN after 72 hours and says so by e-mail', async () => {
    const member = await createMemberWithPendingReset()

    await runJobsAfter(72 * HOUR_MS)

    expect(await getProfile(member)).toMatchObject({ hasPin: false, pinResetEffectiveAt: null })
    expect(await collectMailSubjects(member.email)).toContain('Your Siegelpost PIN was reset')
  })

  test('revokes all sessions after 72 hours', async () => {
    const member = await createMemberWithPendingReset()
    const eventTypes = await recordStreamEvents(member.profileId)

    await runJobsAfter(72 * HOUR_MS)

    await postRefresh(member.refreshToken).expect(401)
    await expect.poll(() => eventTypes).toContain('sessionsRevoked')
  })

  test('takes effect at a sign-in that precedes the job', async () => {
    const member = await createMemberWithPendingReset()
    advanceClock(72 * HOUR_MS)

    const response = await signIn(member.email)

    expect(response.body.profile).toMatchObject({ id: member.profileId, hasPin: false })
    await postRefresh(member.refreshToken).expect(401)
  })

  test('is not repeated by a late job', async () => {
    const member = await createMemberWithPendingReset()
    advanceClock(72 * HOUR_MS)
    const { body: session } = await signIn(member.email)
    const client = createClient(session.accessToken)
    await client.put('/account/pin').send({ pin: '730514' })

    await runDueJobs()

    const response = await client.get('/profile')
    expect(response.body.hasPin).toBe(true)
  })

  test.each([
    ['DELETE /auth/pin-reset', (member: Member) => cancelPinReset(member)],
    ['a sign-in', (member: Member) => signIn(member.email, { pin: PIN })],
    [
      'a PIN change',
      ({ client }: Member) => client.put('/account/pin').send({ pin: '730514', currentPin: PIN }),
    ],
    [
      'an address change',
      async ({ client }: Member) =>
        client
          .put('/account/email')
          .send({ ...(await createChallenge(generateEmail())), pin: PIN }),
    ],
  ])('is cancelled by the correct PIN in %s', async (_description, enterPin) => {
    const member = await createMemberWithPendingReset()

    await enterPin(member)
    await runJobsAfter(72 * HOUR_MS)

    expect(await getProfile(member)).toMatchObject({ hasPin: true, pinResetEffectiveAt: null })
    expect(await collectMailSubjects(member.email)).toContain(
      'The reset of your Siegelpost PIN was cancelled',
    )
  })

  test("is not completed early by a cancelled reset's job", async () => {
    const member = await createMemberWithPendingReset()
    await cancelPinReset(member).expect(204)
    advanceClock(48 * HOUR_MS)
    await requestPinReset(member.email)

    await runJobsAfter(24 * HOUR_MS)

    expect(await getProfile(member)).toMatchObject({ hasPin: true })
  })
})

describe('DELETE /auth/pin-reset', () => {
  test('leaves the reset pending after a wrong PIN', async () => {
    const member = await createMemberWithPendingReset()

    await cancelPinReset(member, WRONG_PIN).expect(403)

    expect(await getProfile(member)).toMatchObject({ pinResetEffectiveAt: expect.any(String) })
  })

  test("cancels after someone else has used up the day's attempts at sign-in", async () => {
    const member = await createMemberWithPendingReset()
    await exhaustPinAttempts(member.email)

    await cancelPinReset(member).expect(204)

    expect(await getProfile(member)).toMatchObject({ pinResetEffectiveAt: null })
  })

  test('checks only 5 of twenty parallel guesses', async () => {
    const member = await createMemberWithPendingReset()

    const statusCounts = await countStatuses(20, () => cancelPinReset(member, WRONG_PIN))

    expect(statusCounts).toEqual({ 403: 5, 429: 15 })
  })

  test('grants no extra attempts while no reset is pending', async () => {
    const member = await createMember()
    await exhaustPinAttempts(member.email)

    const response = await cancelPinReset(member)

    expect(response.status).toBe(429)
  })
})
