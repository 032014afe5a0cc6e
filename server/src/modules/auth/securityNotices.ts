import { randomUUID } from 'node:crypto'

import { eq } from 'drizzle-orm'

import { decryptText, encryptText } from '../../crypto/encryption.ts'
import type { Transaction } from '../../db/database.ts'
import { pendingMails } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { sendNotice, type Mail } from '../../mail/mailer.ts'
import { formatSecurityMail, type SecurityEvent } from '../../mail/securityMail.ts'
import { addMilliseconds, DAY_MS } from '../../time.ts'
import type { AuthUser } from './authUsers.ts'

/** Longer than the queue retries a job. */
const PENDING_MAIL_LIFETIME_MS = 7 * DAY_MS

export const sendSecurityNoticeJob: Job<{ mailId: string }> = {
  name: 'send_security_notice',
  run: async ({ database, keys, mailer }, { mailId }) => {
    const hasId = eq(pendingMails.id, mailId)
    const [row] = await database.queryAsSystem((transaction) =>
      transaction.select().from(pendingMails).where(hasId),
    )
    if (!row) return
    await sendNotice(mailer, JSON.parse(decryptText(keys, mailId, row.encryptedMail)) as Mail)
    await database.queryAsSystem((transaction) => transaction.delete(pendingMails).where(hasId))
  },
}

/** The mail is stored whole, so it reaches `user.email` even if the address changes meanwhile. */
export async function enqueueSecurityNotice(
  { keys, getCurrentTime }: Dependencies,
  transaction: Transaction,
  user: Pick<AuthUser, 'profileId' | 'email' | 'locale'>,
  event: Omit<SecurityEvent, 'occurredAt'>,
): Promise<void> {
  const mailId = randomUUID()
  const occurredAt = getCurrentTime()
  const mail: Mail = {
    to: user.email,
    ...formatSecurityMail(user.locale, { ...event, occurredAt }),
  }
  await transaction.insert(pendingMails).values({
    id: mailId,
    profileId: user.profileId,
    encryptedMail: encryptText(keys, mailId, JSON.stringify(mail)),
    expiresAt: addMilliseconds(occurredAt, PENDING_MAIL_LIFETIME_MS),
  })
  await enqueueJob(transaction, sendSecurityNoticeJob, { mailId })
}
