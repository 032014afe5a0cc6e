import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'

import { formatDate } from '../../../src/berlinTime.ts'

/** The demo mailbox's dates are relative to the start of the process. */
export const SEED_TIME = new Date()

/** Returns a time in office hours, `dayOffset` days after `SEED_TIME`. */
export function getRelativeDate(dayOffset: number): Date {
  const distance = Math.abs(dayOffset)
  return set(addDays(SEED_TIME, dayOffset), {
    hours: 8 + (distance % 8),
    minutes: (distance * 17) % 60,
  })
}

/** `31. Januar 2027` */
export function formatRelativeDate(dayOffset: number): string {
  return formatDate(getRelativeDate(dayOffset), 'de')
}

export function getRelativeYear(dayOffset: number): number {
  return getRelativeDate(dayOffset).getFullYear()
}
