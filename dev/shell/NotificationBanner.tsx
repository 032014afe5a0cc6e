import { type ReactElement, useEffect, useState } from 'react'

import { usePreviewStore } from '../browser/previewStore'
import { NotificationCard } from '../panel/NotificationCard'

const BANNER_DURATION_MS = 5000

/** Shows the newest notification over the app for a few seconds. */
export function NotificationBanner(): ReactElement | null {
  const notifications = usePreviewStore((state) => state.notifications)
  const [expiredNotifications, setExpiredNotifications] = useState(notifications)
  const newestNotification = notifications.at(-1)

  useEffect(() => {
    const timer = setTimeout(() => setExpiredNotifications(notifications), BANNER_DURATION_MS)
    return () => clearTimeout(timer)
  }, [notifications])

  if (!newestNotification || expiredNotifications.includes(newestNotification)) return null
  return (
    <div
      key={newestNotification.id}
      className="notification-banner"
      role="status"
      aria-label="System notification"
    >
      <NotificationCard notification={newestNotification} />
    </div>
  )
}
