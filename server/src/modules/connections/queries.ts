import { and, asc, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { connections, organizations } from '../../db/schema/index.ts'
import { ApiError } from '../../http/apiError.ts'

export type ConnectionRow = typeof connections.$inferSelect & {
  organizationName: string
  organizationSuspendedAt: Date | null
}

type ConnectionQuery = { execute: (values: Record<string, string>) => Promise<ConnectionRow[]> }

/** Of several matches, selects the active connection, or else the most recent. */
function prepareConnectionQuery(
  name: string,
  condition: SQL | undefined,
): (transaction: Transaction) => ConnectionQuery {
  return prepareQuery((transaction) =>
    transaction
      .select({
        ...getTableColumns(connections),
        organizationName: organizations.name,
        organizationSuspendedAt: organizations.suspendedAt,
      })
      .from(connections)
      .innerJoin(organizations, eq(organizations.id, connections.organizationId))
      .where(condition)
      .orderBy(asc(connections.status), desc(connections.createdAt))
      .limit(1)
      .prepare(name),
  )
}

const connectionByIdQuery = prepareConnectionQuery(
  'connection_by_id',
  eq(connections.id, sql.placeholder('connectionId')),
)

const connectionByReferenceQuery = prepareConnectionQuery(
  'connection_by_reference',
  and(
    eq(connections.organizationId, sql.placeholder('organizationId')),
    eq(connections.memberReference, sql.placeholder('memberReference')),
  ),
)

export async function selectConnection(
  transaction: Transaction,
  connectionId: string,
): Promise<ConnectionRow> {
  const [connection] = await connectionByIdQuery(transaction).execute({ connectionId })
  if (!connection) throw new ApiError('not_found')
  return connection
}

export async function findConnectionByReference(
  transaction: Transaction,
  organizationId: string,
  memberReference: string,
): Promise<ConnectionRow | undefined> {
  const rows = await connectionByReferenceQuery(transaction).execute({
    organizationId,
    memberReference,
  })
  return rows[0]
}

/** Serializes inviting and linking for one reference, which may have no row to lock yet. */
export async function lockMemberReference(
  transaction: Transaction,
  organizationId: string,
  memberReference: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${organizationId}), hashtext(${memberReference}))`,
  )
}
