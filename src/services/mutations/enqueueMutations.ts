import { getPlatform } from '@/platform'
import { listPendingMutations, mutationStore, type Mutation } from '@/store/mutationStore'

import { requestSync } from '../sync/syncScheduler'

/** Persists the mutations, which shows their effect at once, and sends them with the next sync. */
export function enqueueMutations(mutations: Mutation[]): void {
  const nextSequence = (listPendingMutations().at(-1)?.sequence ?? 0) + 1
  mutationStore.saveRecords(
    mutations.map((mutation, index) => ({
      id: getPlatform().crypto.createUuid(),
      sequence: nextSequence + index,
      mutation,
    })),
  )
  void requestSync()
}
