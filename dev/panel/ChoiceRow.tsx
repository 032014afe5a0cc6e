import type { ReactElement } from 'react'

export type Choice<Value> = { value: Value; label: string }

type Props<Value> = {
  label: string
  choices: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A labelled segmented control. */
export function ChoiceRow<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <div className="panel-row" role="group" aria-label={label}>
      {label}
      <div className="panel-choices">
        {choices.map((choice) => (
          <button
            key={choice.label}
            type="button"
            aria-pressed={choice.value === value}
            onClick={() => onChange(choice.value)}
          >
            {choice.label}
          </button>
        ))}
      </div>
    </div>
  )
}
