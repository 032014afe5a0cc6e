import { sql } from 'drizzle-orm'
import { pgPolicy, pgRole, type PgPolicy } from 'drizzle-orm/pg-core'

// The roles and their grants are in the migrations, because drizzle-kit generates neither safely.
export const memberRole = pgRole('siegelpost_member').existing()
export const organizationRole = pgRole('siegelpost_organization').existing()

// A pooled connection reports '' for a setting that an earlier transaction used.
export const currentProfileId = sql`(select nullif(current_setting('app.profile_id', true), '')::uuid)`
export const currentOrganizationId = sql`(select nullif(current_setting('app.organization_id', true), '')::uuid)`

/** Limits the member role to rows whose `profile_id` is the caller's. */
export function createMemberPolicy(): PgPolicy {
  return pgPolicy('member_rows', { to: memberRole, using: sql`profile_id = ${currentProfileId}` })
}

/** Limits the organization role to rows whose `organization_id` is the caller's. */
export function createOrganizationPolicy(): PgPolicy {
  return pgPolicy('organization_rows', {
    to: organizationRole,
    using: sql`organization_id = ${currentOrganizationId}`,
  })
}
