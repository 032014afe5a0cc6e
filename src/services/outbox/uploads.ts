import { getPlatform } from '@/platform'
import { CancelledError } from '@/sdk/errors'
import type { NewMessage } from '@/sdk/generated/client'
import { uploadFile, type TransferOptions } from '@/sdk/transfers'
import type { DraftAttachment } from '@/store/draftStore'
import {
  outboxStore,
  updateOutboxItem,
  useUploadProgressStore,
  type OutboxItem,
} from '@/store/outboxStore'
import { getProfileStorage } from '@/store/profileStorage'

import { getDraftFileKey, isIntactCopy } from '../drafts/attachmentFiles'
import { getTotalSizeBytes } from '../drafts/attachments'
import { UnsendableError } from './sendFailure'

/** Returns the item's current record. After an abort, a record with that id is another version. */
export function reloadItem(itemId: string, signal: AbortSignal): OutboxItem {
  const item = outboxStore.getRecord(itemId)
  if (!item || signal.aborted) throw new CancelledError()
  return item
}

function findFileId({ uploads }: OutboxItem, { id }: DraftAttachment): string | undefined {
  return uploads.find(({ attachmentId }) => attachmentId === id)?.fileId
}

/** `runningBytes` is the completed part of the running upload. */
export function publishProgress(item: OutboxItem, runningBytes = 0): void {
  const finished = item.attachments.filter((attachment) => findFileId(item, attachment))
  const completedBytes = getTotalSizeBytes(finished) + runningBytes
  const percent = Math.floor((100 * completedBytes) / getTotalSizeBytes(item.attachments))
  useUploadProgressStore.setState({ percent })
}

async function uploadStoredFile(
  { id, fileName, sha256 }: DraftAttachment,
  options: TransferOptions,
): Promise<string> {
  const { temporaryFiles } = getPlatform()
  const file = await getProfileStorage().files.exportFile(getDraftFileKey(id), id)
  try {
    if (!isIntactCopy(file, sha256)) throw new UnsendableError({ reason: 'fileAltered', fileName })
    return (await uploadFile(file, options)).id
  } finally {
    await temporaryFiles.removeFile(file.uri)
  }
}

async function uploadAttachment(
  item: OutboxItem,
  attachment: DraftAttachment,
  signal: AbortSignal,
): Promise<string> {
  const fileId = await uploadStoredFile(attachment, {
    signal,
    onProgress: (completedBytes) => publishProgress(item, completedBytes),
  })
  const { uploads } = reloadItem(item.id, signal)
  updateOutboxItem(item.id, { uploads: [...uploads, { attachmentId: attachment.id, fileId }] })
  return fileId
}

/** Uploads the attachments that have no file id yet, and saves each id at once. */
export async function uploadAttachments(
  itemId: string,
  signal: AbortSignal,
): Promise<NewMessage['attachments']> {
  const references: NewMessage['attachments'] = []
  for (const attachment of reloadItem(itemId, signal).attachments) {
    const item = reloadItem(itemId, signal)
    const fileId =
      findFileId(item, attachment) ?? (await uploadAttachment(item, attachment, signal))
    references.push({ fileId, fileName: attachment.fileName })
  }
  return references
}
