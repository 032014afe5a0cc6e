import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

const LABELS = { idle: 'Copy', pending: 'Copy', success: 'Copied', error: 'Not copied' }

/** Copies `text` to the clipboard. */
export function CopyButton({ text }: { text: string }): ReactElement {
  // Only the focused document may write, and beside the phone frame that is the outer page.
  const { mutate, status } = useMutation({
    mutationFn: () => window.parent.navigator.clipboard.writeText(text),
  })

  return (
    <button className="panel-button panel-secondary" onClick={() => mutate()}>
      {LABELS[status]}
    </button>
  )
}
