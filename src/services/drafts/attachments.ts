import {
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_SIZE_BYTES,
  MAX_MESSAGE_SIZE_BYTES,
} from '@/config/attachmentPolicy'
import { i18n } from '@/i18n'
import { getPlatform } from '@/platform'
import type { PickedFile } from '@/platform/pickers'
import { CancelledError } from '@/sdk/errors'
import { draftStore, type Draft, type DraftAttachment } from '@/store/draftStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

import { runWithSystemUi } from '../lock/systemUi'
import { AttachmentError, type Rejection } from './attachmentError'
import { getDraftFileKey, removeDraftFiles } from './attachmentFiles'
import { updateDraft } from './drafts'
import { detectMimeType, SIGNATURE_WINDOW_BYTES } from './fileInspection'
import { convertDocumentIfNeeded, convertToJpeg } from './imageConversion'
import { toAttachmentFileName } from './labels'

type SourceFile = PickedFile & { pageCount?: number }

export function getTotalSizeBytes(attachments: DraftAttachment[]): number {
  return attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
}

/** The member can close or discard a draft while a file is being attached to it. */
function getDraft(draftId: string): Draft {
  const draft = draftStore.getRecord(draftId)
  if (!draft) throw new CancelledError()
  return draft
}

function assertWithinLimits({ attachments }: Draft, fileName: string, sizeBytes: number): void {
  if (attachments.length >= MAX_ATTACHMENT_COUNT)
    throw new AttachmentError({ reason: 'tooManyFiles', fileName })
  if (sizeBytes > MAX_FILE_SIZE_BYTES)
    throw new AttachmentError({ reason: 'fileTooLarge', fileName })
  if (getTotalSizeBytes(attachments) + sizeBytes > MAX_MESSAGE_SIZE_BYTES)
    throw new AttachmentError({ reason: 'messageTooLarge', fileName })
}

async function importAttachment(draftId: string, source: SourceFile): Promise<void> {
  const storage = getProfileStorage()
  const { temporaryFiles, crypto } = getPlatform()
  const { uri, pageCount } = source
  const fileName = toAttachmentFileName(source.fileName)

  const mimeType = detectMimeType(await temporaryFiles.readHead(uri, SIGNATURE_WINDOW_BYTES))
  if (!mimeType) throw new AttachmentError({ reason: 'unsupportedType', fileName })
  const sizeBytes = await temporaryFiles.getSizeBytes(uri)
  assertWithinLimits(getDraft(draftId), fileName, sizeBytes)

  const id = crypto.createUuid()
  const digest = await storage.files.importFile(getDraftFileKey(id), uri)
  assertStorageIsOpen(storage)
  const attachment = { id, fileName, mimeType, pageCount, ...digest }
  updateDraft(draftId, { attachments: [...getDraft(draftId).attachments, attachment] })
}

/**
 * Copies a temporary file into the encrypted storage and adds it to the draft. Rejects with an
 * `AttachmentError` for a wrong type or an exceeded limit. The temporary file is always removed.
 */
export function addDraftAttachment(draftId: string, source: SourceFile): Promise<void> {
  const { temporaryFiles } = getPlatform()
  return importAttachment(draftId, source).finally(() => temporaryFiles.removeFile(source.uri))
}

/** Attaches every acceptable file, then rejects with one `AttachmentError` for all the others. */
async function attachFiles(
  draftId: string,
  files: PickedFile[],
  convertFile: (file: PickedFile) => Promise<PickedFile>,
): Promise<void> {
  const { temporaryFiles } = getPlatform()
  const rejections: Rejection[] = []
  try {
    for (const file of files) {
      try {
        await addDraftAttachment(draftId, await convertFile(file))
      } catch (error) {
        if (!(error instanceof AttachmentError)) throw error
        rejections.push(...error.rejections)
      }
    }
  } finally {
    await Promise.all(files.map(({ uri }) => temporaryFiles.removeFile(uri)))
  }
  if (rejections.length > 0) throw new AttachmentError(...rejections)
}

/** Resolves to the number of attached files, which is 0 when the member cancels the picker. */
export async function attachPickedDocuments(draftId: string): Promise<number> {
  const files = await runWithSystemUi(() => getPlatform().pickers.pickDocuments())
  await attachFiles(draftId, files, convertDocumentIfNeeded)
  return files.length
}

export async function attachPickedPhotos(draftId: string): Promise<void> {
  const maxCount = MAX_ATTACHMENT_COUNT - getDraft(draftId).attachments.length
  const files = await runWithSystemUi(() => getPlatform().pickers.pickPhotos(maxCount))
  await attachFiles(draftId, files, convertToJpeg)
}

export async function attachBodyAsPdf(draftId: string): Promise<void> {
  const { subject, body } = getDraft(draftId)
  const content = { title: subject.trim(), text: body.trim() }
  const uri = await getPlatform().pdfBuilder.buildFromText(content)
  await addDraftAttachment(draftId, { uri, fileName: i18n.t('compose.bodyFileName') })
}

export function removeDraftAttachment(draftId: string, attachmentId: string): void {
  const draft = draftStore.getRecord(draftId)
  if (!draft) return
  updateDraft(draftId, { attachments: draft.attachments.filter(({ id }) => id !== attachmentId) })
  removeDraftFiles([{ id: attachmentId }])
}
