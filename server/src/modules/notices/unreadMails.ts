import { eq, sql } from 'drizzle-orm'

import { profiles } from '../../db/schema/index.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { sendNotice } from '../../mail/mailer.ts'
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time.ts'
import { createNoticeMail, type NoticeKind } from './mails.ts'
import { findMessage, findRecipient, type MessagePayload } from './queries.ts'

const MIN_MAIL_INTERVAL_MS = HOUR_MS

type UnreadMailOptions = {
  name: string
  kind: NoticeKind
  /** An e-mail about another message replaces this one if this message was then at least so old. */
  minMessageAgeMs: number
}

/** The job mails the member about an unread message, or defers itself to keep the interval. */
function createUnreadMailJob({
  name,
  kind,
  minMessageAgeMs,
}: UnreadMailOptions): Job<MessagePayload> {
  const job: Job<MessagePayload> = {
    name,
    run: ({ database, mailer, getCurrentTime }, payload) =>
      database.runAsSystem(async (transaction) => {
        const message = await findMessage(transaction, payload.messageId)
        if (!message || message.readAt || message.deletedByMember) return

        // Not the mailbox lock, which would make deliveries wait for the mail server.
        await transaction.execute(
          sql`select pg_advisory_xact_lock(hashtext('unread_mail'), hashtext(${message.profileId}))`,
        )
        const recipient = await findRecipient(transaction, message.profileId)
        if (!recipient) return
        const lastMailAt = recipient.lastUnreadNoticeAt ?? new Date(0)
        if (lastMailAt > addMilliseconds(message.deliveredAt, minMessageAgeMs)) return

        const now = getCurrentTime()
        const runAt = addMilliseconds(lastMailAt, MIN_MAIL_INTERVAL_MS)
        if (runAt > now) return enqueueJob(transaction, job, payload, { runAt })

        await sendNotice(mailer, createNoticeMail(kind, recipient))
        await transaction
          .update(profiles)
          .set({ lastUnreadNoticeAt: now })
          .where(eq(profiles.id, recipient.id))
      }),
  }
  return job
}

export const unreadNoticeJob = createUnreadMailJob({
  name: 'send_unread_notice',
  kind: 'unreadNotice',
  minMessageAgeMs: 0,
})

/** Messages delivered within a day of each other share one reminder. */
export const unreadReminderJob = createUnreadMailJob({
  name: 'send_unread_reminder',
  kind: 'unreadReminder',
  minMessageAgeMs: 6 * DAY_MS,
})
