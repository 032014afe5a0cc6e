import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { createOrganization } from '../../test/factories.ts'
import { advanceClock, dependencies } from '../../test/server.ts'
import { rateLimits } from '../db/schema/index.ts'
import { MINUTE_MS, SECOND_MS } from '../time.ts'
import { countAttempt } from './rateLimit.ts'

describe('countAttempt', () => {
  function createCounter(maxAttemptCount: number) {
    const limit = { name: randomUUID(), maxAttemptCount, windowMs: MINUTE_MS }
    return () => countAttempt(dependencies, limit, 'subject')
  }

  test('admits exactly the limit of concurrent attempts', async () => {
    const results = await Promise.allSettled(Array.from({ length: 20 }, createCounter(5)))

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5)
  })

  test('admits another attempt after a refund', async () => {
    const addAttempt = createCounter(1)
    const attempt = await addAttempt()

    await attempt.refund()

    await expect(addAttempt()).resolves.toHaveProperty('refund')
  })

  test('does not refund into a later window', async () => {
    const addAttempt = createCounter(1)
    const earlierAttempt = await addAttempt()
    advanceClock(MINUTE_MS)
    await addAttempt()

    await earlierAttempt.refund()

    await expect(addAttempt()).rejects.toMatchObject({ code: 'rate_limited' })
  })
})

describe("an organization's request limit", () => {
  async function createOrganizationAtLimit() {
    const organization = await createOrganization()
    await organization.client.get('/org/v1/events')
    await dependencies.database.queryAsSystem((transaction) =>
      transaction.update(rateLimits).set({ attemptCount: 59_999 }),
    )
    await organization.client.get('/org/v1/events').expect(200)
    return organization
  }

  test('refuses request 60,001 of a minute', async () => {
    const { client } = await createOrganizationAtLimit()

    const response = await client.get('/org/v1/connections')

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } })
  })

  test('admits a request after Retry-After', async () => {
    const { client } = await createOrganizationAtLimit()
    const refusal = await client.get('/org/v1/events').expect(429)
    advanceClock(Number(refusal.headers['retry-after']) * SECOND_MS)

    const response = await client.get('/org/v1/events')

    expect(response.status).toBe(200)
  })

  test('does not limit another organization', async () => {
    await createOrganizationAtLimit()
    const { client } = await createOrganization()

    const response = await client.get('/org/v1/events')

    expect(response.status).toBe(200)
  })
})
