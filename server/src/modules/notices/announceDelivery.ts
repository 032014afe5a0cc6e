import type { Transaction } from '../../db/database.ts'
import type { Delivery } from '../messages/delivery.ts'
import { publishStreamEvent } from '../push/streamEvents.ts'

/** Tells the member about a new inbound message. */
export async function announceDelivery(
  transaction: Transaction,
  { id, connection }: Delivery,
): Promise<void> {
  const { profileId, organizationName } = connection
  await publishStreamEvent(transaction, {
    type: 'message',
    profileId,
    messageId: id,
    organizationName,
  })
}
