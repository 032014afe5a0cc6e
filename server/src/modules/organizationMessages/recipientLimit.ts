import { and, count, eq, gt, min } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { messages } from '../../db/schema/index.ts'
import { createRateLimitError } from '../../http/rateLimit.ts'
import { addMilliseconds, MINUTE_MS } from '../../time.ts'
import type { Delivery } from '../messages/delivery.ts'

/**
 * Rolls a delivery back when it exceeds the recipient's limit. Counting stored messages under the
 * mailbox lock is exact across instances and ignores replays and refused requests.
 */
export async function assertRecipientLimit(
  transaction: Transaction,
  { connection, deliveredAt }: Delivery,
  messagesPerMinute: number,
): Promise<void> {
  const rows = await transaction
    .select({ messageCount: count(), oldestDeliveredAt: min(messages.deliveredAt) })
    .from(messages)
    .where(
      and(
        eq(messages.connectionId, connection.id),
        eq(messages.direction, 'inbound'),
        gt(messages.deliveredAt, addMilliseconds(deliveredAt, -MINUTE_MS)),
      ),
    )
  const { messageCount, oldestDeliveredAt } = getOnlyRow(rows)
  if (oldestDeliveredAt && messageCount > messagesPerMinute) {
    throw createRateLimitError(deliveredAt, addMilliseconds(oldestDeliveredAt, MINUTE_MS))
  }
}
