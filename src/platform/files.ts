export type ProgressListener = (completedBytes: number, totalBytes: number | null) => void

/**
 * Unencrypted short-lived files, addressed by URI: picker results, photos, downloads and decrypted
 * copies. `Image`, `PdfView`, `Sharing` and `FileTransfer` accept these URIs.
 */
export type TemporaryFiles = {
  getSizeBytes: (uri: string) => Promise<number>
  /** Returns at most the first `byteCount` bytes. */
  readHead: (uri: string, byteCount: number) => Promise<Uint8Array>
  readBase64: (uri: string) => Promise<string>
  /** Does nothing when the file does not exist. */
  removeFile: (uri: string) => Promise<void>
  removeAllFiles: () => Promise<void>
}

export type FileDigest = { sha256: string; sizeBytes: number }

export type ExportedFile = FileDigest & {
  uri: string
  /** False when the stored bytes fail authentication; `uri` then holds what could be decrypted. */
  isAuthentic: boolean
}

export type StoredFile = { key: string; sizeBytes: number }

/** One profile's encrypted files. A key consists of letters, digits and `._-`. */
export type FileStore = {
  /** Hashes and encrypts a temporary file, replacing `key` atomically. The source stays. */
  importFile: (key: string, sourceUri: string, onProgress?: ProgressListener) => Promise<FileDigest>
  /** Decrypts and hashes into a new temporary file. `fileName` must be safe as a path segment. */
  exportFile: (
    key: string,
    fileName: string,
    onProgress?: ProgressListener,
  ) => Promise<ExportedFile>
  listFiles: () => Promise<StoredFile[]>
  /** Does nothing when `key` does not exist. */
  removeFile: (key: string) => Promise<void>
}

export type FileStoreProvider = {
  /** `archiveKey` is 32 bytes. */
  openFileStore: (profileId: string, archiveKey: Uint8Array) => FileStore
  deleteFileStore: (profileId: string) => Promise<void>
}
