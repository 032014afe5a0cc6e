import type { TaskList } from 'graphile-worker'

import type { Dependencies } from '../dependencies.ts'
import { describeError } from '../logger.ts'
import { accountJobs } from '../modules/account/jobs.ts'
import { cleanupJobs } from '../modules/cleanup/jobs.ts'
import { noticeJobs } from '../modules/notices/jobs.ts'
import { webhookJobs } from '../modules/webhooks/jobs.ts'
import type { Job } from './queue.ts'

export const jobs: Job<never>[] = [...accountJobs, ...noticeJobs, ...cleanupJobs, ...webhookJobs]

async function runJob(
  dependencies: Dependencies,
  job: Job<never>,
  payload: unknown,
): Promise<void> {
  try {
    // `enqueueJob` has checked the payload's type.
    await job.run(dependencies, payload as never)
  } catch (error) {
    dependencies.logger.warn({ job: job.name, error: describeError(error) }, 'job failed')
    // The queue stores the error's message, and the original one can quote personal data.
    throw new Error(`Job ${job.name} failed`)
  }
}

export function createTaskList(dependencies: Dependencies, selectedJobs: Job<never>[]): TaskList {
  return Object.fromEntries(
    selectedJobs.map((job) => [job.name, (payload: unknown) => runJob(dependencies, job, payload)]),
  )
}
