import { getRetryDelayMs } from '@/config/outboxPolicy'
import { i18n } from '@/i18n'
import { ApiError, isTransientError } from '@/sdk/errors'
import { updateOutboxItem, type OutboxItem, type SendFailure } from '@/store/outboxStore'

import { reportError } from '../diagnostics/reportError'
import { trackEvent } from '../diagnostics/usageEvents'

/** A failure that the phone detects before it asks the server. */
export class UnsendableError extends Error {
  override name = 'UnsendableError'
  readonly failure: SendFailure

  constructor(failure: SendFailure) {
    super(`The Outbox item cannot be sent: ${failure.reason}`)
    this.failure = failure
  }
}

function classifyError(error: unknown): SendFailure {
  if (error instanceof UnsendableError) return error.failure
  if (isTransientError(error)) return { reason: 'interrupted' }
  if (!(error instanceof ApiError)) return { reason: 'unexpected' }
  if (error.code === null) return { reason: 'blocked' }
  if (error.code === 'connection_revoked') return { reason: 'connectionRevoked' }
  return { reason: 'refused', serverMessage: error.message }
}

/** Sets the item to `failed`. Only an interruption is retried automatically. */
export function recordFailure(item: OutboxItem, error: unknown): void {
  const failure = classifyError(error)
  const failureCount = item.failureCount + 1
  const delayMs = failure.reason === 'interrupted' ? getRetryDelayMs(failureCount) : null
  const nextRetryAt = delayMs === null ? null : Date.now() + delayMs
  updateOutboxItem(item.id, { status: 'failed', failure, failureCount, nextRetryAt })

  if (failure.reason === 'unexpected') reportError(error)
  if (nextRetryAt === null) trackEvent('message_send_failed')
}

export function getFailureText(failure: SendFailure): string {
  if (failure.reason === 'refused') return failure.serverMessage
  if (failure.reason === 'fileAltered')
    return i18n.t('outbox.failures.fileAltered', { fileName: failure.fileName })
  return i18n.t(`outbox.failures.${failure.reason}`)
}
