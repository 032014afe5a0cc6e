import { and, eq, sql } from 'drizzle-orm'

import { encryptText } from '../../crypto/encryption.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { profiles, pushTokens, sessions } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import type { MemberSession } from '../auth/authenticateMember.ts'
import type { PushToken } from './schemas.ts'

const enabledPushTokenQuery = prepareQuery((transaction) =>
  transaction
    .select({ sessionId: pushTokens.sessionId })
    .from(pushTokens)
    .innerJoin(profiles, eq(profiles.id, pushTokens.profileId))
    .where(
      and(eq(pushTokens.sessionId, sql.placeholder('sessionId')), eq(profiles.pushEnabled, true)),
    )
    .prepare('enabled_push_token'),
)

/** A session has one token, which ends with the session. */
export async function registerPushToken(
  { database, keys, getCurrentTime }: Dependencies,
  caller: MemberSession,
  { token, platform }: PushToken,
): Promise<void> {
  const { sessionId, profileId } = caller
  const encryptedToken = encryptText(keys, sessionId, token)
  const fields = { encryptedToken, platform, updatedAt: getCurrentTime() }
  await database.runAs(caller, (transaction) =>
    transaction
      .insert(pushTokens)
      .values({ sessionId, profileId, ...fields })
      .onConflictDoUpdate({ target: pushTokens.sessionId, set: fields }),
  )
}

export async function deletePushToken(
  { database }: Dependencies,
  caller: MemberSession,
): Promise<void> {
  await database.runAs(caller, (transaction) =>
    transaction.delete(pushTokens).where(eq(pushTokens.sessionId, caller.sessionId)),
  )
}

/** True when the session has a push token and its profile has `pushEnabled`. */
export async function isPushEnabled(
  { database }: Dependencies,
  caller: MemberSession,
): Promise<boolean> {
  const rows = await database.runAs(caller, (transaction) =>
    enabledPushTokenQuery(transaction).execute({ sessionId: caller.sessionId }),
  )
  return rows.length > 0
}

export async function isSessionRevoked(
  { database }: Dependencies,
  caller: MemberSession,
): Promise<boolean> {
  const sessionCount = await database.runAs(caller, (transaction) =>
    transaction.$count(sessions, eq(sessions.id, caller.sessionId)),
  )
  return sessionCount === 0
}
