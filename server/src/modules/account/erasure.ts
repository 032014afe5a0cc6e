import { and, eq, isNotNull, sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { files, messages, profiles } from '../../db/schema/index.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { cleanUpFilesJob, deleteUnattachedFiles } from '../cleanup/files.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { replyReminderJob } from '../notices/replyReminder.ts'
import { matchAttachedFiles } from './attachedFiles.ts'

/** Of a message's jobs, only its reply reminder can be due after the erasure. */
async function removeReplyReminders(transaction: Transaction, profileId: string): Promise<void> {
  const jobKey = sql`${replyReminderJob.name} || ':' || ${messages.id}`
  await transaction
    .select({ removedJob: sql`graphile_worker.remove_job(${jobKey})` })
    .from(messages)
    .where(and(eq(messages.profileId, profileId), isNotNull(messages.replyDueOn)))
}

async function eraseProfile(transaction: Transaction, profileId: string): Promise<void> {
  const isDeletedProfile = and(eq(profiles.id, profileId), isNotNull(profiles.deletedAt))
  const profileCount = await transaction.$count(profiles, isDeletedProfile)
  if (profileCount === 0) return

  await lockMailbox(transaction, profileId)
  await removeReplyReminders(transaction, profileId)
  const isInMailbox = eq(messages.profileId, profileId)
  // The cleanup job then deletes those of the organizations' files that no other message shares.
  await transaction
    .update(files)
    .set({ isCleanupCandidate: true })
    .where(matchAttachedFiles(transaction, isInMailbox))
  await transaction.delete(messages).where(isInMailbox)
  await deleteUnattachedFiles(transaction, eq(files.profileId, profileId))
  // Cascades to every other row of the profile.
  await transaction.delete(profiles).where(isDeletedProfile)
  await enqueueJob(transaction, cleanUpFilesJob, {})
}

export const eraseProfileJob: Job<{ profileId: string }> = {
  name: 'erase_profile',
  run: ({ database }, { profileId }) =>
    database.runAsSystem((transaction) => eraseProfile(transaction, profileId)),
}
