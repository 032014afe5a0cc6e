import { and, asc, eq } from 'drizzle-orm'

import type { OrganizationCaller } from '../../db/database.ts'
import { connections } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { createPage, isAfterTimeCursor, parseCursor, toTimeCursor } from '../../http/pagination.ts'
import type { ConnectionPage, ConnectionQuery, OrganizationConnection } from './schemas.ts'

/** Omits `profileId`, with which two organizations could recognize the same person. */
function toOrganizationConnection(row: typeof connections.$inferSelect): OrganizationConnection {
  return {
    id: row.id,
    memberReference: row.memberReference,
    displayName: row.displayName,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    revokedAt: row.revokedAt?.toISOString() ?? null,
  }
}

export async function listOrganizationConnections(
  { database }: Dependencies,
  caller: OrganizationCaller,
  { status, memberReference, cursor, limit }: ConnectionQuery,
): Promise<ConnectionPage> {
  const start = parseCursor('cursor', cursor)
  const fetchedRows = await database.runAs(caller, (transaction) =>
    transaction
      .select()
      .from(connections)
      .where(
        and(
          eq(connections.organizationId, caller.organizationId),
          status ? eq(connections.status, status) : undefined,
          memberReference ? eq(connections.memberReference, memberReference) : undefined,
          isAfterTimeCursor(connections.createdAt, connections.id, start),
        ),
      )
      .orderBy(asc(connections.createdAt), asc(connections.id))
      .limit(limit + 1),
  )
  const { rows, ...page } = createPage(fetchedRows, { start, limit }, (row) =>
    toTimeCursor(row.createdAt, row.id),
  )
  return { connections: rows.map(toOrganizationConnection), ...page }
}
