import { randomUUID } from 'node:crypto'

import { computeSha256, generateToken } from '../../crypto/hashes.ts'
import { apiKeys, organizations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { detectMimeType } from '../files/mimeType.ts'
import type { Organization } from './schemas.ts'

export type NewOrganization = Pick<Organization, 'name' | 'category'> & {
  logo?: Buffer
  contactEmail?: string
}

export function createOrganization(
  { database, getCurrentTime }: Dependencies,
  organization: NewOrganization,
): Promise<{ id: string; apiKey: string }> {
  const id = randomUUID()
  const apiKey = `sgp_${generateToken()}`
  const createdAt = getCurrentTime()
  const logoMimeType = organization.logo && detectMimeType(organization.logo)
  return database.runAsSystem(async (transaction) => {
    await transaction.insert(organizations).values({ ...organization, id, logoMimeType, createdAt })
    await transaction
      .insert(apiKeys)
      .values({ id: randomUUID(), organizationId: id, tokenHash: computeSha256(apiKey), createdAt })
    return { id, apiKey }
  })
}
