import type { ReactElement, ReactNode } from 'react'

type Props = {
  label: string
  value: string
  maxLength?: number
  onChange: (value: string) => void
  children?: ReactNode
}

/** A labelled text field, with `children` beside it. */
export function TextRow({ label, onChange, children, ...inputProps }: Props): ReactElement {
  return (
    <div className="panel-row panel-text-row">
      <label>
        {label}
        <input
          {...inputProps}
          className="panel-input"
          autoCapitalize="none"
          spellCheck={false}
          onChange={(event) => onChange(event.target.value)}
        />
      </label>
      {children}
    </div>
  )
}
