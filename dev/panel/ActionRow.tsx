import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

type Props = {
  label: string
  hint: string
  buttonLabel: string
  isDisabled?: boolean
  /** A returned text replaces `hint`. */
  onClick: () => Promise<string | void>
}

/** A button for a server call, with the call's result or error under the label. */
export function ActionRow({ label, hint, buttonLabel, isDisabled, onClick }: Props): ReactElement {
  const { mutate, data, error, isPending } = useMutation({ mutationFn: onClick })

  return (
    <div className="panel-row">
      <div className="panel-description">
        {label}
        <p role="status" className={error ? 'panel-error' : undefined}>
          {error?.message ?? data ?? hint}
        </p>
      </div>
      <button className="panel-button" disabled={isDisabled || isPending} onClick={() => mutate()}>
        {buttonLabel}
      </button>
    </div>
  )
}
