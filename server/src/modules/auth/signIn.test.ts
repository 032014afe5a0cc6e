import { describe, expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import { createMember, PIN } from '../../../test/factories.ts'
import { advanceClock } from '../../../test/server.ts'
import {
  countStatuses,
  createChallenge,
  exhaustPinAttempts,
  generateEmail,
  getLastCode,
  postSession,
  requestCode,
  signIn,
  toWrongAnswer,
  WRONG_PIN,
} from '../../../test/signIn.ts'
import { HOUR_MS } from '../../time.ts'

describe('the first sign-in', () => {
  test('creates an empty profile in the language of the code request', async () => {
    const email = generateEmail()
    const { body: challenge } = await requestCode(email).set('Accept-Language', 'de')

    const response = await postSession({ ...challenge, code: getLastCode(email) })

    expect(response.body.profile).toMatchObject({
      email,
      contactEmail: email,
      displayName: '',
      locale: 'de',
      hasPin: false,
      termsAcceptedAt: null,
    })
  })

  test('returns an access token for the profile', async () => {
    const { body: session } = await signIn(generateEmail())

    const response = await createClient(session.accessToken).get('/profile')

    expect(response.body).toEqual(session.profile)
  })

  test('creates one profile for twenty concurrent sign-ins of an address', async () => {
    const email = generateEmail()
    const answers = []
    for (let index = 0; index < 20; index++) answers.push(await createChallenge(email))

    const responses = await Promise.all(answers.map((answer) => postSession(answer).expect(200)))

    expect(new Set(responses.map(({ body }) => body.profile.id)).size).toBe(1)
  })
})

describe('a sign-in to an account with a PIN', () => {
  test('finds the account by an address with spaces and capitals', async () => {
    const { email, profileId } = await createMember()
    const { body: challenge } = await requestCode(` ${email.toUpperCase()} `)

    const response = await postSession({ ...challenge, code: getLastCode(email) }, { pin: PIN })

    expect(response.body.profile.id).toBe(profileId)
  })

  test.each([
    ['pin_required', undefined],
    ['invalid_pin', WRONG_PIN],
  ])('returns 401 %s and leaves the challenge open', async (code, pin) => {
    const member = await createMember()
    const answer = await createChallenge(member.email)

    const refusal = await postSession(answer, { pin })
    const retry = await postSession(answer, { pin: PIN })

    expect(refusal).toMatchObject({ status: 401, body: { code } })
    expect(retry.status).toBe(200)
  })

  test('counts pin_required neither as a wrong code nor as a wrong PIN', async () => {
    const member = await createMember()
    const answer = await createChallenge(member.email)
    await countStatuses(6, () => postSession(answer))

    const response = await postSession(answer, { pin: PIN })

    expect(response.status).toBe(200)
  })

  test('does not check the PIN after a wrong code', async () => {
    const member = await createMember()
    const wrongAnswer = toWrongAnswer(await createChallenge(member.email))
    await countStatuses(5, () => postSession(wrongAnswer, { pin: WRONG_PIN }))

    const response = await signIn(member.email, { pin: PIN })

    expect(response.status).toBe(200)
  })

  test('checks only 5 of twenty parallel guesses', async () => {
    const member = await createMember()
    const answer = await createChallenge(member.email)

    const statusCounts = await countStatuses(20, () => postSession(answer, { pin: WRONG_PIN }))

    expect(statusCounts).toEqual({ 401: 5, 429: 15 })
  })

  test.each([
    [23, 429],
    [24, 200],
  ])(
    'answers the correct PIN %i hours after 5 wrong ones with %i',
    async (hours, expectedStatus) => {
      const member = await createMember()
      await exhaustPinAttempts(member.email)
      advanceClock(hours * HOUR_MS)

      const response = await signIn(member.email, { pin: PIN })

      expect(response.status).toBe(expectedStatus)
    },
  )

  test('does not count correct PINs', async () => {
    const member = await createMember()
    for (let index = 0; index < 5; index++) await signIn(member.email, { pin: PIN })

    const response = await signIn(member.email, { pin: PIN })

    expect(response.status).toBe(200)
  })
})
