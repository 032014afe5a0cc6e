import type { Job } from '../../jobs/queue.ts'

export const cleanupJobs: Job<never>[] = []
