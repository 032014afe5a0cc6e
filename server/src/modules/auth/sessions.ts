import { and, desc, eq, gt, type SQL } from 'drizzle-orm'

import type { MemberCaller, Transaction } from '../../db/database.ts'
import { sessions } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { publishStreamEvent } from '../push/streamEvents.ts'
import type { MemberSession } from './authenticateMember.ts'
import type { Session } from './schemas.ts'

/**
 * Ends the profile's sessions that match `condition`, with their access tokens, push tokens and
 * streams. Returns their number.
 */
export async function deleteSessions(
  transaction: Transaction,
  profileId: string,
  condition?: SQL,
): Promise<number> {
  const { rowCount } = await transaction
    .delete(sessions)
    .where(and(eq(sessions.profileId, profileId), condition))
  await publishStreamEvent(transaction, { type: 'sessionsRevoked', profileId })
  return rowCount ?? 0
}

export async function listSessions(
  { database, getCurrentTime }: Dependencies,
  caller: MemberSession,
): Promise<Session[]> {
  const { id, deviceName, createdAt, lastUsedAt } = sessions
  const isUnexpired = gt(sessions.expiresAt, getCurrentTime())
  const rows = await database.runAs(caller, (transaction) =>
    transaction
      .select({ id, deviceName, createdAt, lastUsedAt })
      .from(sessions)
      .where(and(eq(sessions.profileId, caller.profileId), isUnexpired))
      .orderBy(desc(lastUsedAt)),
  )
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt.toISOString(),
    isCurrent: row.id === caller.sessionId,
  }))
}

function deleteSession(
  { database }: Dependencies,
  caller: MemberCaller,
  sessionId: string,
): Promise<number> {
  return database.runAs(caller, (transaction) =>
    deleteSessions(transaction, caller.profileId, eq(sessions.id, sessionId)),
  )
}

export async function deleteCurrentSession(
  dependencies: Dependencies,
  caller: MemberSession,
): Promise<void> {
  await deleteSession(dependencies, caller, caller.sessionId)
}

export async function revokeSession(
  dependencies: Dependencies,
  caller: MemberCaller,
  sessionId: string,
): Promise<void> {
  const deletedCount = await deleteSession(dependencies, caller, sessionId)
  if (deletedCount === 0) throw new ApiError('not_found')
}
