import { and, asc, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm'

import type { OrganizationCaller, Transaction } from '../../db/database.ts'
import { connections, messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { createPage, isAfterTimeCursor, parseCursor, toTimeCursor } from '../../http/pagination.ts'
import {
  organizationMessageColumns,
  serializeMessagePage,
  type MessageJsonRow,
} from '../messages/serialization.ts'
import type { MessageQuery } from './schemas.ts'

const STATUS_CONDITIONS = { delivered: isNull(messages.readAt), read: isNotNull(messages.readAt) }

/** Resolves the reference first: given literal ids, the planner picks the connection's index. */
async function matchMemberReference(
  transaction: Transaction,
  { organizationId }: OrganizationCaller,
  memberReference: string,
): Promise<SQL> {
  const rows = await transaction
    .select({ id: connections.id })
    .from(connections)
    .where(
      and(
        eq(connections.organizationId, organizationId),
        eq(connections.memberReference, memberReference),
      ),
    )
  const connectionIds = rows.map((row) => row.id)
  return inArray(messages.connectionId, connectionIds)
}

/** Limits before the join, which would otherwise sort every matching message. */
function selectOldestMessages(
  transaction: Transaction,
  condition: SQL | undefined,
  rowCount: number,
): Promise<(MessageJsonRow & { deliveredAt: Date })[]> {
  const order = [asc(messages.deliveredAt), asc(messages.id)]
  const messageIds = transaction
    .select({ id: messages.id })
    .from(messages)
    .where(condition)
    .orderBy(...order)
    .limit(rowCount)
  return transaction
    .select({ ...organizationMessageColumns, deliveredAt: messages.deliveredAt })
    .from(messages)
    .innerJoin(connections, eq(connections.id, messages.connectionId))
    .where(inArray(messages.id, messageIds))
    .orderBy(...order)
}

export async function listOrganizationMessages(
  { database, keys }: Dependencies,
  caller: OrganizationCaller,
  { direction, status, memberReference, cursor, limit }: MessageQuery,
): Promise<Buffer> {
  const start = parseCursor('cursor', cursor)
  const fetchedRows = await database.runAs(caller, async (transaction) => {
    const condition = and(
      eq(messages.organizationId, caller.organizationId),
      direction ? eq(messages.direction, direction) : undefined,
      status ? STATUS_CONDITIONS[status] : undefined,
      memberReference
        ? await matchMemberReference(transaction, caller, memberReference)
        : undefined,
      isAfterTimeCursor(messages.deliveredAt, messages.id, start),
    )
    return selectOldestMessages(transaction, condition, limit + 1)
  })
  const { rows, ...page } = createPage(fetchedRows, { start, limit }, (message) =>
    toTimeCursor(message.deliveredAt, message.id),
  )
  return serializeMessagePage(keys, rows, page)
}
