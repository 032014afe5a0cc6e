import { and, count, eq, gt, min, sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { messages } from '../../db/schema/index.ts'
import { createRateLimitError } from '../../http/rateLimit.ts'
import { addMilliseconds, MINUTE_MS } from '../../time.ts'
import type { Delivery } from '../messages/delivery.ts'

const recentDeliveriesQuery = prepareQuery((transaction) =>
  transaction
    .select({ messageCount: count(), oldestDeliveredAt: min(messages.deliveredAt) })
    .from(messages)
    .where(
      and(
        eq(messages.connectionId, sql.placeholder('connectionId')),
        eq(messages.direction, 'inbound'),
        gt(messages.deliveredAt, sql.placeholder('windowStart')),
      ),
    )
    .prepare('recent_deliveries'),
)

/**
 * Rolls a delivery back when it exceeds the recipient's limit. Counting stored messages under the
 * mailbox lock is exact across instances and ignores replays and refused requests.
 */
export async function assertRecipientLimit(
  transaction: Transaction,
  { connection, deliveredAt }: Delivery,
  messagesPerMinute: number,
): Promise<void> {
  const rows = await recentDeliveriesQuery(transaction).execute({
    connectionId: connection.id,
    windowStart: addMilliseconds(deliveredAt, -MINUTE_MS),
  })
  const { messageCount, oldestDeliveredAt } = getOnlyRow(rows)
  if (oldestDeliveredAt && messageCount > messagesPerMinute) {
    throw createRateLimitError(deliveredAt, addMilliseconds(oldestDeliveredAt, MINUTE_MS))
  }
}
