import { and, eq, isNull, sql } from 'drizzle-orm'

import { formatIsoDate } from '../../berlinTime.ts'
import type { Transaction } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { connections, messages } from '../../db/schema/index.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { sendNotice } from '../../mail/mailer.ts'
import { createNoticeMail } from './mails.ts'
import { findMessage, findRecipient, type MessagePayload } from './queries.ts'

/** Three calendar days before `replyDueOn`. */
const reminderTime = sql`(${messages.replyDueOn} - 3 + time '08:00') at time zone 'Europe/Berlin'`

/** Returns the id of the oldest message due on `replyDueOn` that the member has yet to answer. */
async function findOldestUnansweredId(
  transaction: Transaction,
  profileId: string,
  replyDueOn: string,
): Promise<string | undefined> {
  const rows = await transaction
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(connections, eq(connections.id, messages.connectionId))
    .where(
      and(
        eq(messages.profileId, profileId),
        eq(messages.replyDueOn, replyDueOn),
        isNull(messages.repliedAt),
        eq(messages.replyDismissed, false),
        eq(messages.deletedByMember, false),
        eq(connections.status, 'active'),
      ),
    )
    .orderBy(messages.deliveredAt, messages.id)
    .limit(1)
  return rows[0]?.id
}

/** Of a member's messages that are due on one day, only the oldest causes an e-mail. */
export const replyReminderJob: Job<MessagePayload> = {
  name: 'send_reply_reminder',
  run: async ({ database, mailer, getCurrentTime }, { messageId }) => {
    const today = formatIsoDate(getCurrentTime())
    const recipient = await database.runAsSystem(async (transaction) => {
      const message = await findMessage(transaction, messageId)
      if (!message?.replyDueOn || message.replyDueOn < today) return undefined
      const { profileId, replyDueOn } = message
      const oldestId = await findOldestUnansweredId(transaction, profileId, replyDueOn)
      return oldestId === messageId ? findRecipient(transaction, profileId) : undefined
    })
    if (recipient) await sendNotice(mailer, createNoticeMail('replyReminder', recipient))
  },
}

/** A message that arrives after its reminder time gets no reminder. */
export async function scheduleReplyReminder(
  transaction: Transaction,
  { id, replyDueOn, deliveredAt }: typeof messages.$inferSelect,
): Promise<void> {
  if (!replyDueOn) return
  const rows = await transaction
    .select({ runAt: reminderTime.mapWith(messages.deliveredAt) })
    .from(messages)
    .where(eq(messages.id, id))
  const { runAt } = getOnlyRow(rows)
  if (runAt <= deliveredAt) return
  const jobKey = `${replyReminderJob.name}:${id}`
  await enqueueJob(transaction, replyReminderJob, { messageId: id }, { runAt, jobKey })
}
