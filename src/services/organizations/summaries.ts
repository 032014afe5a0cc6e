import type { Connection, Message } from '@/sdk/generated/client'

import { findCurrentConnection, listOrganizations } from './connections'

export type OrganizationSummary = { connection: Connection; messageCount: number }

/** Returns one entry per organization, ordered by name. Its count covers all of its connections. */
export function listOrganizationSummaries(
  connections: Connection[],
  messages: Message[],
): OrganizationSummary[] {
  const messageCounts = new Map<string, number>()
  for (const { organizationId } of messages) {
    messageCounts.set(organizationId, (messageCounts.get(organizationId) ?? 0) + 1)
  }

  return listOrganizations(connections)
    .flatMap(({ id }) => findCurrentConnection(connections, id) ?? [])
    .map((connection) => ({
      connection,
      messageCount: messageCounts.get(connection.organizationId) ?? 0,
    }))
}
