import { randomBytes } from 'node:crypto'

import type { PgTable } from 'drizzle-orm/pg-core'
import { beforeEach, expect, test } from 'vitest'

import { createConnection, createInvitation, createOrganization } from '../../../test/factories.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import { createChallenge, generateEmail, signIn } from '../../../test/signIn.ts'
import {
  accessTokens,
  challenges,
  invitations,
  pendingMails,
  rateLimits,
  sessions,
} from '../../db/schema/index.ts'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time.ts'
import { deleteExpiredRowsJob } from './expiredRows.ts'

const { database } = dependencies

const LIFETIMES = [
  { name: 'challenges', table: challenges, lifetimeMs: 10 * MINUTE_MS },
  { name: 'access tokens', table: accessTokens, lifetimeMs: 15 * MINUTE_MS },
  { name: 'rate limits', table: rateLimits, lifetimeMs: HOUR_MS },
  { name: 'unsent mails', table: pendingMails, lifetimeMs: 7 * DAY_MS },
  { name: 'sessions', table: sessions, lifetimeMs: 90 * DAY_MS },
  { name: 'unredeemed invitations', table: invitations, lifetimeMs: 120 * DAY_MS },
]

async function countRowsAfterCleanup(table: PgTable, elapsedMs: number) {
  advanceClock(elapsedMs)
  await deleteExpiredRowsJob.run(dependencies)
  return database.queryAsSystem((transaction) => transaction.$count(table))
}

beforeEach(() =>
  database.runAsSystem(async (transaction) => {
    for (const { table } of LIFETIMES) await transaction.delete(table)
  }),
)

test.each(LIFETIMES)(
  'deletes $name at the end of their lifetime',
  async ({ table, lifetimeMs }) => {
    await signIn(generateEmail())
    await createChallenge(generateEmail())
    await createInvitation(await createOrganization())

    const rowCountBefore = await countRowsAfterCleanup(table, lifetimeMs - MINUTE_MS)
    const rowCountAfter = await countRowsAfterCleanup(table, MINUTE_MS)

    expect(rowCountBefore).toBeGreaterThan(0)
    expect(rowCountAfter).toBe(0)
  },
)

test('keeps a redeemed invitation', async () => {
  await createConnection()

  const rowCount = await countRowsAfterCleanup(invitations, 365 * DAY_MS)

  expect(rowCount).toBe(1)
})

test('deletes more rows than one batch holds', async () => {
  const expiresAt = dependencies.getCurrentTime()
  const rows = Array.from({ length: 2500 }, () => ({
    keyHash: randomBytes(32),
    attemptCount: 1,
    expiresAt,
  }))
  await database.queryAsSystem((transaction) => transaction.insert(rateLimits).values(rows))

  const rowCount = await countRowsAfterCleanup(rateLimits, MINUTE_MS)

  expect(rowCount).toBe(0)
})
