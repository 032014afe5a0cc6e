import { eq, sql } from 'drizzle-orm'

import type { Keys } from '../../crypto/keys.ts'
import type { Transaction } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { connections, messages } from '../../db/schema/index.ts'
import { decryptContent } from './content.ts'
import type { Message, SharedMessage } from './schemas.ts'

/** The columns that the organization role may select too. */
export const sharedMessageColumns = {
  id: messages.id,
  connectionId: messages.connectionId,
  organizationId: messages.organizationId,
  direction: messages.direction,
  encryptedContent: messages.encryptedContent,
  deliveredAt: messages.deliveredAt,
  readAt: messages.readAt,
  inReplyToId: messages.inReplyToId,
  replyDueOn: messages.replyDueOn,
}

type MessageRow = typeof messages.$inferSelect
type SharedMessageRow = Pick<MessageRow, keyof typeof sharedMessageColumns>

export type MessageWithConnection = {
  message: SharedMessageRow
  connection: typeof connections.$inferSelect
}

const messageWithConnectionQuery = prepareQuery((transaction) =>
  transaction
    .select({ message: sharedMessageColumns, connection: connections })
    .from(messages)
    .innerJoin(connections, eq(connections.id, messages.connectionId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('message_with_connection'),
)

export async function findMessageWithConnection(
  transaction: Transaction,
  messageId: string,
): Promise<MessageWithConnection | undefined> {
  const rows = await messageWithConnectionQuery(transaction).execute({ messageId })
  return rows[0]
}

export function toSharedMessage(keys: Keys, row: SharedMessageRow): SharedMessage {
  const { subject, body, attachments } = decryptContent(keys, row.id, row.encryptedContent)
  const deliveredAt = row.deliveredAt.toISOString()
  return {
    id: row.id,
    connectionId: row.connectionId,
    organizationId: row.organizationId,
    direction: row.direction,
    subject,
    body,
    attachments,
    status: row.readAt ? 'read' : 'delivered',
    // Sending and delivery are one transaction.
    sentAt: deliveredAt,
    deliveredAt,
    readAt: row.readAt?.toISOString() ?? null,
    inReplyToId: row.inReplyToId,
    replyDueOn: row.replyDueOn,
  }
}

export function toMemberMessage(keys: Keys, row: MessageRow): Message {
  return Object.assign(toSharedMessage(keys, row), {
    repliedAt: row.repliedAt?.toISOString() ?? null,
    replyDismissed: row.replyDismissed,
    folderId: row.folderId,
    deletedByMember: row.deletedByMember,
  })
}
