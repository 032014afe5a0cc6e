import type { Connection, Folder, Message, Profile, Receipt } from '@/sdk/generated/client'

import { createProfile } from '../factories'

export type FakeApiData = {
  profile?: Profile
  connections?: Connection[]
  folders?: Folder[]
  messages?: Message[]
}

export type FakeApiState = ReturnType<typeof createFakeApiState>

export function createFakeApiState(data: FakeApiData) {
  const state = {
    profile: data.profile ?? createProfile(),
    connections: data.connections ?? [],
    folders: data.folders ?? [],
    messages: new Map<string, Message>(),
    /** One message id per change; a feed cursor is an index into it. */
    changeLog: [] as string[],
    receipts: [] as Receipt[],
    /** Bytes by file id. Replace an entry to serve an altered file. */
    files: new Map<string, Uint8Array>(),

    /** Stores a new or changed message and reports it in the feed. */
    saveMessage(message: Message) {
      state.messages.set(message.id, message)
      state.changeLog.push(message.id)
    },
  }
  data.messages?.forEach(state.saveMessage)
  return state
}
