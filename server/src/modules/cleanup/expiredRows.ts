import { and, inArray, isNull, lte, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Transaction } from '../../db/database.ts'
import {
  accessTokens,
  challenges,
  invitations,
  pendingMails,
  rateLimits,
  sessions,
} from '../../db/schema/index.ts'
import type { Job } from '../../jobs/queue.ts'
import { addMilliseconds, DAY_MS } from '../../time.ts'
import { BATCH_SIZE, runBatches } from './batches.ts'

/** Until then, an organization's list shows who never used the invitation. */
const EXPIRED_INVITATION_RETENTION_MS = 90 * DAY_MS

type ExpiryRule = { primaryKey: PgColumn; isExpired: SQL | undefined }

function listExpiryRules(now: Date): ExpiryRule[] {
  const retentionStart = addMilliseconds(now, -EXPIRED_INVITATION_RETENTION_MS)
  return [
    { primaryKey: challenges.id, isExpired: lte(challenges.expiresAt, now) },
    { primaryKey: accessTokens.tokenHash, isExpired: lte(accessTokens.expiresAt, now) },
    { primaryKey: sessions.id, isExpired: lte(sessions.expiresAt, now) },
    { primaryKey: rateLimits.keyHash, isExpired: lte(rateLimits.expiresAt, now) },
    { primaryKey: pendingMails.id, isExpired: lte(pendingMails.expiresAt, now) },
    {
      primaryKey: invitations.id,
      isExpired: and(isNull(invitations.redeemedAt), lte(invitations.expiresAt, retentionStart)),
    },
  ]
}

async function deleteBatch(
  transaction: Transaction,
  { primaryKey, isExpired }: ExpiryRule,
): Promise<number> {
  // The lock spares a rate limit whose window a request is restarting.
  const expiredKeys = transaction
    .select({ primaryKey })
    .from(primaryKey.table)
    .where(isExpired)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true })
  const { rowCount } = await transaction
    .delete(primaryKey.table)
    .where(inArray(primaryKey, expiredKeys))
  return rowCount ?? 0
}

export const deleteExpiredRowsJob: Job<void> = {
  name: 'delete_expired_rows',
  schedule: '7 * * * *',
  run: async ({ database, getCurrentTime }) => {
    for (const rule of listExpiryRules(getCurrentTime())) {
      await runBatches(() =>
        database.queryAsSystem((transaction) => deleteBatch(transaction, rule)),
      )
    }
  },
}
