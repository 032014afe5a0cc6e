import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BottomSheet } from '@/components/BottomSheet'
import { RadioRow } from '@/components/RadioRow'
import { SearchField } from '@/components/SearchField'
import { DATE_PRESETS, type DateFilter } from '@/services/search/archiveFilter'

import { DateRangeSheet } from './DateRangeSheet'
import { formatDateFilter } from './formatDateFilter'

type Props = {
  query: string
  dateFilter: DateFilter | null
  onQueryChange: (query: string) => void
  onDateFilterChange: (dateFilter: DateFilter | null) => void
}

/** The search field with its date filter. */
export function SearchBar({
  query,
  dateFilter,
  onQueryChange,
  onDateFilterChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState<'presets' | 'calendar' | null>(null)
  const dateLabel = formatDateFilter(dateFilter)
  const customRange = typeof dateFilter === 'string' ? null : dateFilter

  function applyDateFilter(nextFilter: DateFilter | null): void {
    setOpenSheet(null)
    onDateFilterChange(nextFilter)
  }

  return (
    <>
      <SearchField
        label={t('archive.search')}
        value={query}
        onChangeText={onQueryChange}
        action={{
          icon: dateFilter ? 'calendar-check' : 'calendar-outline',
          label: dateLabel,
          accessibilityLabel: t('archive.dateFilter', { label: dateLabel }),
          onPress: () => setOpenSheet('presets'),
        }}
      />
      <BottomSheet
        isVisible={openSheet === 'presets'}
        title={t('archive.dateTitle')}
        onDismiss={() => setOpenSheet(null)}
      >
        <View role="radiogroup" aria-label={t('archive.dateTitle')}>
          {[null, ...DATE_PRESETS].map((preset) => (
            <RadioRow
              key={preset ?? 'any'}
              title={formatDateFilter(preset)}
              isSelected={preset === dateFilter}
              onPress={() => applyDateFilter(preset)}
            />
          ))}
          <RadioRow
            title={t('archive.customRange')}
            subtitle={customRange ? dateLabel : undefined}
            isSelected={customRange !== null}
            onPress={() => setOpenSheet('calendar')}
          />
        </View>
      </BottomSheet>
      {openSheet === 'calendar' && (
        <DateRangeSheet
          initialRange={customRange}
          onSubmit={applyDateFilter}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  )
}
