import type { Message } from '@/sdk/generated/client'

import { getStartOfDay, toCalendarDate } from '../messages/calendar'

export const DATE_PRESETS = ['last30Days', 'last90Days', 'thisYear', 'lastYear'] as const

/** Both days are `YYYY-MM-DD` in the phone's time zone, and both are included. */
export type DateRange = { firstDay: string; lastDay: string }
export type DateFilter = (typeof DATE_PRESETS)[number] | DateRange

type ArchiveFilter = { folderId: string | null; dateFilter: DateFilter | null; today: string }

function toDateRange(dateFilter: DateFilter, today: string): DateRange {
  const year = getStartOfDay(today).getFullYear()
  switch (dateFilter) {
    case 'last30Days':
      return { firstDay: toCalendarDate(getStartOfDay(today, -30)), lastDay: today }
    case 'last90Days':
      return { firstDay: toCalendarDate(getStartOfDay(today, -90)), lastDay: today }
    case 'thisYear':
      return { firstDay: `${year}-01-01`, lastDay: `${year}-12-31` }
    case 'lastYear':
      return { firstDay: `${year - 1}-01-01`, lastDay: `${year - 1}-12-31` }
    default:
      return dateFilter
  }
}

function filterByDate(messages: Message[], { firstDay, lastDay }: DateRange): Message[] {
  const startTime = getStartOfDay(firstDay).toISOString()
  const endTime = getStartOfDay(lastDay, 1).toISOString()
  return messages.filter(({ sentAt }) => sentAt >= startTime && sentAt < endTime)
}

/** A null `folderId` or `dateFilter` matches every message. */
export function filterArchive(
  messages: Message[],
  { folderId, dateFilter, today }: ArchiveFilter,
): Message[] {
  const inFolder = folderId ? messages.filter((message) => message.folderId === folderId) : messages
  return dateFilter ? filterByDate(inFolder, toDateRange(dateFilter, today)) : inFolder
}
