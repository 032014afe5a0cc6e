export type Bytes = Uint8Array<ArrayBuffer>

/** The part of `Map` that the fakes use, so that the preview can persist each write. */
export type Table<Value> = {
  get: (key: string) => Value | undefined
  set: (key: string, value: Value) => void
  delete: (key: string) => void
  keys: () => Iterable<string>
}

/** Everything that survives a restart of the app. */
export type FakeDisk = {
  secrets: Table<string>
  keyValues: Table<string>
  files: Table<Bytes>
  /** Resolves when all earlier writes are durable. */
  flushWrites: () => Promise<void>
}

export function createMemoryDisk(): FakeDisk {
  return {
    secrets: new Map<string, string>(),
    keyValues: new Map<string, string>(),
    files: new Map<string, Bytes>(),
    flushWrites: () => Promise.resolve(),
  }
}

/** Returns the keys that start with `prefix`, with the prefix removed. */
export function listKeysByPrefix<Value>(table: Table<Value>, prefix: string): string[] {
  return [...table.keys()]
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
}

export function deleteKeysByPrefix<Value>(table: Table<Value>, prefix: string): void {
  for (const key of listKeysByPrefix(table, prefix)) table.delete(prefix + key)
}
