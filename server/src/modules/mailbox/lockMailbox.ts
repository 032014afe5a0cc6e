import { sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { STREAM_CHANNEL, type StreamEvent } from '../push/streamEvents.ts'

const advanceSequenceQuery = prepareQuery((transaction) =>
  transaction
    .select({
      changeSequence: sql`advance_change_sequence(${sql.placeholder('profileId')})`.mapWith(Number),
    })
    .from(sql`pg_notify(${STREAM_CHANNEL}, ${sql.placeholder('eventJson')})`)
    .prepare('advance_change_sequence'),
)

/**
 * Starts a write to a profile's mailbox and returns the change sequence for the messages it writes.
 * The counter stays locked until commit, so sequences become visible in order and the feed skips
 * nothing. Take this lock first, then check the connection and read the clock.
 */
export async function lockMailbox(transaction: Transaction, profileId: string): Promise<number> {
  const eventJson = JSON.stringify({ type: 'sync', profileId } satisfies StreamEvent)
  const rows = await advanceSequenceQuery(transaction).execute({ profileId, eventJson })
  return getOnlyRow(rows).changeSequence
}
