import { finished } from 'node:stream'

import type { Response } from 'express'

import type { HttpDependencies } from '../../http/route.ts'
import { describeError } from '../../logger.ts'
import { SECOND_MS } from '../../time.ts'
import type { MemberSession } from '../auth/authenticateMember.ts'
import { isPushEnabled, isSessionRevoked } from './service.ts'
import type { StreamEvent } from './streamEvents.ts'

const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS

const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream; charset=utf-8',
  // A proxy that buffers the stream would hold events back.
  'X-Accel-Buffering': 'no',
  // An ended stream leaves no idle socket for a shutdown to wait for.
  Connection: 'close',
}

/** Sends the caller's events until the client, its token, its session or the server ends. */
export function openPushStream(
  dependencies: HttpDependencies,
  caller: MemberSession,
  response: Response,
): void {
  const { streamHub, logger, getCurrentTime } = dependencies

  function writeFrame(frame: string): void {
    if (!response.writableEnded) response.write(`${frame}\n\n`)
  }

  function writeEvent(name: string, data: object): void {
    writeFrame(`event: ${name}\ndata: ${JSON.stringify(data)}`)
  }

  function closeStream(): void {
    response.end()
  }

  async function forwardEvent(event: StreamEvent): Promise<void> {
    if (event.type === 'sync') writeEvent('sync', {})
    if (event.type === 'message' && (await isPushEnabled(dependencies, caller))) {
      writeEvent('message', {
        messageId: event.messageId,
        organizationName: event.organizationName,
      })
    }
    if (event.type === 'sessionsRevoked' && (await isSessionRevoked(dependencies, caller))) {
      closeStream()
    }
  }

  function handleEvent(event: StreamEvent): void {
    forwardEvent(event).catch((error: unknown) => {
      logger.warn({ error: describeError(error) }, 'stream event failed')
      // The client reconnects, which authenticates it again, and then syncs.
      closeStream()
    })
  }

  response.writeHead(200, STREAM_HEADERS)
  writeFrame(': connected')

  const tokenLifetimeMs = caller.accessTokenExpiresAt.getTime() - getCurrentTime().getTime()
  const expiryTimer = setTimeout(closeStream, tokenLifetimeMs)
  const heartbeatTimer = setInterval(() => writeFrame(': heartbeat'), HEARTBEAT_INTERVAL_MS)
  const unsubscribe = streamHub.subscribe(caller.profileId, {
    onEvent: handleEvent,
    onClose: closeStream,
  })
  finished(response, () => {
    clearTimeout(expiryTimer)
    clearInterval(heartbeatTimer)
    unsubscribe()
  })
  // A revocation between authentication and subscription reached no subscriber.
  handleEvent({ type: 'sessionsRevoked', profileId: caller.profileId })
}
