import type { Job } from '../../jobs/queue.ts'
import { deleteExpiredRowsJob } from './expiredRows.ts'
import { cleanUpFilesJob } from './files.ts'

export const cleanupJobs: Job<never>[] = [deleteExpiredRowsJob, cleanUpFilesJob]
