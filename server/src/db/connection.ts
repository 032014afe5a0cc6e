import pg from 'pg'

import { describeError, type Logger } from '../logger.ts'
import { SECOND_MS } from '../time.ts'

/** In a pool, this also bounds the wait for a free connection. */
export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS
/** Below the app's request timeout of 30 s, so that the app receives the 503. */
const QUERY_TIMEOUT_MS = 25 * SECOND_MS
/** After this, PostgreSQL releases the locks of an instance that has gone without closing. */
const ABANDONED_SESSION_TIMEOUT_MS = 30 * SECOND_MS

export function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Only in pipeline mode does a query timeout close the connection; otherwise it is reused.
    pipeline: true,
    statement_timeout: ABANDONED_SESSION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_SESSION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
  }
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...getConnectionConfig(databaseUrl), max: poolSize })
  // An 'error' event without a listener ends the process. The pool repeats those of idle clients.
  pool.on('error', () => {})
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ error: describeError(error) }, 'database connection lost')
    })
  })
  return pool
}
