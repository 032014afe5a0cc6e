import type { Job } from '../../jobs/queue.ts'

export const accountJobs: Job<never>[] = []
