import { ApiError, isTransientError } from '@/sdk/errors'
import { applyMutations } from '@/store/applyMutations'
import {
  listPendingMutations,
  mutationStore,
  type Mutation,
  type PendingMutation,
} from '@/store/mutationStore'
import {
  syncedConnectionsStore,
  syncedFoldersStore,
  syncedMessageStore,
  syncedProfileStore,
} from '@/store/syncedStores'

import { showError } from '../toasts'
import { sendMutation } from './sendMutation'

/** Read receipts go first, because the time at which they arrive is the time that they prove. */
function getNextMutation(): PendingMutation | undefined {
  const pending = listPendingMutations()
  return pending.find(({ mutation }) => mutation.type === 'markRead') ?? pending[0]
}

/** Keeps an accepted mutation's effect visible between its removal and the next pull. */
function saveAsSynced(mutation: Mutation): void {
  const { profile, connections, folders, changedMessages } = applyMutations([mutation])
  const messages = [...changedMessages.values()]
  const deletedMessages = messages.filter((message) => message.deletedByMember)
  syncedProfileStore.saveValue(profile)
  syncedConnectionsStore.saveValue(connections)
  syncedFoldersStore.saveValue(folders)
  syncedMessageStore.saveRecords(messages.filter((message) => !message.deletedByMember))
  syncedMessageStore.removeRecords(deletedMessages.map((message) => message.id))
}

/** A 4xx without an error code comes from a proxy, and must not cost the member a change. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code !== null && !isTransientError(error)
}

/** Sends the pending mutations one by one. A transient failure rejects and keeps the rest queued. */
export async function flushMutations(): Promise<void> {
  for (let next = getNextMutation(); next; next = getNextMutation()) {
    try {
      await sendMutation(next.mutation)
      saveAsSynced(next.mutation)
    } catch (error) {
      if (!isRefusal(error)) throw error
      showError(error)
    }
    mutationStore.removeRecords([next.id])
  }
}
