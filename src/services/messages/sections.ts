import { i18n } from '@/i18n'
import { formatMonth } from '@/i18n/formatDate'
import type { Message } from '@/sdk/generated/client'

import { countDaysBetween, toCalendarDate } from './calendar'

function formatSection({ sentAt }: Message, today: string): string {
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7
  const ageDays = countDaysBetween(toCalendarDate(new Date(sentAt)), today)
  return ageDays <= daysSinceMonday ? i18n.t('inbox.thisWeek') : formatMonth(sentAt)
}

/**
 * Returns the title of the section that starts at `index`, or null inside a section. It reads two
 * messages only, so a list never groups the rows that are not on screen.
 */
export function getSectionTitle(messages: Message[], index: number, today: string): string | null {
  const message = messages[index]
  const previousMessage = messages[index - 1]
  if (!message) return null
  const title = formatSection(message, today)
  return previousMessage && formatSection(previousMessage, today) === title ? null : title
}
