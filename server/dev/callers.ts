import type { MemberCaller, OrganizationCaller } from '../src/db/database.ts'

export function toMemberCaller(profileId: string): MemberCaller {
  return { role: 'member', profileId }
}

export function toOrganizationCaller(organizationId: string): OrganizationCaller {
  return { role: 'organization', organizationId }
}
