/** Limits a JSON request as a whole, and a file transfer's time without progress. */
export const REQUEST_TIMEOUT_MS = 30_000

/** An access token this close to its expiry is refreshed first, so that no upload is repeated. */
export const TOKEN_EXPIRY_MARGIN_MS = 60_000

/** Validating and storing one page must not block the JavaScript thread noticeably. */
export const FEED_PAGE_SIZE = 250

/** Message updates that are sent concurrently and stored together, at one pass over the mailbox. */
export const MUTATION_BATCH_SIZE = 20

const MIN_RECONNECT_DELAY_MS = 1_000
const MAX_RECONNECT_DELAY_MS = 30_000

export function getReconnectDelayMs(failureCount: number): number {
  return Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS)
}
