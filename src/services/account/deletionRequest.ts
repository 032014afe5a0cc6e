import type { Unsubscribe } from '@/platform/system'
import { api } from '@/sdk/api'
import { deletionRequestedStore } from '@/store/accountDeletionStore'
import { lastSyncTimeStore } from '@/store/syncedStores'

/** The member types this word, in every language. */
export const DELETION_CONFIRMATION = 'DELETE'

let isRequestPending = false

/**
 * Records the request before sending it. If its response is lost, the server's later refusal of the
 * session then counts as the confirmation, also after a restart.
 */
export async function sendDeletionRequest(): Promise<void> {
  // A session that is already revoked must end as expired, before anything is recorded.
  await api.getProfile()
  deletionRequestedStore.saveValue(true)
  isRequestPending = true
  try {
    await api.deleteAccount({ confirmation: DELETION_CONFIRMATION })
  } finally {
    isRequestPending = false
  }
}

/** Forgets a failed request once a sync succeeds, which shows that the account still exists. */
export function startDeletionCheck(): Unsubscribe {
  return lastSyncTimeStore.useStore.subscribe(() => {
    if (deletionRequestedStore.getValue() && !isRequestPending)
      deletionRequestedStore.saveValue(false)
  })
}
