import { once } from 'node:events'
import net from 'node:net'

import { onTestFinished } from 'vitest'

const POSTGRESQL_PORT = 5432

/** Starts a proxy to `targetUrl` on loopback for the current test, to simulate its outage. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl)
  const sockets = new Set<net.Socket>()
  let state: 'forwarding' | 'disconnected' | 'stalled' = 'forwarding'

  function trackSocket(socket: net.Socket) {
    sockets.add(socket)
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket))
  }

  function closeSockets() {
    sockets.forEach((socket) => socket.destroy())
  }

  function forwardConnection(client: net.Socket) {
    const upstream = net.connect({
      host: target.hostname,
      port: Number(target.port || POSTGRESQL_PORT),
      noDelay: true,
    })
    trackSocket(upstream)
    client.pipe(upstream).pipe(client)
    client.on('close', () => upstream.destroy())
    upstream.on('close', () => client.end())
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    trackSocket(client)
    if (state === 'forwarding') forwardConnection(client)
    if (state === 'disconnected') client.resetAndDestroy()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => {
    server.close()
    closeSockets()
  })

  const url = new URL(targetUrl)
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`
  return {
    url: url.href,
    /** Closes every connection and resets new ones, like a stopped service. */
    disconnect() {
      state = 'disconnected'
      closeSockets()
    },
    /** Keeps connections open without an answer, like a network that drops every packet. */
    stall() {
      state = 'stalled'
      sockets.forEach((socket) => socket.unpipe())
    },
    /** Forwards new connections again. Stalled ones stay silent, as after a failover. */
    restore() {
      state = 'forwarding'
    },
  }
}
