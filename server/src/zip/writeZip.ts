import { Readable, type Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'

import ZipStream from 'zip-stream'

export type ZipEntry = {
  /** A directory's path ends with a slash. */
  path: string
  modifiedAt: Date
  /** A generator is not started before its turn, so at most one file is open. */
  content: string | Buffer | AsyncGenerator<Buffer>
}

type ZipEntries = Iterable<ZipEntry> | AsyncIterable<ZipEntry>

function addEntry(zip: ZipStream, entry: ZipEntry, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const source = Readable.from(entry.content, { objectMode: false, signal }).once('error', reject)
    zip.entry(source, { name: entry.path, date: entry.modifiedAt }, (error) =>
      error ? reject(error) : resolve(),
    )
  })
}

async function addEntries(zip: ZipStream, entries: ZipEntries, signal: AbortSignal): Promise<void> {
  for await (const entry of entries) await addEntry(zip, entry, signal)
  zip.finalize()
}

/**
 * Streams a ZIP at the pace of `destination`. When an entry fails, `destination` is destroyed
 * before the central directory, so the result cannot pass for a complete ZIP. When `destination`
 * closes early, the open entry is closed.
 */
export async function writeZip(entries: ZipEntries, destination: Writable): Promise<void> {
  // PDF, JPEG and PNG files are compressed already.
  const zip = new ZipStream({ store: true })
  const controller = new AbortController()
  const { signal } = controller
  try {
    await Promise.all([addEntries(zip, entries, signal), pipeline(zip, destination, { signal })])
  } catch (error) {
    controller.abort()
    throw error
  }
}
