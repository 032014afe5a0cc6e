import type { Organization } from '@/sdk/generated/client'
import { findOrganization } from '@/services/organizations/connections'
import type { Draft } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'

/** The organization to which a draft or an Outbox item is addressed, linked or not. */
export function useRecipient({ organizationId }: Draft): Organization | undefined {
  return useMailboxStore((state) =>
    organizationId ? findOrganization(state.connections, organizationId) : undefined,
  )
}
