import type { ErrorRequestHandler, Request } from 'express'

import { describeError, type Logger } from '../logger.ts'
import { UnavailableError } from '../unavailableError.ts'
import { ApiError, createValidationError, getErrorStatus, type ErrorBody } from './apiError.ts'
import { ERROR_CATALOG, type ErrorDefinition } from './errorCatalog.ts'
import { getRequestLocale } from './requestLocale.ts'
import { ORGANIZATION_PATH_PREFIX } from './route.ts'

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof UnavailableError) {
    return new ApiError('service_unavailable', {
      retryAfterSeconds: UNAVAILABLE_RETRY_AFTER_SECONDS,
    })
  }
  // Express throws this for a path parameter with invalid percent-encoding.
  if (error instanceof URIError) return createValidationError('', 'Expected a well-formed URL')
  return new ApiError('internal_error')
}

/** Phones lose their connection during transfers routinely, which is no failure of the server. */
function isClientDisconnect(error: unknown, request: Request): boolean {
  if (!(error instanceof Error) || !('code' in error)) return false
  return error === request.errored || error.code === 'ERR_STREAM_PREMATURE_CLOSE'
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires four parameters
  return (error: unknown, request, response, _next) => {
    if (isClientDisconnect(error, request)) {
      response.destroy()
      return
    }
    const { requestId, route } = response.locals
    const apiError = toApiError(error)
    const status = getErrorStatus(apiError.code, route?.access !== 'public')
    if (status >= 500) logger.error({ requestId, error: describeError(error) }, 'request failed')
    if (response.headersSent) {
      response.destroy()
      return
    }

    const { memberText }: ErrorDefinition = ERROR_CATALOG[apiError.code]
    const isMemberRequest = !request.path.startsWith(ORGANIZATION_PATH_PREFIX)
    const body: ErrorBody = {
      code: apiError.code,
      message:
        isMemberRequest && memberText ? memberText[getRequestLocale(request)] : apiError.message,
      issues: apiError.issues,
    }
    if (apiError.retryAfterSeconds) response.set('Retry-After', String(apiError.retryAfterSeconds))
    if (status === 401) response.set('WWW-Authenticate', 'Bearer')
    // Many clients read the response only after sending their whole body, so discard the rest.
    request.resume()
    response.removeHeader('Content-Disposition')
    response.status(status).type('json').json(body)
  }
}
