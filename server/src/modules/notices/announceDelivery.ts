import type { Transaction } from '../../db/database.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time.ts'
import type { Delivery } from '../messages/delivery.ts'
import { publishStreamEvent } from '../push/streamEvents.ts'
import { findMessage, type MessagePayload } from './queries.ts'
import { scheduleReplyReminder } from './replyReminder.ts'
import { unreadEventJob } from './unreadEvent.ts'
import { unreadNoticeJob, unreadReminderJob } from './unreadMails.ts'

const UNREAD_NOTICE_DELAY_MS = 15 * MINUTE_MS

/** Separate jobs, so that a mail outage cannot hold back the organization's event. */
const UNREAD_SCHEDULE = [
  { job: unreadNoticeJob, delayMs: UNREAD_NOTICE_DELAY_MS },
  { job: unreadReminderJob, delayMs: 7 * DAY_MS },
  { job: unreadEventJob, delayMs: 14 * DAY_MS },
]

/** Enqueues a message's other jobs, so that its delivery pays for only one. */
export const scheduleNoticesJob: Job<MessagePayload> = {
  name: 'schedule_notices',
  run: ({ database }, payload) =>
    database.runAsSystem(async (transaction) => {
      const message = await findMessage(transaction, payload.messageId)
      if (!message) return
      await scheduleReplyReminder(transaction, message)
      if (message.readAt) return
      for (const { job, delayMs } of UNREAD_SCHEDULE) {
        await enqueueJob(transaction, job, payload, {
          runAt: addMilliseconds(message.deliveredAt, delayMs),
          jobKey: `${job.name}:${message.id}`,
        })
      }
    }),
}

/** Tells the member about a new inbound message: by stream now, and by e-mail if it stays unread. */
export async function announceDelivery(
  transaction: Transaction,
  { id: messageId, connection, deliveredAt }: Delivery,
): Promise<void> {
  const { profileId, organizationName } = connection
  await publishStreamEvent(transaction, { type: 'message', profileId, messageId, organizationName })
  const runAt = addMilliseconds(deliveredAt, UNREAD_NOTICE_DELAY_MS)
  await enqueueJob(transaction, scheduleNoticesJob, { messageId }, { runAt })
}
