import { customType } from 'drizzle-orm/pg-core'

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

/** Millisecond precision, so that a stored instant equals the JavaScript `Date` that was signed. */
export const INSTANT = { withTimezone: true, precision: 3 } as const
