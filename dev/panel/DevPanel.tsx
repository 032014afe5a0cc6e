import type { ReactElement } from 'react'

import { DeviceSection } from './DeviceSection'
import { NotificationsSection } from './NotificationsSection'

import './panel.css'

/** The controls beside the app. Each section is a component that renders a `PanelSection`. */
export function DevPanel({ onClose }: { onClose?: () => void }): ReactElement {
  return (
    <div className="panel">
      <header>
        <div>
          <h1>Dev panel</h1>
          <p>Siegelpost on a simulated phone</p>
        </div>
        {onClose && (
          <button className="panel-button" aria-label="Close dev panel" onClick={onClose}>
            Close
          </button>
        )}
      </header>
      <DeviceSection />
      <NotificationsSection />
    </div>
  )
}
