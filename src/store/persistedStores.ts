import { create, type StoreApi, type UseBoundStore } from 'zustand'

import {
  getProfileStorage,
  profileStorageStore,
  type ProfileStorage,
  type StorageKey,
} from './profileStorage'

export type ValueStore<Value> = {
  useStore: UseBoundStore<StoreApi<{ value: Value }>>
  getValue: () => Value
  saveValue: (value: Value) => void
}

export type RecordStore<Item> = {
  useStore: UseBoundStore<StoreApi<{ records: ReadonlyMap<string, Item> }>>
  getRecord: (id: string) => Item | undefined
  /** In no particular order. */
  listRecords: () => Item[]
  saveRecords: (items: Item[]) => void
  removeRecords: (ids: string[]) => void
}

function createProfileStore<State extends object>(
  loadState: (storage: ProfileStorage | null) => State,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => loadState(profileStorageStore.getState().storage))
  profileStorageStore.subscribe(({ storage }) => useStore.setState(loadState(storage)))
  return useStore
}

/** One JSON value of the signed-in profile. Saving an equal value notifies no subscriber. */
export function createValueStore<Value>(key: StorageKey, defaultValue: Value): ValueStore<Value> {
  const useStore = createProfileStore((storage) => {
    const json = storage?.records.getItem(key)
    return { value: json === undefined ? defaultValue : (JSON.parse(json) as Value) }
  })
  return {
    useStore,
    getValue: () => useStore.getState().value,
    saveValue: (value) => {
      const { records } = getProfileStorage()
      const json = JSON.stringify(value)
      if (json === records.getItem(key)) return
      records.setItem(key, json)
      useStore.setState({ value })
    },
  }
}

/** A collection of the signed-in profile. Each record has its own key, so a write stays small. */
export function createRecordStore<Item extends { id: string }>(
  name: StorageKey,
): RecordStore<Item> {
  const keyPrefix = `${name}.`
  const useStore = createProfileStore((storage): { records: ReadonlyMap<string, Item> } => {
    const records = new Map<string, Item>()
    for (const key of storage?.initialKeys ?? []) {
      const json = key.startsWith(keyPrefix) && storage?.records.getItem(key)
      if (!json) continue
      const item = JSON.parse(json) as Item
      records.set(item.id, item)
    }
    return { records }
  })

  function writeRecords(savedItems: Item[], removedIds: string[]): void {
    if (savedItems.length + removedIds.length === 0) return
    const storage = getProfileStorage()
    const records = new Map(useStore.getState().records)
    for (const item of savedItems) {
      storage.records.setItem(keyPrefix + item.id, JSON.stringify(item))
      records.set(item.id, item)
    }
    for (const id of removedIds) {
      storage.records.removeItem(keyPrefix + id)
      records.delete(id)
    }
    useStore.setState({ records })
  }

  return {
    useStore,
    getRecord: (id) => useStore.getState().records.get(id),
    listRecords: () => [...useStore.getState().records.values()],
    saveRecords: (items) => writeRecords(items, []),
    removeRecords: (ids) => writeRecords([], ids),
  }
}
