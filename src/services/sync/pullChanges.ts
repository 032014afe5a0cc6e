import { FEED_PAGE_SIZE } from '@/config/networkPolicy'
import { api } from '@/sdk/api'
import type { ValueStore } from '@/store/persistedStores'
import {
  feedCursorStore,
  lastSyncTimeStore,
  syncedConnectionsStore,
  syncedFoldersStore,
  syncedMessageStore,
  syncedProfileStore,
} from '@/store/syncedStores'

/** A value that a service saved during the request is newer than the response, and stays. */
async function reloadValue<Value>(
  store: ValueStore<Value>,
  fetchValue: () => Promise<Value>,
): Promise<void> {
  const valueBeforeRequest = store.getValue()
  const fetchedValue = await fetchValue()
  if (store.getValue() === valueBeforeRequest) store.saveValue(fetchedValue)
}

function reloadConnections(): Promise<void> {
  return reloadValue(syncedConnectionsStore, async () => (await api.listConnections()).connections)
}

/** Returns whether the feed has another page. */
async function pullFeedPage(): Promise<boolean> {
  const since = feedCursorStore.getValue() ?? undefined
  const page = await api.listChanges({ since, limit: FEED_PAGE_SIZE })

  // Another device can link an organization between the two requests.
  const connectionIds = new Set(syncedConnectionsStore.getValue().map(({ id }) => id))
  if (page.messages.some(({ connectionId }) => !connectionIds.has(connectionId)))
    await reloadConnections()

  syncedMessageStore.saveRecords(page.messages)
  syncedMessageStore.removeRecords(page.deletedMessageIds)
  // Saved last: an app that is killed before this line reads the page again.
  feedCursorStore.saveValue(page.cursor)
  return page.hasMore
}

export async function pullChanges(): Promise<void> {
  await Promise.all([
    reloadValue(syncedProfileStore, api.getProfile),
    reloadValue(syncedFoldersStore, async () => (await api.listFolders()).folders),
    reloadConnections(),
  ])
  let hasMore = true
  while (hasMore) hasMore = await pullFeedPage()
  lastSyncTimeStore.saveValue(new Date().toISOString())
}
