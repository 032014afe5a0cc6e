import { and, asc, eq, type SQL } from 'drizzle-orm'

import type { Caller, MemberCaller, Transaction } from '../../db/database.ts'
import { connections, organizations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { appendOrganizationEvent } from '../organizationEvents/appendEvent.ts'
import { organizationColumns } from '../organizations/service.ts'
import { selectConnection } from './queries.ts'
import type { Connection } from './schemas.ts'

export async function selectMemberConnections(
  transaction: Transaction,
  condition: SQL,
): Promise<Connection[]> {
  const rows = await transaction
    .select({ connection: connections, organization: organizationColumns })
    .from(connections)
    .innerJoin(organizations, eq(organizations.id, connections.organizationId))
    .where(condition)
    .orderBy(asc(connections.createdAt))
  return rows.map(({ connection, organization }) => ({
    id: connection.id,
    profileId: connection.profileId,
    organizationId: connection.organizationId,
    organization,
    status: connection.status,
    createdAt: connection.createdAt.toISOString(),
    revokedAt: connection.revokedAt?.toISOString() ?? null,
  }))
}

export function listConnections(
  { database }: Dependencies,
  caller: MemberCaller,
): Promise<Connection[]> {
  return database.runAs(caller, (transaction) =>
    selectMemberConnections(transaction, eq(connections.profileId, caller.profileId)),
  )
}

/** Either party can revoke. Revoking again changes nothing. */
export function revokeConnection(
  { database, getCurrentTime }: Dependencies,
  caller: Caller,
  connectionId: string,
): Promise<void> {
  return database.runAs(caller, async (transaction) => {
    const { profileId } = await selectConnection(transaction, connectionId)
    await lockMailbox(transaction, profileId)
    const revokedAt = getCurrentTime()
    const [connection] = await transaction
      .update(connections)
      .set({ status: 'revoked', revokedAt })
      .where(and(eq(connections.id, connectionId), eq(connections.status, 'active')))
      .returning()
    if (!connection) return
    await appendOrganizationEvent(transaction, {
      type: 'connection.revoked',
      connection,
      createdAt: revokedAt,
    })
  })
}
