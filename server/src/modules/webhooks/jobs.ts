import { sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { addMilliseconds, MINUTE_MS } from '../../time.ts'
import { deliverWebhook } from './delivery.ts'

const MAX_LOCK_AGE_MS = 2 * MINUTE_MS

const deliverWebhookJob: Job<{ eventId: string }> = { name: 'deliver_webhook', run: deliverWebhook }

/**
 * An instance that is killed during a delivery would leave that organization's queue locked for four
 * hours. A delivery times out within seconds, so an old lock has lost its worker.
 */
export const unlockWebhookQueuesJob: Job<void> = {
  name: 'unlock_webhook_queues',
  schedule: '* * * * *',
  run: async ({ database, getCurrentTime }) => {
    const staleBefore = addMilliseconds(getCurrentTime(), -MAX_LOCK_AGE_MS)
    await database.queryAsSystem((transaction) =>
      transaction.execute(sql`
        select graphile_worker.force_unlock_workers(array[locked_by])
        from graphile_worker.jobs
        where task_identifier = ${deliverWebhookJob.name} and locked_at < ${staleBefore}
        group by locked_by`),
    )
  },
}

export const webhookJobs: Job<never>[] = [deliverWebhookJob, unlockWebhookQueuesJob]

/** With one queue per organization, a slow endpoint occupies a single worker. */
export function enqueueWebhook(
  transaction: Transaction,
  organizationId: string,
  eventId: string,
): Promise<void> {
  const queueName = `webhooks:${organizationId}`
  return enqueueJob(transaction, deliverWebhookJob, { eventId }, { queueName })
}
