import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { createMember } from '../../../test/factories.ts'
import { advanceClock } from '../../../test/server.ts'
import {
  countStatuses,
  createChallenge,
  generateEmail,
  listMails,
  postPinReset,
  postSession,
  requestCode,
  toWrongAnswer,
} from '../../../test/signIn.ts'
import { MINUTE_MS } from '../../time.ts'

describe('POST /auth/code', () => {
  test.each([
    ['de-DE', 'Ihr Code für Siegelpost'],
    ['fr', 'Your Siegelpost code'],
  ])('mails six unspaced digits for Accept-Language %s', async (language, subject) => {
    const email = generateEmail()

    await requestCode(email).set('Accept-Language', language)

    expect(listMails(email)).toMatchObject([{ subject, text: expect.stringMatching(/^\d{6}$/m) }])
  })

  test('answers alike for a known and an unknown address', async () => {
    const member = await createMember()

    const responses = [await requestCode(member.email), await requestCode(generateEmail())]

    const expectedBody = { challengeId: expect.any(String) }
    expect(responses.map(({ body }) => body)).toEqual([expectedBody, expectedBody])
  })

  test.each(['erika', 'a@example.org, b@example.org', 'a@example.org\nBcc: b@example.org'])(
    'returns a field error for %j',
    async (email) => {
      const response = await requestCode(email)

      expect(response.body).toMatchObject({
        code: 'validation_failed',
        issues: [{ path: 'email' }],
      })
    },
  )
})

describe('a challenge', () => {
  test('accepts a pasted code with a space', async () => {
    const { challengeId, code } = await createChallenge(generateEmail())

    const response = await postSession({
      challengeId,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    })

    expect(response.status).toBe(200)
  })

  test('returns 401 invalid_code for a wrong code', async () => {
    const answer = await createChallenge(generateEmail())

    const response = await postSession(toWrongAnswer(answer))

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_code' } })
  })

  test('returns invalid_code when it does not exist', async () => {
    const response = await postSession({ challengeId: randomUUID(), code: '481207' })

    expect(response.body.code).toBe('invalid_code')
  })

  test.each([
    [9, 200],
    [10, 401],
  ])('answers the correct code after %i minutes with %i', async (minutes, expectedStatus) => {
    const answer = await createChallenge(generateEmail())
    advanceClock(minutes * MINUTE_MS)

    const response = await postSession(answer)

    expect(response.status).toBe(expectedStatus)
  })

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'answers the correct code after %i parallel guesses with %i',
    async (guessCount, expectedStatus) => {
      const answer = await createChallenge(generateEmail())
      await countStatuses(guessCount, () => postSession(toWrongAnswer(answer)))

      const response = await postSession(answer)

      expect(response.status).toBe(expectedStatus)
    },
  )

  test('counts wrong codes across routes', async () => {
    const answer = await createChallenge(generateEmail())
    await countStatuses(5, () => postPinReset(toWrongAnswer(answer)))

    const response = await postSession(answer)

    expect(response.body.code).toBe('invalid_code')
  })

  test('succeeds once for twenty concurrent correct answers', async () => {
    const answer = await createChallenge(generateEmail())

    const statusCounts = await countStatuses(20, () => postSession(answer))

    expect(statusCounts).toEqual({ 200: 1, 401: 19 })
  })

  test('stays valid when a later challenge of the address is exhausted', async () => {
    const email = generateEmail()
    const answer = await createChallenge(email)
    const laterAnswer = await createChallenge(email)
    await countStatuses(5, () => postSession(toWrongAnswer(laterAnswer)))

    const response = await postSession(answer)

    expect(response.status).toBe(200)
  })
})
