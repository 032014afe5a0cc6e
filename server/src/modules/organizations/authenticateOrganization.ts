import { and, eq, isNull, sql } from 'drizzle-orm'

import { computeSha256 } from '../../crypto/hashes.ts'
import type { OrganizationCaller } from '../../db/database.ts'
import { prepareQuery } from '../../db/prepareQuery.ts'
import { apiKeys, organizations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { countAttempt, type RateLimit } from '../../http/rateLimit.ts'
import { MINUTE_MS } from '../../time.ts'

/** A run of 10,000 messages with one file each takes 20,000 requests. */
const ORGANIZATION_REQUEST_LIMIT: RateLimit = {
  name: 'organizationRequests',
  maxAttemptCount: 60_000,
  windowMs: MINUTE_MS,
}

const findApiKeyQuery = prepareQuery((transaction) =>
  transaction
    .select({ organizationId: apiKeys.organizationId })
    .from(apiKeys)
    .innerJoin(organizations, eq(organizations.id, apiKeys.organizationId))
    .where(
      and(eq(apiKeys.tokenHash, sql.placeholder('tokenHash')), isNull(organizations.suspendedAt)),
    )
    .prepare('find_api_key'),
)

export async function authenticateOrganization(
  dependencies: Dependencies,
  apiKey: string,
): Promise<OrganizationCaller> {
  const [row] = await dependencies.database.queryAsSystem((transaction) =>
    findApiKeyQuery(transaction).execute({ tokenHash: computeSha256(apiKey) }),
  )
  if (!row) throw new ApiError('invalid_token')
  await countAttempt(dependencies, ORGANIZATION_REQUEST_LIMIT, row.organizationId)
  return { role: 'organization', organizationId: row.organizationId }
}
