import { randomUUID } from 'node:crypto'

import { asc, eq, sql } from 'drizzle-orm'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

import { getOnlyRow } from '../../db/rows.ts'
import { organizations } from '../../db/schema/index.ts'
import type { AdminDependencies } from '../../dependencies.ts'
import type { Locale } from '../../locale.ts'
import { detectMimeType } from '../files/mimeType.ts'
import { assertOrganizationExists, insertApiKey } from './apiKeys.ts'
import type { Organization } from './schemas.ts'
import { organizationColumns } from './service.ts'

export type NewOrganization = Pick<Organization, 'name' | 'category'> & {
  logo?: Buffer | null
  contactEmail?: string | null
  locale?: Locale
}

type OrganizationRecord = Organization & {
  contactEmail: string | null
  locale: Locale
  createdAt: Date
  suspendedAt: Date | null
}

const recordColumns = {
  ...organizationColumns,
  contactEmail: organizations.contactEmail,
  locale: organizations.locale,
  createdAt: organizations.createdAt,
  suspendedAt: organizations.suspendedAt,
}

export function createOrganization(
  { database, getCurrentTime }: AdminDependencies,
  organization: NewOrganization,
): Promise<{ id: string; apiKey: string }> {
  const id = randomUUID()
  const createdAt = getCurrentTime()
  const logoMimeType = organization.logo && detectMimeType(organization.logo)
  return database.runAsSystem(async (transaction) => {
    await transaction.insert(organizations).values({ ...organization, id, logoMimeType, createdAt })
    const { apiKey } = await insertApiKey(transaction, id, createdAt)
    return { id, apiKey }
  })
}

export function listOrganizations({ database }: AdminDependencies): Promise<OrganizationRecord[]> {
  return database.queryAsSystem((transaction) =>
    transaction.select(recordColumns).from(organizations).orderBy(asc(organizations.name)),
  )
}

function updateColumns(
  { database }: AdminDependencies,
  organizationId: string,
  values: PgUpdateSetSource<typeof organizations>,
): Promise<OrganizationRecord> {
  return database.runAsSystem(async (transaction) => {
    await assertOrganizationExists(transaction, organizationId)
    const rows = await transaction
      .update(organizations)
      .set(values)
      .where(eq(organizations.id, organizationId))
      .returning(recordColumns)
    return getOnlyRow(rows)
  })
}

/** An undefined field stays as it is, and null removes the logo or the contact address. */
export function updateOrganization(
  dependencies: AdminDependencies,
  organizationId: string,
  changes: Partial<NewOrganization>,
): Promise<OrganizationRecord> {
  const logoMimeType = changes.logo && detectMimeType(changes.logo)
  return updateColumns(dependencies, organizationId, { ...changes, logoMimeType })
}

export function suspendOrganization(
  dependencies: AdminDependencies,
  organizationId: string,
): Promise<OrganizationRecord> {
  const suspendedAt = sql`coalesce(${organizations.suspendedAt}, ${dependencies.getCurrentTime()})`
  return updateColumns(dependencies, organizationId, { suspendedAt })
}

export function resumeOrganization(
  dependencies: AdminDependencies,
  organizationId: string,
): Promise<OrganizationRecord> {
  return updateColumns(dependencies, organizationId, { suspendedAt: null })
}
