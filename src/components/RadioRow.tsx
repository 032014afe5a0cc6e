import type { ReactNode } from 'react'

import { Icon } from './Icon'
import { ListRow } from './ListRow'
import type { ListRowContentProps } from './ListRowContent'

type Props = Pick<ListRowContentProps, 'title' | 'subtitle' | 'value' | 'icon' | 'leading'> & {
  isSelected: boolean
  onPress: () => void
}

/** One option of a single choice. */
export function RadioRow({ isSelected, ...rowProps }: Props): ReactNode {
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" />
  ) : (
    <Icon name="radiobox-blank" tone="outline" />
  )

  return <ListRow role="radio" isChecked={isSelected} accessory={indicator} {...rowProps} />
}
