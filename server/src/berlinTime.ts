import type { Locale } from './locale.ts'

// Documents state German time, whatever the time zone of the server or the reader.
const timeZone = 'Europe/Berlin'

function createFormatter(
  options: Intl.DateTimeFormatOptions,
): (instant: Date, locale: Locale) => string {
  const formats = {
    en: new Intl.DateTimeFormat('en-GB', { ...options, timeZone }),
    de: new Intl.DateTimeFormat('de-DE', { ...options, timeZone }),
  }
  return (instant, locale) => formats[locale].format(instant)
}

/** `8 January 2027` */
export const formatDate = createFormatter({ dateStyle: 'long' })

/** `8 January 2027 at 08:12:00 CET` */
export const formatDateTime = createFormatter({ dateStyle: 'long', timeStyle: 'long' })

/** `8 January 2027 at 08:12` */
export const formatDeadline = createFormatter({ dateStyle: 'long', timeStyle: 'short' })

// The Swedish date format is that of ISO 8601.
const isoDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone })

/** `2027-01-08` */
export function formatIsoDate(instant: Date): string {
  return isoDateFormat.format(instant)
}
