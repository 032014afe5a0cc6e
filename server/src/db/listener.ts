import pg from 'pg'

import { describeError, type Logger } from '../logger.ts'
import { SECOND_MS } from '../time.ts'
import { getConnectionConfig } from './connection.ts'

const RECONNECT_DELAY_MS = SECOND_MS
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS

export type ListenerOptions = {
  databaseUrl: string
  channel: string
  logger: Logger
  onNotification: (payload: string) => void
  /** Called once listening again; notifications sent in between are lost. */
  onReconnect: () => void
}

export type Listener = { close: () => Promise<void> }

/** Holds a `LISTEN` connection and reopens it whenever it ends or stops answering. */
export async function startListener(options: ListenerOptions): Promise<Listener> {
  let client: pg.Client
  let reconnectTimer: NodeJS.Timeout | undefined
  let isClosed = false

  function logError(error: unknown): void {
    if (isClosed) return
    options.logger.warn({ error: describeError(error) }, 'database listener disconnected')
  }

  function disconnect(error: unknown): Promise<void> {
    logError(error)
    return client.end()
  }

  function scheduleReconnect(): void {
    if (isClosed) return
    reconnectTimer = setTimeout(
      () => void connect().then(options.onReconnect, disconnect),
      RECONNECT_DELAY_MS,
    )
  }

  async function connect(): Promise<void> {
    client = new pg.Client(getConnectionConfig(options.databaseUrl))
    client.on('error', logError)
    client.on('notification', ({ payload = '' }) => options.onNotification(payload))
    // A connection that only receives would never notice that its peer has gone.
    const heartbeatTimer = setInterval(
      () => void client.query('select').catch(logError),
      HEARTBEAT_INTERVAL_MS,
    )
    // 'end' also follows a failed connection attempt.
    client.once('end', () => {
      clearInterval(heartbeatTimer)
      scheduleReconnect()
    })
    await client.connect()
    await client.query(`listen ${pg.escapeIdentifier(options.channel)}`)
  }

  async function close(): Promise<void> {
    isClosed = true
    clearTimeout(reconnectTimer)
    await client.end()
  }

  try {
    await connect()
  } catch (error) {
    await close()
    throw error
  }
  return { close }
}
