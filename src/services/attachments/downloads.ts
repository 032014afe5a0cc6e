import { getPlatform } from '@/platform'
import { SessionEndedError, UnreachableError } from '@/sdk/errors'
import { getDownloadFileUrl, type Attachment, type Message } from '@/sdk/generated/client'
import { downloadFile } from '@/sdk/transfers'
import { downloadStore, useDownloadProgressStore } from '@/store/downloadStore'
import {
  assertStorageIsOpen,
  getProfileStorage,
  profileStorageStore,
  type StorageKey,
} from '@/store/profileStorage'

import { detectMimeType, SIGNATURE_WINDOW_BYTES } from '../drafts/fileInspection'
import { removeTemporaryFile, type StoredDocument } from './storedFiles'

export const DOWNLOAD_KEY_PREFIX = 'cache.download.'

const runningDownloads = new Map<string, { controller: AbortController; result: Promise<void> }>()

function getFileKey(attachmentId: string): StorageKey {
  return `${DOWNLOAD_KEY_PREFIX}${attachmentId}`
}

export function toStoredDocument({ id, fileName, mimeType }: Attachment): StoredDocument {
  return { fileKey: getFileKey(id), fileName, mimeType }
}

function setProgress(attachmentId: string, progress: number | undefined): void {
  useDownloadProgressStore.setState({ [attachmentId]: progress })
}

/** A proxy's login page, served with status 200, is a network failure and not an altered file. */
async function assertIsDocument(uri: string): Promise<void> {
  const head = await getPlatform().temporaryFiles.readHead(uri, SIGNATURE_WINDOW_BYTES)
  if (!detectMimeType(head)) throw new UnreachableError('invalidResponse')
}

async function storeAttachment(
  messageId: string,
  { id, fileId, sizeBytes, sha256 }: Attachment,
  signal: AbortSignal,
): Promise<void> {
  const storage = getProfileStorage()
  const uri = await downloadFile(getDownloadFileUrl(fileId), fileId, {
    signal,
    // Whole percentages limit the number of renders.
    onProgress: (completedBytes) =>
      setProgress(id, Math.min(Math.floor((completedBytes / sizeBytes) * 100) / 100, 1)),
  })
  try {
    await assertIsDocument(uri)
    const digest = await storage.files.importFile(getFileKey(id), uri)
    if (profileStorageStore.getState().storage !== storage) {
      await storage.files.removeFile(getFileKey(id))
      throw new SessionEndedError()
    }
    const integrity = digest.sha256 === sha256 ? 'verified' : 'altered'
    downloadStore.saveRecords([{ id, messageId, sizeBytes: digest.sizeBytes, integrity }])
  } finally {
    removeTemporaryFile(uri)
  }
}

/** Replaces a stored copy only once the new one is complete. Concurrent calls share one transfer. */
export function downloadAttachment(messageId: string, attachment: Attachment): Promise<void> {
  const runningDownload = runningDownloads.get(attachment.id)
  if (runningDownload) return runningDownload.result

  const controller = new AbortController()
  setProgress(attachment.id, 0)
  const result = storeAttachment(messageId, attachment, controller.signal).finally(() => {
    runningDownloads.delete(attachment.id)
    setProgress(attachment.id, undefined)
  })
  runningDownloads.set(attachment.id, { controller, result })
  return result
}

/** Downloads each attachment that has no verified copy on the phone. */
export async function downloadMessage({ id: messageId, attachments }: Message): Promise<void> {
  await Promise.all(
    attachments
      .filter(({ id }) => downloadStore.getRecord(id)?.integrity !== 'verified')
      .map((attachment) => downloadAttachment(messageId, attachment)),
  )
}

/** The download rejects with `CancelledError`, unless all of its bytes have already arrived. */
export function cancelDownload(attachmentId: string): void {
  runningDownloads.get(attachmentId)?.controller.abort()
}

export async function removeDownloads(attachmentIds: string[]): Promise<void> {
  const storage = getProfileStorage()
  attachmentIds.forEach(cancelDownload)
  await Promise.allSettled(attachmentIds.flatMap((id) => runningDownloads.get(id)?.result ?? []))
  assertStorageIsOpen(storage)
  // The records go first, so that a crash leaves only orphaned files.
  downloadStore.removeRecords(attachmentIds)
  await Promise.all(attachmentIds.map((id) => storage.files.removeFile(getFileKey(id))))
}

export function removeAllDownloads(): Promise<void> {
  const storedIds = downloadStore.listRecords().map(({ id }) => id)
  return removeDownloads([...storedIds, ...runningDownloads.keys()])
}
