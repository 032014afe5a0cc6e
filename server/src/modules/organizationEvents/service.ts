import { and, asc, eq, gt } from 'drizzle-orm'

import type { OrganizationCaller } from '../../db/database.ts'
import { organizationEvents } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { createPage, parseCursor, type PageQuery } from '../../http/pagination.ts'
import type { EventPage, OrganizationEvent } from './schemas.ts'

export function toOrganizationEvent(
  row: typeof organizationEvents.$inferSelect,
): OrganizationEvent {
  return { id: row.id, type: row.type, createdAt: row.createdAt.toISOString(), data: row.data }
}

export async function listOrganizationEvents(
  { database }: Dependencies,
  caller: OrganizationCaller,
  { cursor, limit }: PageQuery,
): Promise<EventPage> {
  const start = parseCursor('cursor', cursor)
  const fetchedRows = await database.runAs(caller, (transaction) =>
    transaction
      .select()
      .from(organizationEvents)
      .where(
        and(
          eq(organizationEvents.organizationId, caller.organizationId),
          gt(organizationEvents.eventSequence, start.position),
        ),
      )
      .orderBy(asc(organizationEvents.eventSequence))
      .limit(limit + 1),
  )
  const { rows, ...page } = createPage(fetchedRows, { start, limit }, (row) => ({
    position: row.eventSequence,
    id: row.id,
  }))
  return { events: rows.map(toOrganizationEvent), ...page }
}
