import { api } from '@/sdk/api'
import { hasErrorCode } from '@/sdk/errors'
import type { Mutation, ProfileChanges } from '@/store/mutationStore'

/** The route replaces every field, so the others are read first to keep another device's edits. */
async function sendProfileChanges(changes: ProfileChanges): Promise<void> {
  const { displayName, contactEmail, locale, pushEnabled } = await api.getProfile()
  await api.updateProfile({ displayName, contactEmail, locale, pushEnabled, ...changes })
}

async function sendFolderDeletion(folderId: string): Promise<void> {
  try {
    await api.deleteFolder(folderId)
  } catch (error) {
    // An earlier attempt or another device has already deleted it.
    if (!hasErrorCode(error, 'not_found')) throw error
  }
}

export function sendMutation(mutation: Mutation): Promise<unknown> {
  switch (mutation.type) {
    case 'markRead':
      return api.markMessageRead(mutation.messageId)
    case 'updateMessage':
      return api.updateMessage(mutation.messageId, mutation.update)
    case 'restoreMessage':
      return api.updateMessage(mutation.message.id, { deletedByMember: false })
    case 'createFolder':
      return api.createFolder({ id: mutation.folder.id, name: mutation.folder.name })
    case 'renameFolder':
      return api.renameFolder(mutation.folderId, { name: mutation.name })
    case 'deleteFolder':
      return sendFolderDeletion(mutation.folderId)
    case 'updateProfile':
      return sendProfileChanges(mutation.changes)
    case 'revokeConnection':
      return api.revokeConnection(mutation.connectionId)
    case 'sendFeedback':
      return api.sendFeedback(mutation.feedback)
  }
}
