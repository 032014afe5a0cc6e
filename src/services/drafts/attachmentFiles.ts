import type { ExportedFile } from '@/platform/files'
import { draftStore, type DraftAttachment } from '@/store/draftStore'
import { outboxStore } from '@/store/outboxStore'
import { assertStorageIsOpen, getProfileStorage, type StorageKey } from '@/store/profileStorage'

import { reportError } from '../diagnostics/reportError'

const KEY_PREFIX = 'unsent.attachment.'

export function getDraftFileKey(attachmentId: string): StorageKey {
  return `${KEY_PREFIX}${attachmentId}`
}

export function isIntactCopy(copy: ExportedFile, expectedSha256: string): boolean {
  return copy.isAuthentic && copy.sha256 === expectedSha256
}

/** Call after the records that name the files are gone, so that a crash leaves only orphans. */
export function removeDraftFiles(attachments: Pick<DraftAttachment, 'id'>[]): void {
  const { files } = getProfileStorage()
  for (const { id } of attachments) files.removeFile(getDraftFileKey(id)).catch(reportError)
}

/** Call only when a session starts: later, a file without a record can be an import in progress. */
export async function removeOrphanedFiles(): Promise<void> {
  const storage = getProfileStorage()
  const storedFiles = await storage.files.listFiles()
  assertStorageIsOpen(storage)

  const referencedKeys = [...draftStore.listRecords(), ...outboxStore.listRecords()]
    .flatMap((draft) => draft.attachments)
    .map(({ id }): string => getDraftFileKey(id))
  for (const { key } of storedFiles) {
    if (key.startsWith(KEY_PREFIX) && !referencedKeys.includes(key))
      await storage.files.removeFile(key)
  }
}
