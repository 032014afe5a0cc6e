import { and, eq, sql } from 'drizzle-orm'

import type { Keys } from '../../crypto/keys.ts'
import type { MemberCaller, Transaction } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { folders, messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { appendOrganizationEvent } from '../organizationEvents/appendEvent.ts'
import { selectReceipts } from '../receipts/service.ts'
import { deliverMessage } from './delivery.ts'
import { recordRead } from './reading.ts'
import type { Message, MessageUpdate, MessageWithReceipts, NewMessage } from './schemas.ts'
import { memberMessageColumns, parseMessage } from './serialization.ts'

const messageQuery = prepareQuery((transaction) =>
  transaction
    .select(memberMessageColumns)
    .from(messages)
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('member_message'),
)

async function selectMessage(
  transaction: Transaction,
  keys: Keys,
  messageId: string,
): Promise<MessageWithReceipts> {
  const [row] = await messageQuery(transaction).execute({ messageId })
  if (!row) throw new ApiError('not_found')
  return {
    ...parseMessage<Message>(keys, row),
    receipts: await selectReceipts(transaction, keys, messageId),
  }
}

async function selectUndeletedMessage(
  transaction: Transaction,
  keys: Keys,
  messageId: string,
): Promise<MessageWithReceipts> {
  const message = await selectMessage(transaction, keys, messageId)
  if (message.deletedByMember) throw new ApiError('not_found')
  return message
}

export function getMessage(
  { database, keys }: Dependencies,
  caller: MemberCaller,
  messageId: string,
): Promise<MessageWithReceipts> {
  return database.runAs(caller, (transaction) =>
    selectUndeletedMessage(transaction, keys, messageId),
  )
}

export function sendMessage(
  dependencies: Dependencies,
  caller: MemberCaller,
  input: NewMessage,
): Promise<MessageWithReceipts> {
  return dependencies.database.runAs(caller, async (transaction) => {
    const delivery = await deliverMessage(dependencies, transaction, caller, {
      ...input,
      profileId: caller.profileId,
    })
    const message = await selectMessage(transaction, dependencies.keys, input.id)
    if (!delivery) return message

    const { connection, deliveredAt, changeSequence, inReplyToId } = delivery
    if (inReplyToId) {
      await transaction
        .update(messages)
        .set({ repliedAt: deliveredAt, changeSequence })
        .where(and(eq(messages.id, inReplyToId), eq(messages.direction, 'inbound')))
    }
    await appendOrganizationEvent(transaction, {
      type: 'message.received',
      connection,
      messageId: message.id,
      createdAt: deliveredAt,
    })
    return message
  })
}

export function markMessageRead(
  dependencies: Dependencies,
  caller: MemberCaller,
  messageId: string,
): Promise<MessageWithReceipts> {
  return dependencies.database.runAs(caller, async (transaction) => {
    await recordRead(dependencies, transaction, caller, messageId)
    return selectUndeletedMessage(transaction, dependencies.keys, messageId)
  })
}

/** A deleted message accepts only an update that sets `deletedByMember`. */
export function updateMessage(
  { database }: Dependencies,
  caller: MemberCaller,
  messageId: string,
  update: MessageUpdate,
): Promise<void> {
  return database.runAs(caller, async (transaction) => {
    const changeSequence = await lockMailbox(transaction, caller.profileId)
    if (update.folderId) {
      const folderCount = await transaction.$count(folders, eq(folders.id, update.folderId))
      if (folderCount === 0) throw new ApiError('not_found')
    }
    const isUpdatable =
      update.deletedByMember === undefined ? eq(messages.deletedByMember, false) : undefined
    const { rowCount } = await transaction
      .update(messages)
      .set({ ...update, changeSequence })
      .where(and(eq(messages.id, messageId), isUpdatable))
    if (rowCount === 0) throw new ApiError('not_found')
  })
}
