import { ApiError, CancelledError, SessionEndedError, UnreachableError } from '@/sdk/errors'

import { trackEvent } from './usageEvents'

const EXPECTED_ERROR_TYPES = [ApiError, CancelledError, SessionEndedError, UnreachableError]

/** Counts and logs a defect. Only the error's name is logged: its message can quote a letter. */
export function reportError(error: unknown): void {
  if (error instanceof UnreachableError && error.reason === 'invalidResponse') {
    trackEvent('response_invalid')
  }
  if (EXPECTED_ERROR_TYPES.some((type) => error instanceof type)) return
  trackEvent('unexpected_error')
  console.error(`Unexpected ${error instanceof Error ? error.name : typeof error}`)
}
