import { eq, sql } from 'drizzle-orm'

import { computeSha256 } from '../../crypto/hashes.ts'
import type { MemberCaller } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { accessTokens, sessions } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'

export type MemberSession = MemberCaller & { sessionId: string; accessTokenExpiresAt: Date }

const findSessionQuery = prepareQuery((transaction) =>
  transaction
    .select({
      profileId: sessions.profileId,
      sessionId: sessions.id,
      accessTokenExpiresAt: accessTokens.expiresAt,
    })
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.id, accessTokens.sessionId))
    .where(eq(accessTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
)

export async function authenticateMember(
  { database, getCurrentTime }: Dependencies,
  accessToken: string,
): Promise<MemberSession> {
  const [session] = await database.queryAsSystem((transaction) =>
    findSessionQuery(transaction).execute({ tokenHash: computeSha256(accessToken) }),
  )
  if (!session || session.accessTokenExpiresAt <= getCurrentTime()) {
    throw new ApiError('invalid_token')
  }
  return { role: 'member', ...session }
}
