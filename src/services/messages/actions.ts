import { i18n } from '@/i18n'
import type { Folder, Message } from '@/sdk/generated/client'
import { useMailboxStore } from '@/store/mailboxStore'
import type { Mutation } from '@/store/mutationStore'
import { getProfileStorage, profileStorageStore } from '@/store/profileStorage'

import { enqueueMutations } from '../mutations/enqueueMutations'
import { showToast } from '../toasts'
import { isUnread } from './unread'

function findMessages(messageIds: string[]): Message[] {
  const { messagesById } = useMailboxStore.getState()
  return messageIds.flatMap((messageId) => messagesById.get(messageId) ?? [])
}

function createMove(messageId: string, folderId: string | null): Mutation {
  return { type: 'updateMessage', messageId, update: { folderId } }
}

function showUndoToast(text: string, undoMutations: Mutation[]): void {
  const storage = getProfileStorage()
  function undoChange(): void {
    // The toast can outlast the session.
    if (profileStorageStore.getState().storage === storage) enqueueMutations(undoMutations)
  }
  showToast({
    type: 'success',
    text,
    action: { label: i18n.t('common.undo'), onPress: undoChange },
  })
}

/** Whether the message has a due date and is neither answered nor marked as done. */
export function needsReply(message: Message): boolean {
  return message.replyDueOn !== null && message.repliedAt === null && !message.replyDismissed
}

/** Queues a read receipt, unless the message is outbound or already read. */
export function markMessageRead(messageId: string): void {
  if (!findMessages([messageId]).some(isUnread)) return
  enqueueMutations([{ type: 'markRead', messageId, readAt: new Date().toISOString() }])
}

export function setReplyDismissed(messageId: string, replyDismissed: boolean): void {
  enqueueMutations([{ type: 'updateMessage', messageId, update: { replyDismissed } }])
}

export function deleteMessages(messageIds: string[]): void {
  const messages = findMessages(messageIds)
  if (messages.length === 0) return
  const update = { deletedByMember: true }
  enqueueMutations(messages.map(({ id }) => ({ type: 'updateMessage', messageId: id, update })))
  showUndoToast(
    i18n.t('archive.deleted', { count: messages.length }),
    messages.map((message) => ({ type: 'restoreMessage', message })),
  )
}

/** A null `folder` takes the messages out of their folders. */
export function moveMessages(messageIds: string[], folder: Folder | null): void {
  const folderId = folder?.id ?? null
  const messages = findMessages(messageIds).filter((message) => message.folderId !== folderId)
  const count = messages.length
  if (count === 0) return
  enqueueMutations(messages.map((message) => createMove(message.id, folderId)))
  showUndoToast(
    folder
      ? i18n.t('archive.moved', { count, name: folder.name })
      : i18n.t('archive.removedFromFolder', { count }),
    messages.map((message) => createMove(message.id, message.folderId)),
  )
}
