import { describe, expect, test } from 'vitest'

import { createMember, createSession, PIN, type Member } from '../../../test/factories.ts'
import { recordStreamEvents } from '../../../test/recordStreamEvents.ts'
import { advanceClock } from '../../../test/server.ts'
import { postRefresh, signIn } from '../../../test/signIn.ts'
import { DAY_MS } from '../../time.ts'
import type { Session } from './schemas.ts'

async function getSessionId({ client }: Pick<Member, 'client'>) {
  const response = await client.get('/auth/sessions')
  return response.body.sessions.find((session: Session) => session.isCurrent).id
}

describe('GET /auth/sessions', () => {
  test('lists the most recently used device first and marks the current one', async () => {
    const member = await createMember()
    await signIn(member.email, { pin: PIN, deviceName: 'iPhone 17' })

    const response = await member.client.get('/auth/sessions')

    expect(response.body.sessions).toMatchObject([
      { deviceName: 'iPhone 17', isCurrent: false },
      { deviceName: null, isCurrent: true },
    ])
  })

  test('omits an expired session', async () => {
    const member = await createMember()
    advanceClock(90 * DAY_MS)
    const { client } = await createSession(member.profileId)

    const response = await client.get('/auth/sessions')

    expect(response.body.sessions).toMatchObject([{ isCurrent: true }])
  })
})

describe('DELETE /auth/session', () => {
  test('revokes both tokens at once', async () => {
    const member = await createMember()

    await member.client.delete('/auth/session').expect(204)

    await member.client.get('/profile').expect(401)
    await postRefresh(member.refreshToken).expect(401)
  })

  test('leaves other devices signed in', async () => {
    const member = await createMember()
    const otherDevice = await createSession(member.profileId)

    await member.client.delete('/auth/session').expect(204)

    await otherDevice.client.get('/profile').expect(200)
  })

  test('publishes sessionsRevoked', async () => {
    const member = await createMember()
    const eventTypes = await recordStreamEvents(member.profileId)

    await member.client.delete('/auth/session')

    await expect.poll(() => eventTypes).toContain('sessionsRevoked')
  })
})

describe('DELETE /auth/sessions/:id', () => {
  test('signs out only that device', async () => {
    const member = await createMember()
    const otherDevice = await createSession(member.profileId)

    await member.client.delete(`/auth/sessions/${await getSessionId(otherDevice)}`).expect(204)

    await otherDevice.client.get('/profile').expect(401)
    await member.client.get('/profile').expect(200)
  })

  test("returns 404 for another member's session and leaves it valid", async () => {
    const member = await createMember()
    const otherMember = await createMember()

    await member.client.delete(`/auth/sessions/${await getSessionId(otherMember)}`).expect(404)

    await otherMember.client.get('/profile').expect(200)
  })
})
