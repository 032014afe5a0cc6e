import { api } from '@/sdk/api'
import { hasErrorCode, UnreachableError } from '@/sdk/errors'
import type { Connection, Organization } from '@/sdk/generated/client'
import { listPendingMutations } from '@/store/mutationStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'
import { syncedConnectionsStore } from '@/store/syncedStores'

import { trackEvent } from '../diagnostics/usageEvents'
import { enqueueMutations } from '../mutations/enqueueMutations'
import { requestSync } from '../sync/syncScheduler'
import { findActiveConnection } from './connections'

export type Invitation = { code: string; organization: Organization }

/** Checks a code without redeeming it. */
export async function previewInvitation(code: string): Promise<Invitation> {
  // Until a queued revocation has arrived, the server answers `already_linked`.
  const hasPendingRevocation = listPendingMutations().some(
    ({ mutation }) => mutation.type === 'revokeConnection',
  )
  if (hasPendingRevocation) await requestSync()

  const { organization } = await api.previewInvitation({ code })
  return { code, organization }
}

async function requestConnection({ code, organization }: Invitation): Promise<Connection> {
  try {
    return await api.createConnection({ code })
  } catch (error) {
    // This request or an earlier one can have redeemed the code although its response was lost.
    const mayBeRedeemed =
      error instanceof UnreachableError || hasErrorCode(error, 'invalid_invitation')
    if (!mayBeRedeemed) throw error
    const { connections } = await api.listConnections()
    const connection = findActiveConnection(connections, organization.id)
    if (!connection) throw error
    return connection
  }
}

/** Creates the connection. Calling it again after a lost response is safe. */
export async function redeemInvitation(invitation: Invitation): Promise<void> {
  const storage = getProfileStorage()
  const connection = await requestConnection(invitation)
  assertStorageIsOpen(storage)

  const otherConnections = syncedConnectionsStore
    .getValue()
    .filter(({ id }) => id !== connection.id)
  syncedConnectionsStore.saveValue([...otherConnections, connection])
  trackEvent('connection_created')
  void requestSync()
}

export function revokeConnection(connectionId: string): void {
  enqueueMutations([
    { type: 'revokeConnection', connectionId, revokedAt: new Date().toISOString() },
  ])
}
