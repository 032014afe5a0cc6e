import type { ErrorCode } from './generated/client'

/** A 4xx response. `message` is the server's text for the member. */
export class ApiError extends Error {
  override name = 'ApiError'
  readonly status: number
  /** Null when the body is not an API error, as with a proxy's HTML page. */
  readonly code: ErrorCode | null

  constructor(status: number, code: ErrorCode | null, message: string) {
    super(message)
    this.status = status
    this.code = code
  }
}

type UnreachableReason = 'network' | 'timeout' | 'serverError' | 'invalidResponse'

/** No usable response arrived. The server may or may not have processed the request. */
export class UnreachableError extends Error {
  override name = 'UnreachableError'
  readonly reason: UnreachableReason

  constructor(reason: UnreachableReason, cause?: unknown) {
    super(`The API is unreachable: ${reason}`, { cause })
    this.reason = reason
  }
}

/** The session in which an operation started is over. Its result must be discarded. */
export class SessionEndedError extends Error {
  override name = 'SessionEndedError'
  override message = 'The session has ended'
}

/** The caller aborted the request through its signal. */
export class CancelledError extends Error {
  override name = 'CancelledError'
  override message = 'The request was cancelled'
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}

/** Whether the same request can succeed later without a change. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 408 || error.status === 429
  return error instanceof UnreachableError
}
