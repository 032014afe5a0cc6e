import { randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'

import type { StorageConfig } from './config.ts'
import { LOCALES } from './locale.ts'
import {
  getLegalDocumentPath,
  LEGAL_DOCUMENT_NAMES,
  readLegalDocument,
} from './modules/legal/service.ts'
import type { FileStorage } from './storage/fileStorage.ts'

export async function assertLegalDocuments(directory: string): Promise<void> {
  try {
    for (const document of LEGAL_DOCUMENT_NAMES) {
      for (const locale of LOCALES) {
        const markdown = await readLegalDocument(directory, document, locale)
        if (!markdown.trim()) {
          throw new Error(`${getLegalDocumentPath(directory, document, locale)} is empty`)
        }
      }
    }
  } catch (cause) {
    throw new Error('LEGAL_DOCUMENTS_DIRECTORY lacks a document', { cause })
  }
}

/** Writes, reads and deletes one file, which proves each permission that the server needs. */
export async function assertUsableStorage(
  fileStorage: FileStorage,
  config: StorageConfig,
): Promise<void> {
  const storagePath = `startup-check/${randomUUID()}`
  try {
    await fileStorage.writeFile(storagePath, Readable.from([Buffer.from(storagePath)]))
    await buffer(await fileStorage.readFile(storagePath))
    await fileStorage.deleteFile(storagePath)
  } catch (cause) {
    const location = 'directory' in config ? 'STORAGE_DIRECTORY' : 'S3_BUCKET at S3_ENDPOINT'
    throw new Error(`${location} is not usable`, { cause })
  }
}
