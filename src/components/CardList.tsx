import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import type { ViewProps } from 'react-native'

import { Card } from './Card'
import { Divider } from './Divider'

/** A card of rows with a divider between each two. */
export function CardList({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement)

  return (
    <Card variant="unpadded" className={rows.length === 1 ? 'py-[3px]' : ''} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-3.5" />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
