import { getLanguage } from '@/i18n'
import type { Connection, Organization } from '@/sdk/generated/client'

export function listActiveConnections(connections: Connection[]): Connection[] {
  return connections.filter(({ status }) => status === 'active')
}

/** Returns the organization of each connection once, ordered by name. */
export function listOrganizations(connections: Connection[]): Organization[] {
  const organizations = new Map(
    connections.map(({ organization }) => [organization.id, organization]),
  )
  return [...organizations.values()].sort((first, second) =>
    first.name.localeCompare(second.name, getLanguage()),
  )
}

export function findActiveConnection(
  connections: Connection[],
  organizationId: string,
): Connection | undefined {
  return listActiveConnections(connections).find(
    ({ organization }) => organization.id === organizationId,
  )
}

/** Also finds an organization whose connections are all revoked. */
export function findOrganization(
  connections: Connection[],
  organizationId: string,
): Organization | undefined {
  return connections.find(({ organization }) => organization.id === organizationId)?.organization
}

/** Returns the organization's active connection, or else its newest. `connections` is oldest first. */
export function findCurrentConnection(
  connections: Connection[],
  organizationId: string,
): Connection | undefined {
  const ownConnections = connections.filter(
    ({ organization }) => organization.id === organizationId,
  )
  return findActiveConnection(ownConnections, organizationId) ?? ownConnections.at(-1)
}
