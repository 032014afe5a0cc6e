import { createRecordStore, createValueStore } from './persistedStores'

/** The unread messages that must raise no further notification. */
export const announcedMessageStore = createRecordStore<{ id: string }>('cache.announcedMessage')

/** Whether the server holds a push token for this session. */
export const pushTokenRegisteredStore = createValueStore('cache.pushTokenRegistered', false)
