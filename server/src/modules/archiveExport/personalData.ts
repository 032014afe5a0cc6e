import { and, asc, eq } from 'drizzle-orm'

import { decryptText } from '../../crypto/encryption.ts'
import type { Keys } from '../../crypto/keys.ts'
import type { MemberCaller, Transaction } from '../../db/database.ts'
import {
  connections,
  feedback,
  files,
  messages,
  organizations,
  profiles,
  pushTokens,
  sessions,
} from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { listFolders } from '../folders/service.ts'
import { selectProfile } from '../profile/service.ts'

function selectConnections(transaction: Transaction, profileId: string): Promise<object[]> {
  const { id, organizationId, memberReference, displayName, status, createdAt, revokedAt } =
    connections
  const organizationName = organizations.name
  return transaction
    .select({
      id,
      organizationId,
      organizationName,
      memberReference,
      displayName,
      status,
      createdAt,
      revokedAt,
    })
    .from(connections)
    .innerJoin(organizations, eq(organizations.id, organizationId))
    .where(eq(connections.profileId, profileId))
    .orderBy(asc(createdAt))
}

function selectSessions(transaction: Transaction, profileId: string): Promise<object[]> {
  const { id, deviceName, createdAt, lastUsedAt, expiresAt } = sessions
  return transaction
    .select({ id, deviceName, createdAt, lastUsedAt, expiresAt })
    .from(sessions)
    .where(eq(sessions.profileId, profileId))
    .orderBy(asc(createdAt))
}

async function selectPushTokens(
  transaction: Transaction,
  keys: Keys,
  profileId: string,
): Promise<object[]> {
  const rows = await transaction
    .select()
    .from(pushTokens)
    .where(eq(pushTokens.profileId, profileId))
  return rows.map(({ sessionId, encryptedToken, platform, updatedAt }) => ({
    sessionId,
    token: decryptText(keys, sessionId, encryptedToken),
    platform,
    updatedAt,
  }))
}

async function selectFeedback(
  transaction: Transaction,
  keys: Keys,
  profileId: string,
): Promise<object[]> {
  const rows = await transaction.select().from(feedback).where(eq(feedback.profileId, profileId))
  return rows.map(({ id, category, encryptedText, appVersion, createdAt }) => ({
    id,
    category,
    text: decryptText(keys, id, encryptedText),
    appVersion,
    createdAt,
  }))
}

function selectUploadedFiles(transaction: Transaction, profileId: string): Promise<object[]> {
  const { id, mimeType, sizeBytes, sha256, createdAt } = files
  return transaction
    .select({ id, mimeType, sizeBytes, sha256, createdAt })
    .from(files)
    .where(eq(files.profileId, profileId))
    .orderBy(asc(createdAt))
}

/** The server keeps these for the organization. Their content is hidden from the member. */
function selectDeletedMessages(transaction: Transaction, profileId: string): Promise<object[]> {
  const { id, connectionId, direction, deliveredAt, readAt } = messages
  return transaction
    .select({ id, connectionId, direction, deliveredAt, readAt })
    .from(messages)
    .where(and(eq(messages.profileId, profileId), eq(messages.deletedByMember, true)))
    .orderBy(asc(deliveredAt))
}

/** Returns what is stored about the member, apart from undeleted messages and hashed secrets. */
export async function getPersonalData(
  dependencies: Dependencies,
  caller: MemberCaller,
): Promise<object> {
  const { database, keys } = dependencies
  const { profileId } = caller
  const folders = await listFolders(dependencies, caller)
  return database.runAs(caller, async (transaction) => {
    const [noticeState] = await transaction
      .select({ lastUnreadNoticeAt: profiles.lastUnreadNoticeAt })
      .from(profiles)
      .where(eq(profiles.id, profileId))
    return {
      profile: { ...(await selectProfile(transaction, profileId)), ...noticeState },
      connections: await selectConnections(transaction, profileId),
      folders,
      sessions: await selectSessions(transaction, profileId),
      pushTokens: await selectPushTokens(transaction, keys, profileId),
      feedback: await selectFeedback(transaction, keys, profileId),
      uploadedFiles: await selectUploadedFiles(transaction, profileId),
      deletedMessages: await selectDeletedMessages(transaction, profileId),
    }
  })
}
