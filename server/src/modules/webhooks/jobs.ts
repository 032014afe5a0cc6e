import type { Job } from '../../jobs/queue.ts'

export const webhookJobs: Job<never>[] = []
