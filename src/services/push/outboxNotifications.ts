import { i18n } from '@/i18n'
import type { Unsubscribe } from '@/platform/system'
import { needsManualRetry, outboxStore } from '@/store/outboxStore'

import { dismissNotification, showNotification } from './localNotifications'

function showFailureNotification(itemId: string): void {
  showNotification({
    id: itemId,
    title: i18n.t('notifications.sendFailedTitle'),
    body: i18n.t('notifications.sendFailedText'),
    target: { kind: 'outbox' },
  })
}

/** Shows a notification without content while an Outbox item has no automatic retry left. */
export function startOutboxNotifications(): Unsubscribe {
  return outboxStore.useStore.subscribe((outbox, previous) => {
    for (const previousItem of previous.records.values()) {
      const item = outbox.records.get(previousItem.id)
      const hadFailed = needsManualRetry(previousItem)
      const hasFailed = item !== undefined && needsManualRetry(item)
      if (hasFailed && !hadFailed) showFailureNotification(previousItem.id)
      if (hadFailed && !hasFailed) dismissNotification(previousItem.id)
    }
  })
}
