import type { Job } from '../../jobs/queue.ts'
import { scheduleNoticesJob } from './announceDelivery.ts'
import { organizationNoticeJob, scheduleOrganizationNoticesJob } from './organizationNotice.ts'
import { replyReminderJob } from './replyReminder.ts'
import { unreadEventJob } from './unreadEvent.ts'
import { unreadNoticeJob, unreadReminderJob } from './unreadMails.ts'

export const noticeJobs: Job<never>[] = [
  scheduleNoticesJob,
  unreadNoticeJob,
  unreadReminderJob,
  unreadEventJob,
  replyReminderJob,
  scheduleOrganizationNoticesJob,
  organizationNoticeJob,
]
