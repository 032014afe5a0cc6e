import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { devQueryClient } from './devApi'
import { DeviceSection } from './DeviceSection'
import { MailSection } from './MailSection'
import { MemberSection } from './MemberSection'
import { NotificationsSection } from './NotificationsSection'
import { OrganizationSection } from './OrganizationSection'

import './panel.css'
import './serverSections.css'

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
      <QueryClientProvider client={devQueryClient}>
        <MemberSection />
        <MailSection />
        <OrganizationSection />
      </QueryClientProvider>
      <DeviceSection />
      <NotificationsSection />
    </div>
  )
}
