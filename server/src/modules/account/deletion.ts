import { and, desc, eq, exists, isNotNull, or } from 'drizzle-orm'

import type { MemberCaller, Transaction } from '../../db/database.ts'
import {
  authUsers,
  connections,
  feedback,
  folders,
  messages,
  pendingMails,
  profiles,
} from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { enqueueJob } from '../../jobs/queue.ts'
import { addMilliseconds, DAY_MS } from '../../time.ts'
import { lockAuthUser, requireAuthUser, type AuthUser } from '../auth/authUsers.ts'
import { deleteChallenges } from '../auth/challenges.ts'
import { deleteSessions } from '../auth/sessions.ts'
import { appendOrganizationEvent } from '../organizationEvents/appendEvent.ts'
import { eraseProfileJob } from './erasure.ts'

/** Organizations can collect replies and evidence meanwhile. */
const ERASURE_DELAY_MS = 28 * DAY_MS

/** Erases everything of the member that no organization can read. */
async function erasePrivateData(
  transaction: Transaction,
  { profileId, email }: AuthUser,
  deletedAt: Date,
): Promise<void> {
  await deleteSessions(transaction, profileId)
  await deleteChallenges(transaction, email)
  await transaction
    .update(messages)
    .set({ folderId: null })
    .where(and(eq(messages.profileId, profileId), isNotNull(messages.folderId)))
  for (const table of [authUsers, pendingMails, folders, feedback]) {
    await transaction.delete(table).where(eq(table.profileId, profileId))
  }
  await transaction
    .update(profiles)
    .set({ displayName: '', contactEmail: '', pushEnabled: false, deletedAt })
    .where(eq(profiles.id, profileId))
}

/**
 * Selects the connections that are active or have messages to collect: the latest one for each
 * member reference, in the organization id order that `appendOrganizationEvent` requires.
 */
function selectAffectedConnections(
  transaction: Transaction,
  profileId: string,
): Promise<(typeof connections.$inferSelect)[]> {
  const { organizationId, memberReference } = connections
  const hasMessages = exists(
    transaction.select().from(messages).where(eq(messages.connectionId, connections.id)),
  )
  const isAffected = or(eq(connections.status, 'active'), hasMessages)
  return transaction
    .selectDistinctOn([organizationId, memberReference])
    .from(connections)
    .where(and(eq(connections.profileId, profileId), isAffected))
    .orderBy(organizationId, memberReference, desc(connections.createdAt))
}

export function deleteAccount(
  { database, getCurrentTime }: Dependencies,
  caller: MemberCaller,
): Promise<void> {
  const { profileId } = caller
  return database.runAsSystem(async (transaction) => {
    const user = requireAuthUser(await lockAuthUser(transaction, caller))
    const deletedAt = getCurrentTime()
    const erasesAt = addMilliseconds(deletedAt, ERASURE_DELAY_MS)
    await erasePrivateData(transaction, user, deletedAt)
    await enqueueJob(transaction, eraseProfileJob, { profileId }, { runAt: erasesAt })

    const affectedConnections = await selectAffectedConnections(transaction, profileId)
    await transaction
      .update(connections)
      .set({ status: 'revoked', revokedAt: deletedAt })
      .where(and(eq(connections.profileId, profileId), eq(connections.status, 'active')))
    for (const connection of affectedConnections) {
      await appendOrganizationEvent(transaction, {
        type: 'connection.revoked',
        connection,
        createdAt: deletedAt,
        erasesAt: erasesAt.toISOString(),
      })
    }
  })
}
