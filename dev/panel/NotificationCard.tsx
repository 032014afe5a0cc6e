import type { ReactElement } from 'react'

import { lightColors } from '@/config/colors'
import type { LocalNotification } from '@/platform/push'

import { previewControls } from '../browser/previewControls'

import './notificationCard.css'

/** A notification as the system shows it; a click opens it in the app. */
export function NotificationCard({
  notification,
}: {
  notification: LocalNotification
}): ReactElement {
  return (
    <button
      className="notification-card"
      onClick={() => previewControls.openNotification(notification)}
    >
      <svg viewBox="0 0 38 38" aria-hidden>
        <rect width="38" height="38" rx="9" fill={lightColors.header} />
        <rect x="7" y="11" width="24" height="17" rx="2.5" fill={lightColors.onHeader} />
        <path d="m8 12 11 9 11-9" fill="none" stroke={lightColors.header} strokeWidth="1.4" />
        <circle cx="19" cy="20.5" r="3.6" fill={lightColors.accent} />
      </svg>
      <span>
        <strong>{notification.title}</strong>
        {notification.body}
      </span>
    </button>
  )
}
