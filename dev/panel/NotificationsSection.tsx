import type { ReactElement } from 'react'

import { usePreviewStore } from '../browser/previewStore'
import { NotificationCard } from './NotificationCard'
import { PanelSection } from './PanelSection'

/** The simulated phone's app icon badge and its undismissed notifications, newest first. */
export function NotificationsSection(): ReactElement {
  const { badgeCount, notifications } = usePreviewStore()

  return (
    <PanelSection title="Notification centre">
      <div className="panel-row">
        App icon badge <strong>{badgeCount}</strong>
      </div>
      {notifications.length === 0 && <p className="panel-row">No notifications</p>}
      {[...notifications].reverse().map((notification) => (
        <div key={notification.id}>
          <NotificationCard notification={notification} />
        </div>
      ))}
    </PanelSection>
  )
}
