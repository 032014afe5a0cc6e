import { and, eq, gte, isNull, sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { connections, messages } from '../../db/schema/index.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { sendNotice } from '../../mail/mailer.ts'
import { createNoticeMail } from './mails.ts'
import { findMessage, findRecipient, type MessagePayload } from './queries.ts'

const TIME_ZONE = 'Europe/Berlin'

/** 08:00 local time, three calendar days before `replyDueOn`. */
const reminderTime = sql`(${messages.replyDueOn} - 3 + time '08:00') at time zone ${TIME_ZONE}`

/** True while the member can still answer in time a message that is due on `replyDueOn`. */
async function hasPendingReply(
  transaction: Transaction,
  profileId: string,
  replyDueOn: string,
  now: Date,
): Promise<boolean> {
  const rows = await transaction
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(connections, eq(connections.id, messages.connectionId))
    .where(
      and(
        eq(messages.profileId, profileId),
        eq(messages.replyDueOn, replyDueOn),
        gte(messages.replyDueOn, sql`(${now}::timestamptz at time zone ${TIME_ZONE})::date`),
        isNull(messages.repliedAt),
        eq(messages.replyDismissed, false),
        eq(messages.deletedByMember, false),
        eq(connections.status, 'active'),
      ),
    )
    .limit(1)
  return rows.length > 0
}

/** Covers all of the member's messages that are due on the same day as the payload's. */
export const replyReminderJob: Job<MessagePayload> = {
  name: 'send_reply_reminder',
  run: async ({ database, mailer, getCurrentTime }, { messageId }) => {
    const recipient = await database.runAsSystem(async (transaction) => {
      const message = await findMessage(transaction, messageId)
      if (!message?.replyDueOn) return undefined
      const { profileId, replyDueOn } = message
      const isPending = await hasPendingReply(transaction, profileId, replyDueOn, getCurrentTime())
      return isPending ? findRecipient(transaction, profileId) : undefined
    })
    if (recipient) await sendNotice(mailer, createNoticeMail('replyReminder', recipient))
  },
}

/** A message that arrives after its reminder time gets no reminder. */
export async function scheduleReplyReminder(
  transaction: Transaction,
  { id, profileId, replyDueOn, deliveredAt }: typeof messages.$inferSelect,
): Promise<void> {
  if (!replyDueOn) return
  const rows = await transaction
    .select({ runAt: reminderTime.mapWith(messages.deliveredAt) })
    .from(messages)
    .where(eq(messages.id, id))
  const { runAt } = getOnlyRow(rows)
  if (runAt <= deliveredAt) return
  const jobKey = `${replyReminderJob.name}:${profileId}:${replyDueOn}`
  await enqueueJob(transaction, replyReminderJob, { messageId: id }, { runAt, jobKey })
}
