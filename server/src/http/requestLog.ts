import { randomUUID } from 'node:crypto'

import type { RequestHandler } from 'express'

import type { Logger } from '../logger.ts'
import type { Route } from './route.ts'

/** The status that nginx logs when the client disconnects before the response. */
const CLIENT_CLOSED_STATUS = 499

declare module 'express-serve-static-core' {
  interface Locals {
    requestId: string
    route?: Route
  }
}

/** Logs the route pattern, never the URL, which holds ids and member references. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID()
    const startTimeMs = performance.now()
    response.locals.requestId = requestId
    response.setHeader('X-Request-Id', requestId)
    response.once('close', () => {
      logger.info({
        requestId,
        method: request.method,
        route: response.locals.route?.path,
        status: response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS,
        durationMs: Math.round(performance.now() - startTimeMs),
      })
    })
    next()
  }
}
