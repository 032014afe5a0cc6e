import { Directory, type File, type FileHandle, type FileMode, Paths } from 'expo-file-system'

/**
 * Returns the root of the app's persistent files. iOS moves the container on an app update, so a
 * URI below it must never be persisted.
 */
export function getDataDirectory(): Directory {
  return new Directory(Paths.document, 'data')
}

export function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true })
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

export async function withFileHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode)
  try {
    return await operation(handle)
  } finally {
    handle.close()
  }
}

/** Adapts a synchronous file operation to the platform interfaces: an exception rejects. */
export function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()))
}
