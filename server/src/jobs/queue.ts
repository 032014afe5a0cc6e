import { sql } from 'drizzle-orm'

import type { Transaction } from '../db/database.ts'
import { prepareQuery } from '../db/prepareQuery.ts'
import type { Dependencies } from '../dependencies.ts'

/** A payload holds ids only, because the queue's table is not encrypted. */
export type Job<Payload> = {
  name: string
  /** Runs at least once. A rejection is retried with exponential backoff, 25 times in all. */
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>
  /** A crontab expression in UTC, for a job that also runs periodically without a payload. */
  schedule?: string
}

type EnqueueOptions = {
  runAt?: Date
  /** A later job with the same key replaces a pending one. */
  jobKey?: string
  /** Jobs of one queue run one at a time across all instances. */
  queueName?: string
}

const enqueueJobQuery = prepareQuery((transaction) => {
  const names = ['name', 'payload', 'runAt', 'jobKey', 'queueName']
  return transaction
    .select({})
    .from(sql`enqueue_job${names.map((name) => sql.placeholder(name))}`)
    .prepare('enqueue_job')
})

/** The job becomes visible when `transaction` commits, and never if it rolls back. */
export async function enqueueJob<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey, queueName }: EnqueueOptions = {},
): Promise<void> {
  const values = { name: job.name, payload: JSON.stringify(payload), runAt, jobKey, queueName }
  await enqueueJobQuery(transaction).execute(values)
}
