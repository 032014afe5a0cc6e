import type { ExportedFile } from '@/platform/files'
import type { Attachment, Message } from '@/sdk/generated/client'
import { downloadStore, type Integrity } from '@/store/downloadStore'

import { trackEvent } from '../diagnostics/usageEvents'
import { toStoredDocument } from './downloads'
import { decryptStoredFile, removeTemporaryFile } from './storedFiles'

/** Compares a decrypted copy with the attachment as it was sent, and saves the result. */
export function checkIntegrity(attachment: Attachment, copy: ExportedFile): Integrity {
  const integrity = copy.isAuthentic && copy.sha256 === attachment.sha256 ? 'verified' : 'altered'
  if (integrity === 'altered') {
    // A log names no document.
    console.warn('A downloaded attachment failed its SHA-256 or authentication check')
    trackEvent('attachment_altered')
  }
  const download = downloadStore.getRecord(attachment.id)
  if (download && download.integrity !== integrity) {
    downloadStore.saveRecords([{ ...download, integrity }])
  }
  return integrity
}

/** Hashes the message's downloaded attachments again, and returns those that are altered. */
export async function findAlteredDownloads({ attachments }: Message): Promise<Attachment[]> {
  const alteredAttachments: Attachment[] = []
  for (const attachment of attachments) {
    if (!downloadStore.getRecord(attachment.id)) continue
    const copy = await decryptStoredFile(toStoredDocument(attachment))
    removeTemporaryFile(copy.uri)
    if (checkIntegrity(attachment, copy) === 'altered') alteredAttachments.push(attachment)
  }
  return alteredAttachments
}
