import { and, asc, eq, sql } from 'drizzle-orm'

import type { MemberCaller } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { createPage, parseCursor } from '../../http/pagination.ts'
import { toMemberMessage } from './rows.ts'
import type { FeedPage, FeedQuery } from './schemas.ts'

export const changedMessagesQuery = prepareQuery((transaction) =>
  transaction
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.profileId, sql.placeholder('profileId')),
        sql`(${messages.changeSequence}, ${messages.id}) > (${sql.placeholder('position')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(asc(messages.changeSequence), asc(messages.id))
    .limit(sql.placeholder('limit'))
    .prepare('changed_messages'),
)

/** Lists the messages that changed after the cursor, in the order of their last change. */
export async function listChanges(
  { database, keys }: Dependencies,
  caller: MemberCaller,
  { since, limit }: FeedQuery,
): Promise<FeedPage> {
  const start = parseCursor('since', since)
  const fetchedRows = await database.runAs(caller, (transaction) =>
    changedMessagesQuery(transaction).execute({
      ...start,
      profileId: caller.profileId,
      limit: limit + 1,
    }),
  )
  const { rows, cursor, hasMore } = createPage(fetchedRows, { start, limit }, (row) => ({
    position: row.changeSequence,
    id: row.id,
  }))
  return {
    messages: rows.filter((row) => !row.deletedByMember).map((row) => toMemberMessage(keys, row)),
    deletedMessageIds: rows.filter((row) => row.deletedByMember).map((row) => row.id),
    cursor,
    hasMore,
  }
}
