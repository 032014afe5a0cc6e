import { REQUEST_TIMEOUT_MS } from '@/config/networkPolicy'

import { CancelledError, UnreachableError } from './errors'

/**
 * Runs a network operation that is aborted when `cancelSignal` is, or after 30 s without a call of
 * `resetTimeout`. On a phone an abort rejects with a plain error, so the signals tell the cause.
 */
export async function runWithTimeout<Result>(
  cancelSignal: AbortSignal | null | undefined,
  operation: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (cancelSignal?.aborted) throw new CancelledError()
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS)

  function resetTimeout(): void {
    clearTimeout(timer)
    timer = setTimeout(abort, REQUEST_TIMEOUT_MS)
  }

  cancelSignal?.addEventListener('abort', abort)
  try {
    return await operation(controller.signal, resetTimeout)
  } catch (error) {
    if (cancelSignal?.aborted) throw new CancelledError()
    throw new UnreachableError(controller.signal.aborted ? 'timeout' : 'network', error)
  } finally {
    clearTimeout(timer)
    cancelSignal?.removeEventListener('abort', abort)
  }
}
