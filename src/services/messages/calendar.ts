const DAY_MS = 86_400_000

/** Returns the day of `date` in the phone's time zone, as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  const utcMidnight = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
  return utcMidnight.toISOString().slice(0, 10)
}

/** Both are `YYYY-MM-DD`. The result is negative when `endDate` is the earlier one. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS
}

/** Returns midnight in the phone's time zone, `offsetDays` after the `YYYY-MM-DD` date. */
export function getStartOfDay(calendarDate: string, offsetDays = 0): Date {
  const date = new Date(calendarDate)
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + offsetDays)
}
