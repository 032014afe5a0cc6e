import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { organizationEvents, type connections } from '../../db/schema/index.ts'
import { enqueueWebhook } from '../webhooks/jobs.ts'

type NewEvent = {
  type: typeof organizationEvents.$inferInsert.type
  connection: Pick<
    typeof connections.$inferSelect,
    'id' | 'profileId' | 'organizationId' | 'memberReference'
  >
  createdAt: Date
  messageId?: string
  erasesAt?: string
}

/**
 * Locks the organization's counter until commit, so make it the transaction's last step. Append to
 * several organizations in id order, which rules out deadlocks.
 */
export async function appendOrganizationEvent(
  transaction: Transaction,
  { type, connection, createdAt, ...details }: NewEvent,
): Promise<void> {
  const { organizationId, profileId, memberReference } = connection
  const { rows } = await transaction.execute<{ next_sequence: string; has_webhook: boolean }>(
    sql`select * from advance_event_sequence(${organizationId})`,
  )
  const counter = getOnlyRow(rows)
  const id = randomUUID()
  await transaction.insert(organizationEvents).values({
    id,
    organizationId,
    profileId,
    eventSequence: Number(counter.next_sequence),
    type,
    data: { connectionId: connection.id, memberReference, ...details },
    createdAt,
  })
  if (counter.has_webhook) await enqueueWebhook(transaction, organizationId, id)
}
