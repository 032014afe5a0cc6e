import { eq, sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { createPlaceholders, prepareQuery } from '../../db/prepareQuery.ts'
import { connections, messages } from '../../db/schema/index.ts'

/** The organization role may select only some of the columns. */
const messageColumns = {
  id: messages.id,
  direction: messages.direction,
  encryptedContent: messages.encryptedContent,
  deliveredAt: messages.deliveredAt,
  readAt: messages.readAt,
}

type MessageWithConnection = {
  message: Pick<typeof messages.$inferSelect, keyof typeof messageColumns>
  connection: typeof connections.$inferSelect
}

export const insertMessageQuery = prepareQuery((transaction) =>
  transaction
    .insert(messages)
    .values(
      createPlaceholders([
        'id',
        'profileId',
        'organizationId',
        'connectionId',
        'direction',
        'encryptedContent',
        'sizeBytes',
        'inReplyToId',
        'replyDueOn',
        'deliveredAt',
        'changeSequence',
      ]),
    )
    .onConflictDoNothing()
    .prepare('insert_message'),
)

const messageWithConnectionQuery = prepareQuery((transaction) =>
  transaction
    .select({ message: messageColumns, connection: connections })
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
