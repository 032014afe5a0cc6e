import { getPlatform } from '@/platform'
import type { NotificationTarget } from '@/platform/push'
import type { Unsubscribe } from '@/platform/system'
import { usePendingRouteStore } from '@/store/pendingRouteStore'

function openTarget(target: NotificationTarget): void {
  usePendingRouteStore.setState({
    route:
      target.kind === 'message'
        ? { name: 'Message', params: { messageId: target.payload.messageId } }
        : { name: 'Tabs', params: { screen: 'Sent' } },
  })
}

/** Opens a tapped notification's screen, once the member is signed in and the app is unlocked. */
export function startNotificationRouting(): Unsubscribe {
  return getPlatform().pushService.onNotificationPress(openTarget)
}
