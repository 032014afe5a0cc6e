import type { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'

import { makeZip } from 'client-zip'

export type ZipEntry = {
  /** A directory's path ends with a slash. */
  path: string
  modifiedAt: Date
  /** A generator is not started before its turn, so at most one file is open. */
  content: string | Buffer | AsyncGenerator<Buffer>
}

type ZipEntries = Iterable<ZipEntry> | AsyncIterable<ZipEntry>
type DirectoryInput = { name: string; lastModified: Date }
type FileInput = DirectoryInput & { input: ZipEntry['content'] }

async function* toZipInputs(entries: ZipEntries): AsyncGenerator<DirectoryInput | FileInput> {
  for await (const { path: name, modifiedAt: lastModified, content } of entries) {
    try {
      yield name.endsWith('/') ? { name, lastModified } : { name, lastModified, input: content }
    } finally {
      if (typeof content === 'object' && 'return' in content) await content.return(undefined)
    }
  }
}

/**
 * Streams an uncompressed ZIP at the pace of `destination`. When an entry fails, `destination` is
 * destroyed before the central directory, so the result cannot pass for a complete ZIP. When
 * `destination` closes early, the open entry is closed.
 */
export async function writeZip(entries: ZipEntries, destination: Writable): Promise<void> {
  const inputs = toZipInputs(entries)
  try {
    await pipeline(makeZip(inputs), destination)
  } finally {
    await inputs.return(undefined)
  }
}
