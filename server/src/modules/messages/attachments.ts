import { randomUUID } from 'node:crypto'

import { and, eq, inArray } from 'drizzle-orm'

import type { Caller, Transaction } from '../../db/database.ts'
import { attachments, files } from '../../db/schema/index.ts'
import { ApiError } from '../../http/apiError.ts'
import { describeError } from '../../logger.ts'
import { MAX_MESSAGE_SIZE_BYTES } from '../files/limits.ts'
import type { Attachment, AttachmentReferences } from './schemas.ts'

const FOREIGN_KEY_VIOLATION = '23503'

export function sumSizeBytes(attachedFiles: Attachment[]): number {
  return attachedFiles.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
}

/** Describes the referenced files, which the sender must have uploaded, as new attachments. */
export async function resolveAttachments(
  transaction: Transaction,
  sender: Caller,
  references: AttachmentReferences,
): Promise<Attachment[]> {
  // Under row-level security, an empty id list would scan the whole table.
  if (references.length === 0) return []
  const fileIds = references.map((reference) => reference.fileId)
  const isUploadedBySender =
    sender.role === 'member'
      ? eq(files.profileId, sender.profileId)
      : eq(files.organizationId, sender.organizationId)
  const uploadedFiles = await transaction
    .select()
    .from(files)
    .where(and(inArray(files.id, fileIds), isUploadedBySender))

  const resolved = references.map(({ fileId, fileName }) => {
    const file = uploadedFiles.find(({ id }) => id === fileId)
    if (!file) {
      throw new ApiError('file_not_found', {
        detail: `fileId ${fileId} is not a file that the caller uploaded.`,
      })
    }
    const { mimeType, sizeBytes, sha256 } = file
    return { id: randomUUID(), fileId, fileName, mimeType, sizeBytes, sha256 }
  })

  if (sumSizeBytes(resolved) > MAX_MESSAGE_SIZE_BYTES) throw new ApiError('message_too_large')
  return resolved
}

export async function insertAttachments(
  transaction: Transaction,
  rows: (typeof attachments.$inferInsert)[],
): Promise<void> {
  if (rows.length === 0) return
  try {
    await transaction.insert(attachments).values(rows)
  } catch (error) {
    // The cleanup job can delete an old unattached file after `resolveAttachments` has found it.
    const isFileDeleted = describeError(error).cause?.code === FOREIGN_KEY_VIOLATION
    throw isFileDeleted ? new ApiError('file_not_found') : error
  }
}
