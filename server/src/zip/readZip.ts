import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js'

/** zip.js names an ambiguity in `reason`, not in the message. */
function throwWithReason(error: Error): never {
  throw 'reason' in error ? new Error(`${error.message}: ${String(error.reason)}`) : error
}

/**
 * Returns the files of a ZIP by path. Rejects a ZIP that another tool could read differently, such
 * as one with two entries of the same name.
 */
export async function readZip(bytes: Buffer, maxSizeBytes: number): Promise<Map<string, Buffer>> {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    strictness: 'strict',
  })
  const entries = await reader.getEntries().catch(throwWithReason)
  const sizeBytes = entries.reduce((total, entry) => total + entry.uncompressedSize, 0)
  if (sizeBytes > maxSizeBytes) {
    throw new Error(`The entries hold ${sizeBytes} bytes, expected at most ${maxSizeBytes}`)
  }

  const files = new Map<string, Buffer>()
  for (const entry of entries) {
    if (entry.directory) continue
    files.set(entry.filename, Buffer.from(await entry.arrayBuffer().catch(throwWithReason)))
  }
  return files
}
