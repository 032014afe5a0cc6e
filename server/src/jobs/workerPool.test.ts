import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test, vi } from 'vitest'

import { queryAsSystem } from '../../test/database.ts'
import { openProxiedDatabase } from '../../test/instances.ts'
import { dependencies, logLines } from '../../test/server.ts'
import { enqueueJob } from './queue.ts'
import { startWorkerPool } from './workerPool.ts'

function createJob(overrides = {}) {
  return { name: `job_${randomUUID()}`, run: vi.fn(), ...overrides }
}

function startWorkers(job, { settings, database } = dependencies) {
  const workerPool = startWorkerPool(
    { ...dependencies, settings, database },
    { jobs: [job], concurrency: 2 },
  )
  onTestFinished(workerPool.close)
}

function addJob(job, payload = {}) {
  return dependencies.database.runAsSystem((transaction) => enqueueJob(transaction, job, payload))
}

async function countQueuedJobs(job) {
  const rows = await queryAsSystem(
    sql`select id from graphile_worker.jobs where task_identifier = ${job.name}`,
  )
  return rows.length
}

test('runs each job once when two instances share the queue', async () => {
  const job = createJob()
  startWorkers(job)
  startWorkers(job)

  await Promise.all(Array.from({ length: 50 }, () => addJob(job)))

  await expect.poll(() => countQueuedJobs(job)).toBe(0)
  expect(job.run).toHaveBeenCalledTimes(50)
})

test('runs a scheduled job once when two instances share the queue', async () => {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date('2026-03-01T05:59:57Z'),
    shouldAdvanceTime: true,
  })
  onTestFinished(() => void vi.useRealTimers())
  const job = createJob({ schedule: '0 6 * * *' })

  startWorkers(job)
  startWorkers(job)

  await expect.poll(() => job.run).toHaveBeenCalled()
  await expect.poll(() => countQueuedJobs(job)).toBe(0)
  expect(job.run).toHaveBeenCalledOnce()
})

test('lets a running job finish when it closes', async () => {
  let finishJob
  const job = createJob({ run: vi.fn(() => new Promise((resolve) => (finishJob = resolve))) })
  const workerPool = startWorkerPool(dependencies, { jobs: [job], concurrency: 1 })
  await addJob(job)
  await expect.poll(() => job.run).toHaveBeenCalled()

  const closed = workerPool.close()
  finishJob()
  await closed

  expect(await countQueuedJobs(job)).toBe(0)
})

test.each([
  ['disconnect', 'job runner failed to start'],
  ['stall', 'job queue error'],
] as const)(
  'repeats a job whose result was lost in a database %s',
  async (failure, expectedLog) => {
    // The library traces the connection error of each worker that it stops.
    onTestFinished(vi.spyOn(console, 'trace').mockReturnValue().mockRestore)
    const proxied = await openProxiedDatabase()
    const job = createJob({ run: vi.fn().mockImplementationOnce(proxied.proxy[failure]) })
    startWorkers(job, proxied)
    logLines.length = 0
    await addJob(job)
    await expect.poll(() => logLines.join()).toContain(expectedLog)

    proxied.proxy.restore()

    await expect.poll(() => countQueuedJobs(job)).toBe(0)
    expect(job.run).toHaveBeenCalledTimes(2)
  },
)

test("logs neither a failed job's payload nor its error message", async () => {
  const job = createJob({ run: vi.fn().mockRejectedValue(new Error('secret message')) })
  startWorkers(job)

  await addJob(job, { id: 'secret payload' })

  await expect.poll(() => logLines.join()).toContain(job.name)
  expect(logLines.join()).not.toContain('secret')
})
