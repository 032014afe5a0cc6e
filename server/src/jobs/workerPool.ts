import { EventEmitter, once } from 'node:events'
import { setTimeout } from 'node:timers/promises'

import { sql } from 'drizzle-orm'
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker'

import { createPool } from '../db/connection.ts'
import type { Dependencies } from '../dependencies.ts'
import { describeError, type Logger } from '../logger.ts'
import { DAY_MS, SECOND_MS } from '../time.ts'
import type { Job } from './queue.ts'
import { registerQueueNudges } from './queueNudges.ts'
import { createTaskList } from './taskList.ts'

/** One connection listens for new jobs, and the others fetch jobs and record their results. */
const CONNECTION_COUNT = 3
const RESTART_DELAY_MS = SECOND_MS
const STOP_TIMEOUT_MS = 15 * SECOND_MS

export type WorkerPool = { close: () => Promise<void> }

/** Drops the library's messages and metadata, which quote payloads and error messages. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (_level, _message, metadata) => {
    const error = metadata?.error ?? metadata?.fatalError
    // The task list logs a job's own failure, with the original error.
    if (error && !metadata?.failure) logger.warn({ error: describeError(error) }, 'job queue error')
  })
}

/** Runs until `closed` resolves or a queue query fails, and returns the id that owns its locks. */
async function runUntilStopped(options: RunnerOptions, closed: Promise<unknown>): Promise<string> {
  const events: WorkerEvents = new EventEmitter()
  const lockOwnerId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id))
  })
  const failed = new Promise((resolve) => {
    events.once('pool:fatalError', resolve)
    // The library caches a failure of its first fetch, so that runner would never run a job.
    events.once('worker:getJob:error', resolve)
  })
  registerQueueNudges(events)
  const runner = await run({ ...options, events })
  await Promise.race([closed, failed.then(() => setTimeout(RESTART_DELAY_MS))])
  // After a fatal error, `stop` rejects as already stopped or never settles.
  const stopped = runner.stop().catch(() => {})
  await Promise.race([stopped, setTimeout(STOP_TIMEOUT_MS, undefined, { ref: false })])
  return lockOwnerId
}

/** Replaces a runner that a database outage stopped, and frees the jobs that it left locked. */
async function superviseRunner(
  { database, logger }: Dependencies,
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  const closed = once(signal, 'abort')
  let lockOwnerId: string | undefined
  while (!signal.aborted) {
    try {
      if (lockOwnerId) {
        const unlockJobs = sql`select graphile_worker.force_unlock_workers(array[${lockOwnerId}])`
        await database.queryAsSystem((transaction) => transaction.execute(unlockJobs))
      }
      lockOwnerId = await runUntilStopped(options, closed)
    } catch (error) {
      logger.warn({ error: describeError(error) }, 'job runner failed to start')
      await setTimeout(RESTART_DELAY_MS)
    }
  }
}

/** Runs `jobs`, and enqueues those with a `schedule` once per due time across all instances. */
export function startWorkerPool(
  dependencies: Dependencies,
  { jobs, concurrency }: { jobs: Job<never>[]; concurrency: number },
): WorkerPool {
  const { settings, logger } = dependencies
  const pgPool = createPool(settings.databaseUrl, CONNECTION_COUNT, logger)
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    // The key merges the runs that were missed during downtime into one.
    schedule
      ? [{ task: name, match: schedule, options: { backfillPeriod: DAY_MS, jobKey: name } }]
      : [],
  )
  const options: RunnerOptions = {
    pgPool,
    concurrency,
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(cronItems),
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    // Without batching, a result that cannot be recorded is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  }

  const controller = new AbortController()
  const supervision = superviseRunner(dependencies, options, controller.signal)
  return {
    close: async () => {
      controller.abort()
      await supervision
      await pgPool.end()
    },
  }
}
