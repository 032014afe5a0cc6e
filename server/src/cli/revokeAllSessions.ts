import { Command } from 'commander'
import { inArray } from 'drizzle-orm'

import type { Transaction } from '../db/database.ts'
import { sessions } from '../db/schema/index.ts'
import type { AdminDependencies } from '../dependencies.ts'
import { publishStreamEvent } from '../modules/push/streamEvents.ts'
import { runDatabaseCommand } from './databaseCommand.ts'

/** Keeps each statement far below the query timeout. */
const BATCH_SIZE = 1_000

async function revokeSessionBatch(transaction: Transaction): Promise<number> {
  const batch = transaction.select({ id: sessions.id }).from(sessions).limit(BATCH_SIZE)
  const revokedSessions = await transaction
    .delete(sessions)
    .where(inArray(sessions.id, batch))
    .returning({ profileId: sessions.profileId })
  for (const { profileId } of revokedSessions) {
    await publishStreamEvent(transaction, { type: 'sessionsRevoked', profileId })
  }
  return revokedSessions.length
}

async function revokeAllSessions({
  database,
}: AdminDependencies): Promise<{ revokedSessionCount: number }> {
  let revokedSessionCount = 0
  let batchCount: number
  do {
    batchCount = await database.runAsSystem(revokeSessionBatch)
    revokedSessionCount += batchCount
  } while (batchCount > 0)
  return { revokedSessionCount }
}

export function createRevokeAllSessionsCommand(): Command {
  return new Command('revoke-all-sessions')
    .description('sign every member out, so that after a restore each phone syncs from the start')
    .action(() => runDatabaseCommand(revokeAllSessions))
}
