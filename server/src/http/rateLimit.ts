import { and, eq, sql } from 'drizzle-orm'

import { computeHmac } from '../crypto/hashes.ts'
import { prepareQuery } from '../db/prepareQuery.ts'
import { rateLimits } from '../db/schema/index.ts'
import type { Dependencies } from '../dependencies.ts'
import { addMilliseconds, SECOND_MS } from '../time.ts'
import { ApiError } from './apiError.ts'

/** A fixed window that starts with the subject's first attempt. */
export type RateLimit = { name: string; maxAttemptCount: number; windowMs: number }

export type Attempt = {
  /** Takes the attempt back, but only from the window in which it was counted. */
  refund: () => Promise<void>
}

const isExpired = sql`${rateLimits.expiresAt} <= ${sql.placeholder('now')}`

const countAttemptQuery = prepareQuery((transaction) =>
  transaction
    .insert(rateLimits)
    .values({
      keyHash: sql.placeholder('keyHash'),
      attemptCount: 1,
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${rateLimits.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} or ${rateLimits.attemptCount} = 0 then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
      setWhere: sql`${isExpired} or ${rateLimits.attemptCount} < ${sql.placeholder('maxAttemptCount')}`,
    })
    .returning({ expiresAt: rateLimits.expiresAt })
    .prepare('count_attempt'),
)

export function createRateLimitError(now: Date, retryAt: Date): ApiError {
  const retryAfterSeconds = Math.ceil((retryAt.getTime() - now.getTime()) / SECOND_MS)
  return new ApiError('rate_limited', { retryAfterSeconds: Math.max(retryAfterSeconds, 1) })
}

/**
 * Counts one attempt of `subject` atomically, or throws `rate_limited`. Call it before the request's
 * transaction opens, so that a rollback cannot undo the count.
 */
export async function countAttempt(
  { database, keys, getCurrentTime }: Dependencies,
  { name, maxAttemptCount, windowMs }: RateLimit,
  subject: string,
): Promise<Attempt> {
  const now = getCurrentTime()
  const keyHash = computeHmac(keys, 'rateLimit', `${name}:${subject}`)
  const hasKey = eq(rateLimits.keyHash, keyHash)
  const values = { keyHash, now, maxAttemptCount, expiresAt: addMilliseconds(now, windowMs) }

  const [window] = await database.queryAsSystem((transaction) =>
    countAttemptQuery(transaction).execute(values),
  )
  if (!window) {
    const [fullWindow] = await database.queryAsSystem((transaction) =>
      transaction.select().from(rateLimits).where(hasKey),
    )
    throw createRateLimitError(now, fullWindow?.expiresAt ?? now)
  }

  return {
    refund: async () => {
      await database.queryAsSystem((transaction) =>
        transaction
          .update(rateLimits)
          .set({ attemptCount: sql`${rateLimits.attemptCount} - 1` })
          .where(and(hasKey, eq(rateLimits.expiresAt, window.expiresAt))),
      )
    },
  }
}
