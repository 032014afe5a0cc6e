import { and, asc, eq, sql } from 'drizzle-orm'

import type { MemberCaller } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { createPage, parseCursor } from '../../http/pagination.ts'
import type { FeedPage, FeedQuery } from './schemas.ts'
import { memberMessageColumns, serializeMessagePage } from './serialization.ts'

export const changedMessagesQuery = prepareQuery((transaction) =>
  transaction
    .select({
      ...memberMessageColumns,
      changeSequence: messages.changeSequence,
      deletedByMember: messages.deletedByMember,
    })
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
): Promise<Buffer> {
  const start = parseCursor('since', since)
  const values = { ...start, profileId: caller.profileId, limit: limit + 1 }
  const fetchedRows = await database.queryAs(caller, changedMessagesQuery, values)
  const { rows, cursor, hasMore } = createPage(fetchedRows, { start, limit }, (row) => ({
    position: row.changeSequence,
    id: row.id,
  }))
  const deletedMessageIds = rows.filter((row) => row.deletedByMember).map((row) => row.id)
  const visibleRows = rows.filter((row) => !row.deletedByMember)
  const page: Omit<FeedPage, 'messages'> = { deletedMessageIds, cursor, hasMore }
  return serializeMessagePage(keys, visibleRows, page)
}
