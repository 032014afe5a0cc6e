import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'

import type { Caller, Transaction } from '../../db/database.ts'
import { createPlaceholders, prepareQuery } from '../../db/prepareQuery.ts'
import { attachments, files } from '../../db/schema/index.ts'
import { ApiError } from '../../http/apiError.ts'
import { describeError } from '../../logger.ts'
import { MAX_MESSAGE_SIZE_BYTES } from '../files/limits.ts'
import type { Attachment, AttachmentReferences } from './schemas.ts'

const FOREIGN_KEY_VIOLATION = '23503'

const filesQuery = prepareQuery((transaction) =>
  transaction
    .select()
    .from(files)
    .where(sql`${files.id} = any(${sql.placeholder('fileIds')})`)
    .prepare('files_by_id'),
)

const insertAttachmentQuery = prepareQuery((transaction) =>
  transaction
    .insert(attachments)
    .values(createPlaceholders(['id', 'profileId', 'organizationId', 'messageId', 'fileId']))
    .prepare('insert_attachment'),
)

export function sumSizeBytes(attachedFiles: Attachment[]): number {
  return attachedFiles.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
}

/** Describes the referenced files, which the sender must have uploaded, as new attachments. */
export async function resolveAttachments(
  transaction: Transaction,
  sender: Caller,
  references: AttachmentReferences,
): Promise<Attachment[]> {
  if (references.length === 0) return []
  const fileIds = references.map((reference) => reference.fileId)
  const visibleFiles = await filesQuery(transaction).execute({ fileIds })
  const uploadedFiles = visibleFiles.filter((file) =>
    sender.role === 'member'
      ? file.profileId === sender.profileId
      : file.organizationId === sender.organizationId,
  )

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
  try {
    for (const row of rows) await insertAttachmentQuery(transaction).execute(row)
  } catch (error) {
    // The cleanup job can delete an old unattached file after `resolveAttachments` has found it.
    const isFileDeleted = describeError(error).cause?.code === FOREIGN_KEY_VIOLATION
    throw isFileDeleted ? new ApiError('file_not_found') : error
  }
}
