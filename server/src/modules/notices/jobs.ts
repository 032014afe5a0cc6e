import type { Job } from '../../jobs/queue.ts'

export const noticeJobs: Job<never>[] = []
