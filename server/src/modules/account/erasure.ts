import { and, eq, isNotNull } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { files, messages, profiles } from '../../db/schema/index.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { cleanUpFilesJob, deleteUnattachedFiles } from '../cleanup/files.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { matchAttachedFiles } from './attachedFiles.ts'

async function eraseProfile(transaction: Transaction, profileId: string): Promise<void> {
  const isDeletedProfile = and(eq(profiles.id, profileId), isNotNull(profiles.deletedAt))
  const profileCount = await transaction.$count(profiles, isDeletedProfile)
  if (profileCount === 0) return

  await lockMailbox(transaction, profileId)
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
  name: 'eraseProfile',
  run: ({ database }, { profileId }) =>
    database.runAsSystem((transaction) => eraseProfile(transaction, profileId)),
}
