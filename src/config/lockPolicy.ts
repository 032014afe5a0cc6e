/** The time in the background after which the app locks, by the member's choice. */
export const LOCK_DELAYS_MS = { immediately: 0, oneMinute: 60_000, fiveMinutes: 300_000 }

export type LockDelay = keyof typeof LOCK_DELAYS_MS

/** Replaces the chosen delay while a picker, share sheet or system prompt is open. */
export const SYSTEM_UI_LOCK_DELAY_MS = LOCK_DELAYS_MS.fiveMinutes

/** Network time corrections move the wall clock back by less than this. */
export const CLOCK_TOLERANCE_MS = 2_000

export const MAX_WRONG_PIN_COUNT = 5
