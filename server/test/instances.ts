import supertest from 'supertest'
import { onTestFinished } from 'vitest'

import { openDatabase } from '../src/db/database.ts'
import type { Dependencies } from '../src/dependencies.ts'
import { startServer } from '../src/server.ts'
import { dependencies } from './server.ts'
import { startTcpProxy } from './tcpProxy.ts'

const QUERY_TIMEOUT_MS = 2_000

/** Returns dependencies that reach the test file's database through `proxy`. */
export async function openProxiedDatabase() {
  const proxy = await startTcpProxy(dependencies.settings.databaseUrl)
  const url = new URL(proxy.url)
  url.searchParams.set('query_timeout', String(QUERY_TIMEOUT_MS))
  const database = openDatabase(url.href, dependencies.logger)
  onTestFinished(database.close)
  return { proxy, database, settings: { ...dependencies.settings, databaseUrl: url.href } }
}

/** Starts a further, complete instance on the test file's database, for the current test. */
export async function startInstance(overrides: Partial<Dependencies> = {}) {
  const server = await startServer(
    { ...dependencies, ...overrides },
    { host: '127.0.0.1', port: 0 },
  )
  let closed: Promise<void> | undefined
  const close = () => (closed ??= server.close())
  onTestFinished(close)

  const url = `http://127.0.0.1:${server.port}`
  const createClient = (token = '') => supertest.agent(url).auth(token, { type: 'bearer' })
  return { url, createClient, close }
}
