import type { Express } from 'express'

import { createApp } from './app.ts'
import { registerKeys } from './crypto/registerKeys.ts'
import type { Dependencies } from './dependencies.ts'
import { startHttpServer, type ListenAddress, type RunningServer } from './httpServer.ts'
import { jobs } from './jobs/taskList.ts'
import { startWorkerPool } from './jobs/workerPool.ts'
import { startStreamHub } from './modules/push/streamHub.ts'
import { webhookJobs } from './modules/webhooks/jobs.ts'

/** Webhooks have workers of their own, so that a slow endpoint delays no other job. */
const WORKER_POOLS = [
  { jobs: jobs.filter((job) => !webhookJobs.includes(job)), concurrency: 4 },
  { jobs: webhookJobs, concurrency: 32 },
]

export type ServerOptions = ListenAddress & {
  /** Returns the application to serve, such as one with further routes in front of `app`. */
  wrapApp?: (app: Express) => Express
}

/** Starts one instance: HTTP, streams and jobs. The caller closes `dependencies.database`. */
export async function startServer(
  dependencies: Dependencies,
  { wrapApp = (app) => app, ...address }: ServerOptions,
): Promise<RunningServer> {
  await registerKeys(dependencies)
  const streamHub = await startStreamHub(dependencies)
  const app = wrapApp(createApp({ ...dependencies, streamHub }))
  const httpServer = await startHttpServer(app, address).catch(async (error: unknown) => {
    await streamHub.close()
    throw error
  })
  const workerPools = WORKER_POOLS.map((options) => startWorkerPool(dependencies, options))

  return {
    port: httpServer.port,
    close: async () => {
      await Promise.all([httpServer, streamHub, ...workerPools].map((service) => service.close()))
    },
  }
}
