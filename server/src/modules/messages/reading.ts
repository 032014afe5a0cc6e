import { and, eq, isNull } from 'drizzle-orm'

import type { Caller, Transaction } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError, createValidationError } from '../../http/apiError.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { appendOrganizationEvent } from '../organizationEvents/appendEvent.ts'
import { decodeReceiptClaims, issueReceipt, selectReceipts } from '../receipts/service.ts'
import { findMessageWithConnection } from './queries.ts'

/** Records that the recipient opened a message. Only the first call issues a receipt. */
export async function recordRead(
  { keys, getCurrentTime }: Dependencies,
  transaction: Transaction,
  reader: Caller,
  messageId: string,
): Promise<void> {
  const row = await findMessageWithConnection(transaction, messageId)
  if (!row) throw new ApiError('not_found')
  const { message, connection } = row
  const receivedDirection = reader.role === 'member' ? 'inbound' : 'outbound'
  if (message.direction !== receivedDirection) {
    throw createValidationError('id', `Expected an ${receivedDirection} message`)
  }
  if (message.readAt) return

  const changeSequence = await lockMailbox(transaction, connection.profileId)
  // The clock of the instance that delivered the message can be ahead of this one's.
  const readAt = new Date(Math.max(getCurrentTime().getTime(), message.deliveredAt.getTime()))
  const { rowCount } = await transaction
    .update(messages)
    .set({ readAt, changeSequence })
    .where(and(eq(messages.id, messageId), isNull(messages.readAt)))
  if (rowCount === 0) return

  // The delivery receipt supplies the claims, so both receipts carry the names at delivery.
  const deliveryReceipt = getOnlyRow(await selectReceipts(transaction, keys, messageId))
  await issueReceipt(transaction, keys, connection.profileId, {
    ...decodeReceiptClaims(deliveryReceipt),
    kind: 'read',
    at: readAt.toISOString(),
  })
  if (reader.role === 'member') {
    await appendOrganizationEvent(transaction, {
      type: 'message.read',
      connection,
      messageId,
      createdAt: readAt,
    })
  }
}
