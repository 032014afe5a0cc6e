import { sql } from 'drizzle-orm'
import { Logger, runOnce } from 'graphile-worker'

import { createTaskList, jobs } from '../src/jobs/taskList.ts'
import { dependencies } from './server.ts'

/** Runs the queued jobs that are due by the server's clock, which `advanceClock` moves. */
export async function runDueJobs() {
  await dependencies.database.queryAsSystem((transaction) =>
    transaction.execute(sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs where run_at <= ${dependencies.getCurrentTime()}`),
  )
  await runOnce({
    connectionString: dependencies.settings.databaseUrl,
    taskList: createTaskList(dependencies, jobs),
    logger: new Logger(() => () => {}),
    noHandleSignals: true,
  })
}
