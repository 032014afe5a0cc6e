import type { Job } from '../../jobs/queue.ts'
import { completePinResetJob } from '../auth/pinReset.ts'
import { sendSecurityNoticeJob } from '../auth/securityNotices.ts'
import { eraseProfileJob } from './erasure.ts'

export const accountJobs: Job<never>[] = [
  sendSecurityNoticeJob,
  completePinResetJob,
  eraseProfileJob,
]
