import { sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'

export const STREAM_CHANNEL = 'stream_events'

export type StreamEvent =
  | { type: 'sync'; profileId: string }
  | { type: 'message'; profileId: string; messageId: string; organizationName: string }
  /** Makes the profile's open streams check that their session still exists. */
  | { type: 'sessionsRevoked'; profileId: string }

/** Every server instance receives the event when `transaction` commits. */
export async function publishStreamEvent(
  transaction: Transaction,
  event: StreamEvent,
): Promise<void> {
  await transaction.execute(sql`select pg_notify(${STREAM_CHANNEL}, ${JSON.stringify(event)})`)
}
