import type { z } from 'zod'

import { ApiError } from './apiError.ts'

/** Returns the parsed value, or throws `validation_failed` with one issue per invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const issues = result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message }))
  throw new ApiError('validation_failed', { issues })
}
