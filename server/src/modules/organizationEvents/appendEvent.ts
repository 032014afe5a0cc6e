import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { createPlaceholders, prepareQuery } from '../../db/prepareQuery.ts'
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

/** One statement, because every other writer to the organization waits from here until commit. */
const appendEventQuery = prepareQuery((transaction) => {
  const counter = transaction
    .$with('counter', {})
    .as(sql`select * from advance_event_sequence(${sql.placeholder('organizationId')})`)
  const insertion = transaction.$with('insertion').as(
    transaction.insert(organizationEvents).values({
      ...createPlaceholders(['id', 'organizationId', 'profileId', 'type', 'data', 'createdAt']),
      eventSequence: sql`(select next_sequence from counter)`,
    }),
  )
  return transaction
    .with(counter, insertion)
    .select({ hasWebhook: sql<boolean>`has_webhook` })
    .from(sql`counter`)
    .prepare('append_event')
})

/**
 * Locks the organization's counter until commit, so make it the transaction's last step. Append to
 * several organizations in id order, which rules out deadlocks.
 */
export async function appendOrganizationEvent(
  transaction: Transaction,
  { type, connection, createdAt, ...details }: NewEvent,
): Promise<void> {
  const { organizationId, profileId, memberReference } = connection
  const id = randomUUID()
  const data = { connectionId: connection.id, memberReference, ...details }
  const event = { id, organizationId, profileId, type, data, createdAt }
  const { hasWebhook } = getOnlyRow(await appendEventQuery(transaction).execute(event))
  if (hasWebhook) await enqueueWebhook(transaction, organizationId, id)
}
