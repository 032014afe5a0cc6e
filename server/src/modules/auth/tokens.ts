import { randomUUID } from 'node:crypto'

import { and, eq, gt, or } from 'drizzle-orm'

import { computeHmac, computeSha256, generateToken } from '../../crypto/hashes.ts'
import type { Transaction } from '../../db/database.ts'
import { accessTokens, sessions } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../../time.ts'
import type { Tokens } from './schemas.ts'

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS

async function issueAccessToken(
  transaction: Transaction,
  sessionId: string,
  now: Date,
): Promise<Omit<Tokens, 'refreshToken'>> {
  const accessToken = generateToken()
  await transaction.insert(accessTokens).values({
    tokenHash: computeSha256(accessToken),
    sessionId,
    expiresAt: addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS),
  })
  return { accessToken, expiresIn: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS }
}

export async function openSession(
  transaction: Transaction,
  session: { profileId: string; deviceName?: string },
  now: Date,
): Promise<Tokens> {
  const sessionId = randomUUID()
  const refreshToken = generateToken()
  await transaction.insert(sessions).values({
    ...session,
    id: sessionId,
    refreshTokenHash: computeSha256(refreshToken),
    createdAt: now,
    lastUsedAt: now,
    expiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
  })
  return { refreshToken, ...(await issueAccessToken(transaction, sessionId, now)) }
}

/**
 * The successor is derived from the token, so repeating a refresh whose response was lost returns
 * the same successor. The replaced token works until the successor has been used.
 */
export function refreshTokens(
  { database, keys, getCurrentTime }: Dependencies,
  refreshToken: string,
): Promise<Tokens> {
  const tokenHash = computeSha256(refreshToken)
  const successor = computeHmac(keys, 'refreshToken', refreshToken).toString('base64url')
  const hasToken = or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.replacedRefreshTokenHash, tokenHash),
  )
  const now = getCurrentTime()

  return database.runAsSystem(async (transaction) => {
    const [session] = await transaction
      .update(sessions)
      .set({
        refreshTokenHash: computeSha256(successor),
        replacedRefreshTokenHash: tokenHash,
        lastUsedAt: now,
        expiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS),
      })
      .where(and(hasToken, gt(sessions.expiresAt, now)))
      .returning({ id: sessions.id })
    if (!session) throw new ApiError('invalid_token')
    return { refreshToken: successor, ...(await issueAccessToken(transaction, session.id, now)) }
  })
}
