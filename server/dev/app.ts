import { isIP } from 'node:net'

import cors from 'cors'
import express, { type Express, type Request, type RequestHandler } from 'express'

import { createErrorHandler } from '../src/http/errorHandler.ts'
import type { DevContext } from './routes/context.ts'
import { createMailRouter } from './routes/mails.ts'
import { createMemberRouter } from './routes/members.ts'
import { createOrganizationRouter } from './routes/organizations.ts'

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/
const PREFLIGHT_MAX_AGE_SECONDS = 600
/** A file of 20 MB in base64. */
const MAX_JSON_SIZE = '30mb'

function isLocalRequest({ socket, headers }: Request): boolean {
  const isSameMachine = socket.remoteAddress === socket.localAddress
  const hasLocalOrigin = !headers.origin || LOOPBACK_ORIGIN.test(headers.origin)
  // After DNS rebinding, a foreign page sends no Origin, but its domain name as the Host.
  const hostname = (headers.host ?? '').replaceAll(/:\d+$|[[\]]/g, '')
  return isSameMachine && hasLocalOrigin && (hostname === 'localhost' || isIP(hostname) > 0)
}

/** The dev routes hand out sessions and mailed codes without authentication. */
const requireLocalRequest: RequestHandler = (request, response, next) => {
  if (isLocalRequest(request)) return next()
  response.status(403).json({
    code: 'forbidden',
    message: '/dev accepts only requests from this machine and loopback origins.',
  })
}

/** Puts CORS for the browser preview and the `/dev` routes in front of `app`. */
export function createDevApp(context: DevContext, app: Express): Express {
  return express()
    .use(
      cors({
        origin: LOOPBACK_ORIGIN,
        exposedHeaders: ['Content-Disposition', 'Retry-After'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    )
    .use(
      '/dev',
      requireLocalRequest,
      express.json({ limit: MAX_JSON_SIZE }),
      createMailRouter(context),
      createMemberRouter(context),
      createOrganizationRouter(context),
      createErrorHandler(context.dependencies.logger),
    )
    .use(app)
}
