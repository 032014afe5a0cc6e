import { describe, expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import { createMember } from '../../../test/factories.ts'
import { advanceClock } from '../../../test/server.ts'
import { postRefresh } from '../../../test/signIn.ts'
import { DAY_MS, MINUTE_MS } from '../../time.ts'

test.each([
  [14, 200],
  [15, 401],
])('an access token of %i minutes is answered with %i', async (minutes, expectedStatus) => {
  const member = await createMember()
  advanceClock(minutes * MINUTE_MS)

  const response = await member.client.get('/profile')

  expect(response.status).toBe(expectedStatus)
})

describe('POST /auth/refresh', () => {
  test('returns a working access token for 15 minutes', async () => {
    const member = await createMember()
    advanceClock(DAY_MS)

    const { body: tokens } = await postRefresh(member.refreshToken)

    expect(tokens.expiresIn).toBe(900)
    await createClient(tokens.accessToken).get('/profile').expect(200)
  })

  test('returns one successor to concurrent and repeated requests', async () => {
    const { refreshToken } = await createMember()

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postRefresh(refreshToken).expect(200)),
    )

    const successors = new Set(responses.map(({ body }) => body.refreshToken))
    expect(successors.size).toBe(1)
    expect(successors).not.toContain(refreshToken)
  })

  test('refuses a replaced token once its successor was used', async () => {
    const { refreshToken } = await createMember()
    const { body: successor } = await postRefresh(refreshToken)
    await postRefresh(successor.refreshToken).expect(200)

    const response = await postRefresh(refreshToken)

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_token' } })
  })

  test('refuses a token after 90 days without use', async () => {
    const { refreshToken } = await createMember()
    advanceClock(90 * DAY_MS)

    const response = await postRefresh(refreshToken)

    expect(response.status).toBe(401)
  })

  test('counts the 90 days from the last use', async () => {
    const { refreshToken } = await createMember()
    advanceClock(89 * DAY_MS)
    const { body: successor } = await postRefresh(refreshToken)
    advanceClock(89 * DAY_MS)

    const response = await postRefresh(successor.refreshToken)

    expect(response.status).toBe(200)
  })

  test('refuses an access token', async () => {
    const { accessToken } = await createMember()

    const response = await postRefresh(accessToken)

    expect(response.status).toBe(401)
  })
})
