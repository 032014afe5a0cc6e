import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm'

import { organizations } from '../../db/schema/index.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { sendNotice } from '../../mail/mailer.ts'
import { createNoticeMail } from './mails.ts'

const needsNotice = and(
  isNotNull(organizations.contactEmail),
  isNull(organizations.suspendedAt),
  sql`exists (
    select from messages
    where organization_id = organizations.id and direction = 'outbound' and read_at is null
  )`,
)

export const organizationNoticeJob: Job<{ organizationId: string }> = {
  name: 'send_organization_notice',
  run: async ({ database, mailer }, { organizationId }) => {
    const [organization] = await database.queryAsSystem((transaction) =>
      transaction
        .select({ contactEmail: organizations.contactEmail, locale: organizations.locale })
        .from(organizations)
        .where(and(eq(organizations.id, organizationId), needsNotice)),
    )
    if (!organization?.contactEmail) return
    const { contactEmail, locale } = organization
    await sendNotice(mailer, createNoticeMail('organizationNotice', { contactEmail, locale }))
  },
}

/** Enqueues one job per organization, so that retrying one failed e-mail repeats no other. */
export const scheduleOrganizationNoticesJob: Job<void> = {
  name: 'schedule_organization_notices',
  schedule: '0 6 * * *',
  run: ({ database }) =>
    database.runAsSystem(async (transaction) => {
      const payloads = await transaction
        .select({ organizationId: organizations.id })
        .from(organizations)
        .where(needsNotice)
      for (const payload of payloads) {
        const jobKey = `${organizationNoticeJob.name}:${payload.organizationId}`
        await enqueueJob(transaction, organizationNoticeJob, payload, { jobKey })
      }
    }),
}
