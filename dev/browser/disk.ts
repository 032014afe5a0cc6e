import { type IDBPDatabase, openDB } from 'idb'

import type { Bytes, FakeDisk, Table } from '../fakes/disk'

const DATABASE_NAME = 'siegelpost-preview'
const TABLE_NAMES = ['secrets', 'keyValues', 'files'] as const

type TableName = (typeof TABLE_NAMES)[number]

const recordsByTable = {
  secrets: new Map<string, string>(),
  keyValues: new Map<string, string>(),
  files: new Map<string, Bytes>(),
}
const changedRecords: { tableName: TableName; key: string }[] = []
let database: IDBPDatabase
let lastCommit = Promise.resolve()

function commitChanges(): Promise<void> {
  const transaction = database.transaction(TABLE_NAMES, 'readwrite')
  for (const { tableName, key } of changedRecords.splice(0)) {
    const value = recordsByTable[tableName].get(key)
    const objectStore = transaction.objectStore(tableName)
    void (value === undefined ? objectStore.delete(key) : objectStore.put(value, key))
  }
  // A reload aborts a transaction that is still waiting for its automatic commit.
  transaction.commit()
  return transaction.done
}

/** Consecutive synchronous writes share one transaction. */
function scheduleCommit(tableName: TableName, key: string): void {
  if (changedRecords.length === 0) lastCommit = Promise.resolve().then(commitChanges)
  changedRecords.push({ tableName, key })
}

function createTable<Value>(tableName: TableName, records: Map<string, Value>): Table<Value> {
  return {
    get: (key) => records.get(key),
    keys: () => records.keys(),
    set: (key, value) => {
      records.set(key, value)
      scheduleCommit(tableName, key)
    },
    delete: (key) => {
      if (records.delete(key)) scheduleCommit(tableName, key)
    },
  }
}

/** Reads from memory and writes through to IndexedDB. Usable once `loadBrowserDisk` resolves. */
export const browserDisk: FakeDisk = {
  secrets: createTable('secrets', recordsByTable.secrets),
  keyValues: createTable('keyValues', recordsByTable.keyValues),
  files: createTable('files', recordsByTable.files),
  flushWrites: () => lastCommit,
}

export async function loadBrowserDisk(): Promise<void> {
  database = await openDB(DATABASE_NAME, 1, {
    upgrade: (newDatabase) => TABLE_NAMES.forEach((name) => newDatabase.createObjectStore(name)),
  })
  for (const tableName of TABLE_NAMES) {
    const { store } = database.transaction(tableName)
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()])
    const records: Map<IDBValidKey, unknown> = recordsByTable[tableName]
    keys.forEach((key, index) => records.set(key, values[index]))
  }
}
