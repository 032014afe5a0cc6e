import { MUTATION_BATCH_SIZE } from '@/config/networkPolicy'
import { ApiError, isTransientError } from '@/sdk/errors'
import { applyMutations } from '@/store/applyMutations'
import {
  listPendingMutations,
  mutationStore,
  type Mutation,
  type PendingMutation,
} from '@/store/mutationStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'
import {
  syncedConnectionsStore,
  syncedFoldersStore,
  syncedMessageStore,
  syncedProfileStore,
} from '@/store/syncedStores'

import { showError } from '../toasts'
import { sendMutation } from './sendMutation'

function getUpdatedMessageId(mutation: Mutation): string | null {
  if (mutation.type === 'updateMessage') return mutation.messageId
  return mutation.type === 'restoreMessage' ? mutation.message.id : null
}

/** Returns the next mutation, or the next few whose order is irrelevant: updates of distinct messages. */
function getNextBatch(): PendingMutation[] {
  const pending = listPendingMutations()
  // Read receipts go first, because the time at which they arrive is the time that they prove.
  const readReceipt = pending.find(({ mutation }) => mutation.type === 'markRead')
  if (readReceipt) return [readReceipt]

  const messageIds = new Set<string>()
  for (const { mutation } of pending.slice(0, MUTATION_BATCH_SIZE)) {
    const messageId = getUpdatedMessageId(mutation)
    if (messageId === null || messageIds.has(messageId)) break
    messageIds.add(messageId)
  }
  return pending.slice(0, Math.max(messageIds.size, 1))
}

/** Keeps an accepted mutation's effect visible between its removal and the next pull. */
function saveAsSynced(mutations: Mutation[]): void {
  const { profile, connections, folders, changedMessages } = applyMutations(mutations)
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

async function sendBatch(batch: PendingMutation[]): Promise<void> {
  const storage = getProfileStorage()
  const acceptedMutations: Mutation[] = []
  const finishedIds: string[] = []

  async function sendPendingMutation({ id, mutation }: PendingMutation): Promise<void> {
    try {
      await sendMutation(mutation)
      acceptedMutations.push(mutation)
    } catch (error) {
      if (!isRefusal(error)) throw error
      showError(error)
    }
    finishedIds.push(id)
  }

  const results = await Promise.allSettled(batch.map(sendPendingMutation))
  assertStorageIsOpen(storage)
  saveAsSynced(acceptedMutations)
  mutationStore.removeRecords(finishedIds)
  const failure = results.find((result) => result.status === 'rejected')
  if (failure) throw failure.reason
}

/** Sends the pending mutations in order. A transient failure rejects and keeps the rest queued. */
export async function flushMutations(): Promise<void> {
  for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) await sendBatch(batch)
}
