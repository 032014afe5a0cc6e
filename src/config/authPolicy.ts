export const PIN_LENGTH = 6

export const MAILED_CODE_LENGTH = 6

/** The server mails five codes an hour, so a resend waits until the first mail can have arrived. */
export const CODE_RESEND_DELAY_MS = 30_000
