import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export type ListRowContentProps = {
  title: string
  /** A caption above the title, such as "To". */
  overline?: string
  /** A string, or strings mixed with nested Text and Icon. */
  subtitle?: ReactNode
  value?: string
  icon?: IconName
  /** An Avatar or IconTile. */
  leading?: ReactNode
  /** A non-interactive node after the text, such as a StatusChip. */
  accessory?: ReactNode
  hasChevron?: boolean
  tone?: 'danger'
  titleLineCount?: number
}

/** The cells of a ListRow. */
export function ListRowContent({
  title,
  overline,
  subtitle,
  value,
  icon,
  leading,
  accessory,
  hasChevron,
  tone,
  titleLineCount,
}: ListRowContentProps): ReactNode {
  const hasCaption = Boolean(subtitle) || Boolean(overline)

  return (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      {leading ? <View className="py-[3px]">{leading}</View> : null}
      <View className={`flex-1 ${hasCaption ? '' : 'py-1'}`}>
        {overline ? (
          <Text variant="caption" tone="muted">
            {overline}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            weight={leading ? 'semibold' : 'regular'}
            tone={tone}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          {value ? (
            <Text variant="caption" tone="muted">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory ? <View className="max-w-[40%]">{accessory}</View> : null}
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  )
}
