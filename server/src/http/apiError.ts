import { z } from 'zod'

import { ERROR_CATALOG, type ErrorCode } from './errorCatalog.ts'

const IssueSchema = z.object({
  path: z.string().meta({ example: 'attachments.0.fileName' }),
  message: z.string(),
})

export const ErrorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_CATALOG) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    issues: z.array(IssueSchema).optional(),
  })
  .meta({ id: 'ErrorBody' })

export type Issue = z.infer<typeof IssueSchema>
export type ErrorBody = z.infer<typeof ErrorBodySchema>

type ApiErrorOptions = {
  /** Replaces the catalog's description on organization routes. */
  detail?: string
  issues?: Issue[]
  retryAfterSeconds?: number
}

/** A refusal that is part of the API contract. */
export class ApiError extends Error {
  override name = 'ApiError'
  readonly code: ErrorCode
  readonly issues?: Issue[]
  readonly retryAfterSeconds?: number

  constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
    super(options.detail ?? ERROR_CATALOG[code].description)
    this.code = code
    this.issues = options.issues
    this.retryAfterSeconds = options.retryAfterSeconds
  }
}

export function createValidationError(path: string, message: string): ApiError {
  return new ApiError('validation_failed', { issues: [{ path, message }] })
}

/** A wrong PIN fails authentication at sign-in (401), but leaves an existing session valid (403). */
export function getErrorStatus(code: ErrorCode, isAuthenticatedRoute: boolean): number {
  return code === 'invalid_pin' && !isAuthenticatedRoute ? 401 : ERROR_CATALOG[code].status
}
