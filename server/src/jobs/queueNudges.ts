import type { WorkerEvents } from 'graphile-worker'

const NUDGE_DELAYS_MS = [10, 50, 250]

/**
 * Wakes a worker after each job of a named queue. The queue unlocks only once the batched result is
 * recorded, which no event announces, so its next job would otherwise wait for the poll interval.
 */
export function registerQueueNudges(events: WorkerEvents): void {
  let isStopping = false
  events.once('pool:gracefulShutdown', () => (isStopping = true))
  events.on('job:complete', ({ job, worker }) => {
    if (job.job_queue_id === null) return
    for (const delayMs of NUDGE_DELAYS_MS) {
      setTimeout(() => {
        // Nudging a released worker throws.
        if (!isStopping) worker.workerPool.nudge(1)
      }, delayMs)
    }
  })
}
