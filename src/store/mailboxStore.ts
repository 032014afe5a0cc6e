import { create } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { Connection, Folder, Message, Profile } from '@/sdk/generated/client'

import { applyMutations } from './applyMutations'
import { listPendingMutations, mutationStore } from './mutationStore'
import {
  syncedConnectionsStore,
  syncedFoldersStore,
  syncedMessageStore,
  syncedProfileStore,
} from './syncedStores'

export type MailboxState = {
  profile: Profile | null
  /** Oldest first. An organization that was linked again has several. */
  connections: Connection[]
  folders: Folder[]
  /** Newest first, without deleted messages. An unchanged message keeps its identity. */
  messages: Message[]
  messagesById: ReadonlyMap<string, Message>
}

type MessageState = Pick<MailboxState, 'messages' | 'messagesById'>

function compareNewestFirst(first: Message, second: Message): number {
  if (first.sentAt === second.sentAt) return first.id < second.id ? 1 : -1
  return first.sentAt < second.sentAt ? 1 : -1
}

/** Starts from the previous order, so that a small change costs one pass and not a full sort. */
function orderMessages(
  previous: MessageState,
  messagesById: ReadonlyMap<string, Message>,
): Message[] {
  const messages = previous.messages
    .map(({ id }) => messagesById.get(id))
    .filter((message) => message !== undefined)
  if (messages.length === messagesById.size) return messages

  messagesById.forEach((message, id) => {
    if (!previous.messagesById.has(id)) messages.push(message)
  })
  return messages.sort(compareNewestFirst)
}

function deriveMailbox(previous: MessageState): MailboxState {
  const mutations = listPendingMutations().map((pending) => pending.mutation)
  const { changedMessages, ...records } = applyMutations(mutations)

  const messagesById = new Map(syncedMessageStore.useStore.getState().records)
  changedMessages.forEach((message, id) => {
    const previousMessage = previous.messagesById.get(id)
    const isUnchanged = previousMessage && shallow(previousMessage, message)
    if (message.deletedByMember) messagesById.delete(id)
    else messagesById.set(id, isUnchanged ? previousMessage : message)
  })
  return { ...records, messagesById, messages: orderMessages(previous, messagesById) }
}

/** What the screens show: the synced records with every pending mutation applied over them. */
export const useMailboxStore = create<MailboxState>(() =>
  deriveMailbox({ messages: [], messagesById: new Map() }),
)

const SOURCE_STORES = [
  syncedProfileStore,
  syncedConnectionsStore,
  syncedFoldersStore,
  syncedMessageStore,
  mutationStore,
]
for (const { useStore } of SOURCE_STORES) {
  useStore.subscribe(() => useMailboxStore.setState(deriveMailbox))
}
