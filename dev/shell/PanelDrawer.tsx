import type { ReactElement } from 'react'

import { previewControls } from '../browser/previewControls'
import { usePreviewStore } from '../browser/previewStore'
import { DevPanel } from '../panel/DevPanel'

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal()
}

/** The dev panel of a narrow window, behind a handle that fits in the app's 16 px gutter. */
export function PanelDrawer(): ReactElement {
  const isOpen = usePreviewStore((state) => state.isPanelOpen)

  if (!isOpen) {
    return (
      <button
        className="panel-handle"
        aria-label="Open dev panel"
        title="Dev panel"
        onClick={() => previewControls.setPanelOpen(true)}
      />
    )
  }
  return (
    <dialog
      ref={showModal}
      className="panel-drawer"
      aria-label="Dev panel"
      onClose={() => previewControls.setPanelOpen(false)}
    >
      <DevPanel onClose={() => previewControls.setPanelOpen(false)} />
    </dialog>
  )
}
