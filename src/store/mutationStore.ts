import type { Folder, Message, MessageUpdate, Profile, NewFeedback } from '@/sdk/generated/client'

import { createRecordStore } from './persistedStores'

export type ProfileChanges = Partial<
  Pick<Profile, 'displayName' | 'contactEmail' | 'locale' | 'pushEnabled'>
>

/** A change that applies on the phone at once and reaches the server later. Each is idempotent. */
export type Mutation =
  | { type: 'markRead'; messageId: string; readAt: string }
  | { type: 'updateMessage'; messageId: string; update: MessageUpdate }
  /** Carries the message, because a synced deletion has already erased it from the phone. */
  | { type: 'restoreMessage'; message: Message }
  | { type: 'createFolder'; folder: Folder }
  | { type: 'renameFolder'; folderId: string; name: string }
  | { type: 'deleteFolder'; folderId: string }
  | { type: 'updateProfile'; changes: ProfileChanges }
  | { type: 'revokeConnection'; connectionId: string; revokedAt: string }
  | { type: 'sendFeedback'; feedback: NewFeedback }

export type PendingMutation = { id: string; sequence: number; mutation: Mutation }

export const mutationStore = createRecordStore<PendingMutation>('unsent.mutation')

/** Oldest first. */
export function listPendingMutations(): PendingMutation[] {
  return mutationStore.listRecords().sort((first, second) => first.sequence - second.sequence)
}
