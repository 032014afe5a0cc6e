import { and, asc, eq, inArray } from 'drizzle-orm'

import type { MemberCaller } from '../../db/database.ts'
import { messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { createFileReader, type FileReader } from '../evidence/messageEntries.ts'
import type { Message, MessageWithReceipts } from '../messages/schemas.ts'
import { memberMessageColumns, parseMessage } from '../messages/serialization.ts'
import { selectReceipts } from '../receipts/service.ts'

const DELIVERY_ORDER = [asc(messages.deliveredAt), asc(messages.id)]

export type MessageBatch = { messages: MessageWithReceipts[]; readFile: FileReader }

/** Fixes the export's messages, so that a change during the transfer skips or repeats none. */
export async function listMessageIds(
  { database }: Dependencies,
  caller: MemberCaller,
  folderId: string | undefined,
): Promise<string[]> {
  const isInFolder = folderId ? eq(messages.folderId, folderId) : undefined
  const isUndeleted = eq(messages.deletedByMember, false)
  const rows = await database.runAs(caller, (transaction) =>
    transaction
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.profileId, caller.profileId), isUndeleted, isInFolder))
      .orderBy(...DELIVERY_ORDER),
  )
  return rows.map(({ id }) => id)
}

export async function loadMessageBatch(
  dependencies: Dependencies,
  caller: MemberCaller,
  messageIds: string[],
): Promise<MessageBatch> {
  const { database, keys } = dependencies
  const batch: MessageWithReceipts[] = []
  await database.runAs(caller, async (transaction) => {
    const rows = await transaction
      .select(memberMessageColumns)
      .from(messages)
      .where(inArray(messages.id, messageIds))
      .orderBy(...DELIVERY_ORDER)
    for (const row of rows) {
      const receipts = await selectReceipts(transaction, keys, row.id)
      batch.push({ ...parseMessage<Message>(keys, row), receipts })
    }
  })
  return { messages: batch, readFile: await createFileReader(dependencies, caller, batch) }
}
