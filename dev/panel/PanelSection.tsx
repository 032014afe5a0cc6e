import type { ReactElement, ReactNode } from 'react'

type Props = { title: string; children: ReactNode }

/** A collapsible card that separates its children with dividers. */
export function PanelSection({ title, children }: Props): ReactElement {
  return (
    <details className="panel-section" open>
      <summary>{title}</summary>
      {children}
    </details>
  )
}
