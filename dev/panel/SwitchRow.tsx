import type { ReactElement } from 'react'

type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void }

/** A labelled switch. */
export function SwitchRow({ label, isOn, onChange }: Props): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <input
        className="panel-switch"
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  )
}
