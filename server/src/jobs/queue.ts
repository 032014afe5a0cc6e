import { sql } from 'drizzle-orm'

import type { Transaction } from '../db/database.ts'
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

/** The job becomes visible when `transaction` commits, and never if it rolls back. */
export async function enqueueJob<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  payload: Payload,
  { runAt, jobKey, queueName }: EnqueueOptions = {},
): Promise<void> {
  await transaction.execute(
    sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${runAt ?? null}, ${jobKey ?? null}, ${queueName ?? null})`,
  )
}
