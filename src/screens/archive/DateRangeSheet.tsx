import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Calendar } from 'react-native-paper-dates'

import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { getLanguage } from '@/i18n'
import { getStartOfDay, toCalendarDate } from '@/services/messages/calendar'
import type { DateRange } from '@/services/search/archiveFilter'

import { formatDateFilter } from './formatDateFilter'

const CALENDAR_HEIGHT_RATIO = 0.52

type Props = {
  initialRange: DateRange | null
  onSubmit: (range: DateRange) => void
  onDismiss: () => void
}

/** A calendar for choosing one day or a range. Mount it only while it is open. */
export function DateRangeSheet({ initialRange, onSubmit, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()
  const calendarHeight = useWindowDimensions().height * CALENDAR_HEIGHT_RATIO
  const [{ startDate, endDate }, setDates] = useState({
    startDate: initialRange ? getStartOfDay(initialRange.firstDay) : undefined,
    endDate: initialRange ? getStartOfDay(initialRange.lastDay) : undefined,
  })
  const range = startDate && {
    firstDay: toCalendarDate(startDate),
    lastDay: toCalendarDate(endDate ?? startDate),
  }

  // The calendar scrolls by itself, so it stays outside the sheet's scroll view.
  const footer = (
    <>
      <View className="-mx-4 overflow-hidden" style={{ height: calendarHeight }}>
        <Calendar
          mode="range"
          locale={getLanguage()}
          startWeekOnMonday
          startDate={startDate}
          endDate={endDate}
          onChange={setDates}
        />
      </View>
      <Button
        label={t('archive.applyRange')}
        isDisabled={!range}
        onPress={() => range && onSubmit(range)}
      />
    </>
  )

  return (
    <BottomSheet isVisible title={t('archive.customRange')} onDismiss={onDismiss} footer={footer}>
      <Text
        aria-live="polite"
        tone={range ? 'primary' : 'muted'}
        weight={range ? 'semibold' : 'regular'}
        className="px-3.5 pt-2"
      >
        {range ? formatDateFilter(range) : t('archive.chooseFirstDay')}
      </Text>
    </BottomSheet>
  )
}
