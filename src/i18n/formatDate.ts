import { cacheByLocale } from './localeCache'

/** A Date, an ISO 8601 timestamp or epoch milliseconds. It is shown in the phone's time zone. */
type Timestamp = Date | string | number

const DAY_MS = 86_400_000
const DAYS_PER_WEEK = 7

const TIME = { hour: '2-digit', minute: '2-digit' } as const
const SHORT_DAY = { day: 'numeric', month: 'short' } as const
const LONG_DAY = { day: 'numeric', month: 'long' } as const

function createFormatter(options: Intl.DateTimeFormatOptions): (timestamp: Timestamp) => string {
  const getFormat = cacheByLocale((locale) => new Intl.DateTimeFormat(locale, options))
  return (timestamp) => getFormat().format(new Date(timestamp))
}

/** "08:12" */
export const formatTime = createFormatter(TIME)
/** "December 2026" */
export const formatMonth = createFormatter({ month: 'long', year: 'numeric' })
/** "18 Dec 2026" */
export const formatShortDate = createFormatter({ ...SHORT_DAY, year: 'numeric' })
/** "8 January 2027" */
export const formatLongDate = createFormatter({ ...LONG_DAY, year: 'numeric' })

const formatWeekday = createFormatter({ weekday: 'short' })
const formatShortDay = createFormatter(SHORT_DAY)
const formatExactTime = createFormatter({ ...TIME, second: '2-digit', timeZoneName: 'short' })

/** "8 January 2027, 08:12" */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatLongDate(timestamp)}, ${formatTime(timestamp)}`
}

/** "4 January 2027, 10:02:17 CET" */
export function formatExactDateTime(timestamp: Timestamp): string {
  return `${formatLongDate(timestamp)}, ${formatExactTime(timestamp)}`
}

function getDayIndex(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS
}

function getMonthIndex(date: Date): number {
  return date.getFullYear() * 12 + date.getMonth()
}

/** "08:12" today, "Wed" within a week, "18 Dec" this year or last month, else "18 Dec 2025". */
export function formatRowDate(timestamp: Timestamp, now = new Date()): string {
  const date = new Date(timestamp)
  const ageDays = getDayIndex(now) - getDayIndex(date)
  if (ageDays === 0) return formatTime(date)
  if (ageDays > 0 && ageDays < DAYS_PER_WEEK) return formatWeekday(date)

  const isCurrentYear = date.getFullYear() === now.getFullYear()
  const isPreviousMonth = getMonthIndex(now) - getMonthIndex(date) === 1
  return isCurrentYear || isPreviousMonth ? formatShortDay(date) : formatShortDate(date)
}

// `YYYY-MM-DD` parses as midnight UTC, so formatting in UTC keeps the day in every time zone.
const calendarFormatters = {
  short: createFormatter({ ...SHORT_DAY, timeZone: 'UTC' }),
  long: createFormatter({ ...LONG_DAY, timeZone: 'UTC' }),
  full: createFormatter({ ...LONG_DAY, year: 'numeric', timeZone: 'UTC' }),
}

/** Formats `YYYY-MM-DD` as "31 Jan" (short), "31 January" (long) or "31 January 2027" (full). */
export function formatCalendarDate(
  isoDate: string,
  style: keyof typeof calendarFormatters = 'full',
): string {
  return calendarFormatters[style](isoDate)
}
