/**
 * Stores opaque bytes under paths of the form `<prefix>/<name>`. A failure of the storage itself is
 * an `UnavailableError`.
 */
export type FileStorage = {
  /**
   * Resolves once the bytes are durable. If `chunks` throws, nothing is stored and the call rejects
   * with that error.
   */
  writeFile: (storagePath: string, chunks: AsyncIterable<Buffer>) => Promise<void>
  /** The caller must start iterating, which is what later releases the handle. */
  readFile: (storagePath: string) => Promise<AsyncIterable<Buffer>>
  /** Does nothing when the file does not exist. */
  deleteFile: (storagePath: string) => Promise<void>
}
