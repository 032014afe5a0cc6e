import type { Connection, Organization } from '@/sdk/generated/client'

export function listActiveConnections(connections: Connection[]): Connection[] {
  return connections.filter(({ status }) => status === 'active')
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
