import type { Connection, Folder, Message, Profile } from '@/sdk/generated/client'

import type { Mutation } from './mutationStore'
import {
  syncedConnectionsStore,
  syncedFoldersStore,
  syncedMessageStore,
  syncedProfileStore,
} from './syncedStores'

type MutatedRecords = {
  profile: Profile | null
  connections: Connection[]
  folders: Folder[]
  /** Only the messages that a mutation has changed. */
  changedMessages: Map<string, Message>
}

function updateById<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item))
}

function getMessage(records: MutatedRecords, messageId: string): Message | undefined {
  return records.changedMessages.get(messageId) ?? syncedMessageStore.getRecord(messageId)
}

function updateMessage(
  records: MutatedRecords,
  messageId: string,
  changes: Partial<Message>,
): void {
  const message = getMessage(records, messageId)
  if (message) records.changedMessages.set(messageId, { ...message, ...changes })
}

function deleteFolder(records: MutatedRecords, folderId: string): void {
  records.folders = records.folders.filter((folder) => folder.id !== folderId)
  for (const { id } of syncedMessageStore.listRecords()) {
    if (getMessage(records, id)?.folderId === folderId)
      updateMessage(records, id, { folderId: null })
  }
}

function applyMutation(records: MutatedRecords, mutation: Mutation): void {
  switch (mutation.type) {
    case 'markRead':
      if (getMessage(records, mutation.messageId)?.readAt) break
      updateMessage(records, mutation.messageId, { status: 'read', readAt: mutation.readAt })
      break
    case 'updateMessage':
      updateMessage(records, mutation.messageId, mutation.update)
      break
    case 'restoreMessage':
      records.changedMessages.set(mutation.message.id, mutation.message)
      break
    case 'createFolder':
      if (records.folders.some((folder) => folder.id === mutation.folder.id)) break
      records.folders = [...records.folders, mutation.folder]
      break
    case 'renameFolder':
      records.folders = updateById(records.folders, mutation.folderId, { name: mutation.name })
      break
    case 'deleteFolder':
      deleteFolder(records, mutation.folderId)
      break
    case 'updateProfile':
      records.profile = records.profile && { ...records.profile, ...mutation.changes }
      break
    case 'revokeConnection':
      records.connections = updateById(records.connections, mutation.connectionId, {
        status: 'revoked',
        revokedAt: mutation.revokedAt,
      })
      break
    case 'sendFeedback':
      break
  }
}

/** Returns the synced records as they are after `mutations`. The stores are not changed. */
export function applyMutations(mutations: Mutation[]): MutatedRecords {
  const records: MutatedRecords = {
    profile: syncedProfileStore.getValue(),
    connections: syncedConnectionsStore.getValue(),
    folders: syncedFoldersStore.getValue(),
    changedMessages: new Map(),
  }
  for (const mutation of mutations) applyMutation(records, mutation)
  return records
}
