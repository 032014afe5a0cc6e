import { z } from 'zod'

import { ApiError, UnreachableError } from './errors'
import type { ErrorCode } from './generated/client'

// `code` is any string, because a newer server may have more codes than this app knows.
const ErrorBodySchema = z.object({ code: z.string(), message: z.string() })

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

export function createStatusError(status: number, bodyText = ''): ApiError | UnreachableError {
  if (status >= 500) return new UnreachableError('serverError')
  if (status < 400) return new UnreachableError('invalidResponse')
  const { data } = ErrorBodySchema.safeParse(parseJson(bodyText))
  if (!data) return new ApiError(status, null, `Status ${status} without an API error body`)
  return new ApiError(status, data.code as ErrorCode, data.message)
}

/** Returns the JSON of a 200, or undefined for a 204. A login page served as 200 is not a success. */
export function readResponseBody(status: number, bodyText: string): unknown {
  if (status === 204) return undefined
  const body = status === 200 ? parseJson(bodyText) : undefined
  if (body === undefined) throw createStatusError(status, bodyText)
  return body
}

export function validateResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body)
  if (!result.success) throw new UnreachableError('invalidResponse', result.error)
  return result.data
}
