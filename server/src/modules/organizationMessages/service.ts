import type { Keys } from '../../crypto/keys.ts'
import type { OrganizationCaller, Transaction } from '../../db/database.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { findConnectionByReference } from '../connections/queries.ts'
import { deliverMessage } from '../messages/delivery.ts'
import { recordRead } from '../messages/reading.ts'
import {
  findMessageWithConnection,
  toSharedMessage,
  type MessageWithConnection,
} from '../messages/rows.ts'
import { announceDelivery } from '../notices/announceDelivery.ts'
import { selectReceipts } from '../receipts/service.ts'
import { assertRecipientLimit } from './recipientLimit.ts'
import type {
  NewOrganizationMessage,
  OrganizationMessage,
  OrganizationMessageWithReceipts,
} from './schemas.ts'

export function toOrganizationMessage(
  keys: Keys,
  { message, connection }: MessageWithConnection,
): OrganizationMessage {
  const { memberReference, displayName } = connection
  return { ...toSharedMessage(keys, message), memberReference, displayName }
}

async function selectMessage(
  transaction: Transaction,
  keys: Keys,
  messageId: string,
): Promise<OrganizationMessageWithReceipts> {
  const row = await findMessageWithConnection(transaction, messageId)
  if (!row) throw new ApiError('not_found')
  return {
    ...toOrganizationMessage(keys, row),
    receipts: await selectReceipts(transaction, keys, messageId),
  }
}

export function getOrganizationMessage(
  { database, keys }: Dependencies,
  caller: OrganizationCaller,
  messageId: string,
): Promise<OrganizationMessageWithReceipts> {
  return database.runAs(caller, (transaction) => selectMessage(transaction, keys, messageId))
}

export function sendOrganizationMessage(
  dependencies: Dependencies,
  caller: OrganizationCaller,
  { memberReference, ...input }: NewOrganizationMessage,
): Promise<OrganizationMessageWithReceipts> {
  const { database, keys, settings } = dependencies
  return database.runAs(caller, async (transaction) => {
    const connection = await findConnectionByReference(
      transaction,
      caller.organizationId,
      memberReference,
    )
    if (!connection) throw new ApiError('member_not_linked')

    const recipient = { connectionId: connection.id, profileId: connection.profileId }
    const delivery = await deliverMessage(dependencies, transaction, caller, {
      ...input,
      attachments: input.attachments ?? [],
      ...recipient,
    })
    if (delivery) {
      await assertRecipientLimit(transaction, delivery, settings.recipientMessagesPerMinute)
      await announceDelivery(transaction, delivery)
    }
    return selectMessage(transaction, keys, input.id)
  })
}

export function markOrganizationMessageRead(
  dependencies: Dependencies,
  caller: OrganizationCaller,
  messageId: string,
): Promise<OrganizationMessageWithReceipts> {
  return dependencies.database.runAs(caller, async (transaction) => {
    await recordRead(dependencies, transaction, caller, messageId)
    return selectMessage(transaction, dependencies.keys, messageId)
  })
}
