import pg from 'pg'

import { describeError, type Logger } from '../logger.ts'

const RECONNECT_DELAY_MS = 1_000

export type ListenerOptions = {
  databaseUrl: string
  channel: string
  logger: Logger
  onNotification: (payload: string) => void
  /** Called once listening again; notifications sent in between are lost. */
  onReconnect: () => void
}

export type Listener = { close: () => Promise<void> }

/** Holds a `LISTEN` connection and reopens it whenever it ends. */
export async function startListener(options: ListenerOptions): Promise<Listener> {
  let client: pg.Client
  let reconnectTimer: NodeJS.Timeout | undefined
  let isClosed = false

  function logError(error: unknown): void {
    options.logger.warn({ error: describeError(error) }, 'database listener disconnected')
  }

  function scheduleReconnect(): void {
    if (isClosed) return
    reconnectTimer = setTimeout(
      () => void connect().then(options.onReconnect, logError),
      RECONNECT_DELAY_MS,
    )
    reconnectTimer.unref()
  }

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: options.databaseUrl, keepAlive: true })
    client.on('error', logError)
    client.on('notification', ({ payload = '' }) => options.onNotification(payload))
    // 'end' also follows a failed connection attempt.
    client.once('end', scheduleReconnect)
    await client.connect()
    await client.query(`listen ${pg.escapeIdentifier(options.channel)}`)
  }

  await connect()
  return {
    close: async () => {
      isClosed = true
      clearTimeout(reconnectTimer)
      await client.end()
    },
  }
}
