import { eq, inArray, type SQL } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { attachments, files, messages } from '../../db/schema/index.ts'

/** Returns the condition for files attached to a message that meets `messageCondition`. */
export function matchAttachedFiles(
  transaction: Transaction,
  messageCondition: SQL | undefined,
): SQL {
  const fileIds = transaction
    .select({ fileId: attachments.fileId })
    .from(messages)
    .innerJoin(attachments, eq(attachments.messageId, messages.id))
    .where(messageCondition)
  return inArray(files.id, fileIds)
}
