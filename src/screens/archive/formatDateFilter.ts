import { i18n } from '@/i18n'
import { formatShortDate } from '@/i18n/formatDate'
import { getStartOfDay } from '@/services/messages/calendar'
import type { DateFilter } from '@/services/search/archiveFilter'

export function formatDateFilter(dateFilter: DateFilter | null): string {
  if (dateFilter === null) return i18n.t('archive.anyDate')
  if (typeof dateFilter === 'string') return i18n.t(`archive.presets.${dateFilter}`)
  const firstDay = formatShortDate(getStartOfDay(dateFilter.firstDay))
  const lastDay = formatShortDate(getStartOfDay(dateFilter.lastDay))
  return firstDay === lastDay ? firstDay : i18n.t('archive.dateRange', { firstDay, lastDay })
}
