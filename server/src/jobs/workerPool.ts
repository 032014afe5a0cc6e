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
/** Each enqueued job wakes every pool, also one that is due in days, so an empty fetch pauses it. */
const LOCAL_QUEUE = { size: 1, refetchDelay: { durationMs: 100, maxAbortThreshold: Infinity } }

export type WorkerPool = { close: () => Promise<void> }

/** Drops the library's messages and metadata, which quote payloads and error messages. */
function createWorkerLogger(logger: Logger, onError: () => void): WorkerLogger {
  return new WorkerLogger(() => (_level, _message, metadata) => {
    const error = metadata?.error ?? metadata?.fatalError
    // The task list logs a job's own failure, with the original error.
    if (!error || metadata?.failure) return
    logger.warn({ error: describeError(error) }, 'job queue error')
    onError()
  })
}

/** Runs until `closed` resolves or a queue query fails, and returns the id that owns its locks. */
async function runUntilStopped(
  options: RunnerOptions,
  logger: Logger,
  closed: Promise<unknown>,
): Promise<string> {
  const events: WorkerEvents = new EventEmitter()
  const lockOwnerId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id))
  })
  const failure = new AbortController()
  const failed = once(failure.signal, 'abort')
  const reportFailure = (): void => failure.abort()
  events.once('pool:fatalError', reportFailure)
  registerQueueNudges(events)
  // The library only logs a failed fetch, yet caches a failure of the first and never recovers.
  const runner = await run({
    ...options,
    events,
    logger: createWorkerLogger(logger, reportFailure),
  })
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
      lockOwnerId = await runUntilStopped(options, logger, closed)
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
    noHandleSignals: true,
    // Without batching, a result that cannot be recorded is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0, localQueue: LOCAL_QUEUE } },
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
