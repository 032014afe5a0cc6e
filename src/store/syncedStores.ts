// The server's state as last synced. Screens read `useMailboxStore`, which adds pending mutations.
import type { Connection, Folder, Message, Profile } from '@/sdk/generated/client'

import { createRecordStore, createValueStore } from './persistedStores'

export const syncedProfileStore = createValueStore<Profile | null>('cache.profile', null)
export const syncedConnectionsStore = createValueStore<Connection[]>('cache.connections', [])
export const syncedFoldersStore = createValueStore<Folder[]>('cache.folders', [])
export const syncedMessageStore = createRecordStore<Message>('cache.message')

export const feedCursorStore = createValueStore<string | null>('cache.feedCursor', null)
/** Null until the first sync has read the whole feed. */
export const lastSyncTimeStore = createValueStore<string | null>('cache.lastSyncTime', null)
