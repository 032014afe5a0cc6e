import { randomBytes } from 'node:crypto'

import { eq } from 'drizzle-orm'

import { computeSha256 } from '../src/crypto/hashes.ts'
import { apiKeys, organizations } from '../src/db/schema/index.ts'
import type { Dependencies } from '../src/dependencies.ts'
import { ApiError } from '../src/http/apiError.ts'
import type { IssuedInvitation } from '../src/modules/invitations/schemas.ts'
import { createInvitation } from '../src/modules/invitations/service.ts'
import { createOrganization } from '../src/modules/organizations/administration.ts'
import type { Organization } from '../src/modules/organizations/schemas.ts'
import { organizationColumns } from '../src/modules/organizations/service.ts'
import { toOrganizationCaller } from './callers.ts'
import { renderLogo } from './seed/documents/logo.ts'
import { ORGANIZATION_TEMPLATES, type TemplateName } from './seed/organizationTemplates.ts'

type DevOrganization = Pick<Organization, 'id' | 'name' | 'category'> & { apiKey: string }
type OrganizationOptions = { template?: TemplateName; name?: string; hasLogo?: boolean }

export type DemoOrganizations = Record<TemplateName, DevOrganization>

export async function createDevOrganization(
  dependencies: Dependencies,
  options: OrganizationOptions,
): Promise<DevOrganization> {
  const template = ORGANIZATION_TEMPLATES[options.template ?? 'havelwerk']
  const { name = template.name, hasLogo = true } = options
  const { category } = template
  const logo = hasLogo ? renderLogo(template.brand) : null
  const { id, apiKey } = await createOrganization(dependencies, { name, category, logo })
  return { id, name, category, apiKey }
}

/** A fixed API key identifies the organization across restarts. */
async function ensureDemoOrganization(
  dependencies: Dependencies,
  template: TemplateName,
): Promise<DevOrganization> {
  const { name, category } = ORGANIZATION_TEMPLATES[template]
  const apiKey = `sgp_dev_${template}`
  const tokenHash = computeSha256(apiKey)
  const [existingKey] = await dependencies.database.queryAsSystem((transaction) =>
    transaction.select().from(apiKeys).where(eq(apiKeys.tokenHash, tokenHash)),
  )
  if (existingKey) return { id: existingKey.organizationId, name, category, apiKey }

  const { id } = await createDevOrganization(dependencies, { template })
  await dependencies.database.queryAsSystem((transaction) =>
    transaction.update(apiKeys).set({ tokenHash }).where(eq(apiKeys.organizationId, id)),
  )
  return { id, name, category, apiKey }
}

export async function ensureDemoOrganizations(
  dependencies: Dependencies,
): Promise<DemoOrganizations> {
  return {
    havelwerk: await ensureDemoOrganization(dependencies, 'havelwerk'),
    nordlicht: await ensureDemoOrganization(dependencies, 'nordlicht'),
    tsv: await ensureDemoOrganization(dependencies, 'tsv'),
    stadtwerke: await ensureDemoOrganization(dependencies, 'stadtwerke'),
  }
}

export async function getOrganization(
  { database }: Dependencies,
  organizationId: string,
): Promise<Organization> {
  const [organization] = await database.queryAsSystem((transaction) =>
    transaction
      .select(organizationColumns)
      .from(organizations)
      .where(eq(organizations.id, organizationId)),
  )
  if (organization) return organization
  throw new ApiError('not_found', { detail: `No organization has the id ${organizationId}.` })
}

/** Creates an invitation for a new member reference. */
export function inviteMember(
  dependencies: Dependencies,
  organizationId: string,
): Promise<IssuedInvitation> {
  const memberReference = `M-${randomBytes(4).toString('hex').toUpperCase()}`
  return createInvitation(dependencies, toOrganizationCaller(organizationId), { memberReference })
}
