import { and, asc, eq, inArray, lte, notExists, sql, type SQL } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { attachments, files, fileTombstones } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import type { Job } from '../../jobs/queue.ts'
import { addMilliseconds, DAY_MS } from '../../time.ts'
import { BATCH_SIZE, runBatches } from './batches.ts'

const UNATTACHED_FILE_LIFETIME_MS = 7 * DAY_MS

/**
 * Replaces the rows of the matching unattached files by tombstones. `cleanUpFilesJob` removes the
 * bytes after the commit, and a tombstone only after its bytes.
 */
export async function deleteUnattachedFiles(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const isUnattached = notExists(
    transaction.select().from(attachments).where(eq(attachments.fileId, files.id)),
  )
  const deletedFiles = transaction
    .$with('deleted_files')
    .as(
      transaction
        .delete(files)
        .where(and(condition, isUnattached))
        .returning({ storagePath: files.storagePath }),
    )
  await transaction
    .with(deletedFiles)
    .insert(fileTombstones)
    .select(transaction.select().from(deletedFiles))
}

/**
 * An uncommitted attachment holds a key-share lock on its file, which is therefore skipped. The
 * deletion is a statement of its own, so it sees every attachment committed before the lock.
 */
async function examineCandidates(transaction: Transaction, createdBefore: Date): Promise<number> {
  const candidates = await transaction
    .select({ id: files.id })
    .from(files)
    .where(and(sql`${files.isCleanupCandidate}`, lte(files.createdAt, createdBefore)))
    .orderBy(asc(files.createdAt))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true })
  const fileIds = candidates.map(({ id }) => id)
  const isLocked = inArray(files.id, fileIds)
  await deleteUnattachedFiles(transaction, isLocked)
  await transaction.update(files).set({ isCleanupCandidate: false }).where(isLocked)
  return candidates.length
}

async function purgeTombstones({ database, fileStorage }: Dependencies): Promise<number> {
  const tombstones = await database.queryAsSystem((transaction) =>
    transaction.select().from(fileTombstones).limit(BATCH_SIZE),
  )
  const storagePaths = tombstones.map(({ storagePath }) => storagePath)
  for (const storagePath of storagePaths) await fileStorage.deleteFile(storagePath)
  await database.queryAsSystem((transaction) =>
    transaction.delete(fileTombstones).where(inArray(fileTombstones.storagePath, storagePaths)),
  )
  return tombstones.length
}

export const cleanUpFilesJob: Job<object> = {
  name: 'clean_up_files',
  schedule: '37 * * * *',
  run: async (dependencies) => {
    const { database, getCurrentTime } = dependencies
    const createdBefore = addMilliseconds(getCurrentTime(), -UNATTACHED_FILE_LIFETIME_MS)
    await runBatches(() =>
      database.runAsSystem((transaction) => examineCandidates(transaction, createdBefore)),
    )
    await runBatches(() => purgeTombstones(dependencies))
  },
}
