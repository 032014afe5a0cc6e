import { sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { publishStreamEvent } from '../push/streamEvents.ts'

/**
 * Starts a write to a profile's mailbox and returns the change sequence for the messages it writes.
 * The counter stays locked until commit, so sequences become visible in order and the feed skips
 * nothing. Take this lock first, then check the connection and read the clock.
 */
export async function lockMailbox(transaction: Transaction, profileId: string): Promise<number> {
  const { rows } = await transaction.execute<{ sequence: string }>(
    sql`select advance_change_sequence(${profileId}) as sequence`,
  )
  await publishStreamEvent(transaction, { type: 'sync', profileId })
  return Number(getOnlyRow(rows).sequence)
}
