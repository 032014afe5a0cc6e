import { randomUUID } from 'node:crypto'

import { asc, eq } from 'drizzle-orm'

import { computeSha256, generateToken } from '../../crypto/hashes.ts'
import type { Transaction } from '../../db/database.ts'
import { apiKeys, organizations } from '../../db/schema/index.ts'
import type { AdminDependencies } from '../../dependencies.ts'

type ApiKeyRecord = { id: string; organizationId: string; createdAt: Date }
/** Only the key's hash is stored, so `apiKey` is available this once. */
type IssuedApiKey = ApiKeyRecord & { apiKey: string }

const recordColumns = {
  id: apiKeys.id,
  organizationId: apiKeys.organizationId,
  createdAt: apiKeys.createdAt,
}

export async function assertOrganizationExists(
  transaction: Transaction,
  organizationId: string,
): Promise<void> {
  const rowCount = await transaction.$count(organizations, eq(organizations.id, organizationId))
  if (rowCount === 0) throw new Error(`No organization has the id ${organizationId}`)
}

export async function insertApiKey(
  transaction: Transaction,
  organizationId: string,
  createdAt: Date,
): Promise<IssuedApiKey> {
  const record = { id: randomUUID(), organizationId, createdAt }
  const apiKey = `sgp_${generateToken()}`
  await transaction.insert(apiKeys).values({ ...record, tokenHash: computeSha256(apiKey) })
  return { ...record, apiKey }
}

/** Earlier keys stay valid until they are revoked, so a key changes without downtime. */
export function issueApiKey(
  { database, getCurrentTime }: AdminDependencies,
  organizationId: string,
): Promise<IssuedApiKey> {
  return database.runAsSystem(async (transaction) => {
    await assertOrganizationExists(transaction, organizationId)
    return insertApiKey(transaction, organizationId, getCurrentTime())
  })
}

export function listApiKeys(
  { database }: AdminDependencies,
  organizationId: string,
): Promise<ApiKeyRecord[]> {
  return database.runAsSystem(async (transaction) => {
    await assertOrganizationExists(transaction, organizationId)
    return transaction
      .select(recordColumns)
      .from(apiKeys)
      .where(eq(apiKeys.organizationId, organizationId))
      .orderBy(asc(apiKeys.createdAt))
  })
}

export async function revokeApiKey(
  { database }: AdminDependencies,
  apiKeyId: string,
): Promise<ApiKeyRecord> {
  const [record] = await database.queryAsSystem((transaction) =>
    transaction.delete(apiKeys).where(eq(apiKeys.id, apiKeyId)).returning(recordColumns),
  )
  if (!record) throw new Error(`No API key has the id ${apiKeyId}`)
  return record
}
