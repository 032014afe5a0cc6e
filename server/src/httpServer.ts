import { once } from 'node:events'
import http from 'node:http'
import type { AddressInfo } from 'node:net'

import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time.ts'

/** A 20 MB upload takes 44 minutes on a mobile plan that is throttled to 64 kbit/s. */
const REQUEST_TIMEOUT_MS = HOUR_MS
const INACTIVITY_TIMEOUT_MS = 2 * MINUTE_MS
/** Above the idle timeout of common proxies, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS
const DRAIN_TIMEOUT_MS = 25 * SECOND_MS

export type ListenAddress = { host: string; port: number }

export type RunningServer = {
  /** The bound port, which the system chooses when the requested one is 0. */
  port: number
  /** Stops accepting connections, and gives running requests 25 s to finish. */
  close: () => Promise<void>
}

export async function startHttpServer(
  listener: http.RequestListener,
  { host, port }: ListenAddress,
): Promise<RunningServer> {
  const server = http.createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => {
      const { socket } = request
      // `server.close` ends only the keep-alive connections that are idle at that moment.
      response.once('finish', () => {
        if (!server.listening) socket.destroySoon()
      })
      listener(request, response)
    },
  )
  server.setTimeout(INACTIVITY_TIMEOUT_MS)
  await once(server.listen(port, host), 'listening')

  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS)
      await once(server.close(), 'close')
      clearTimeout(drainTimer)
    },
  }
}
