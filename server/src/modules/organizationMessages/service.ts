import { eq, sql } from 'drizzle-orm'

import type { Keys } from '../../crypto/keys.ts'
import type { OrganizationCaller, Transaction } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { connections, messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { findConnectionByReference } from '../connections/queries.ts'
import { deliverMessage } from '../messages/delivery.ts'
import { recordRead } from '../messages/reading.ts'
import { organizationMessageColumns, parseMessage } from '../messages/serialization.ts'
import { announceDelivery } from '../notices/announceDelivery.ts'
import { selectReceipts } from '../receipts/service.ts'
import { assertRecipientLimit } from './recipientLimit.ts'
import type {
  NewOrganizationMessage,
  OrganizationMessage,
  OrganizationMessageWithReceipts,
} from './schemas.ts'

const messageQuery = prepareQuery((transaction) =>
  transaction
    .select(organizationMessageColumns)
    .from(messages)
    .innerJoin(connections, eq(connections.id, messages.connectionId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('organization_message'),
)

async function selectMessage(
  transaction: Transaction,
  keys: Keys,
  messageId: string,
): Promise<OrganizationMessageWithReceipts> {
  const [row] = await messageQuery(transaction).execute({ messageId })
  if (!row) throw new ApiError('not_found')
  return {
    ...parseMessage<OrganizationMessage>(keys, row),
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
