/**
 * Wraps a call that presents a system sheet. The native modules reject a second call while the
 * sheet is open, as after a double tap; the wrapper resolves it to `ignoredResult` instead.
 */
export function ignoreConcurrentCalls<Arguments extends unknown[], Result>(
  presentSheet: (...args: Arguments) => Promise<Result>,
  ignoredResult: Result,
): (...args: Arguments) => Promise<Result> {
  let isPending = false
  return async (...args) => {
    if (isPending) return ignoredResult
    isPending = true
    try {
      return await presentSheet(...args)
    } finally {
      isPending = false
    }
  }
}
