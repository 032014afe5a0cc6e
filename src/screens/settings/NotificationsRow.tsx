import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import {
  disableNotifications,
  enableNotifications,
  enableNotificationsInSystemSettings,
} from '@/services/push/notifications'
import { showError } from '@/services/toasts'
import { useMailboxStore } from '@/store/mailboxStore'

import { ToggleRow } from './ToggleRow'
import { useNotificationPermission } from './useNotificationPermission'

/** The notifications switch. It is on only while the system also grants the permission. */
export function NotificationsRow(): ReactNode {
  const { t } = useTranslation()
  const isPushEnabled = useMailboxStore((state) => state.profile?.pushEnabled ?? false)
  const { data: permission, refetch: refetchPermission } = useNotificationPermission()
  const [isDialogVisible, setIsDialogVisible] = useState(false)

  const { runAction: handleChange } = useAsyncAction(async (isEnabled: boolean) => {
    if (!isEnabled) return disableNotifications()
    if (permission === 'denied') return setIsDialogVisible(true)
    await enableNotifications().catch(showError)
    await refetchPermission()
  })

  function openSystemSettings(): void {
    setIsDialogVisible(false)
    enableNotificationsInSystemSettings().catch(showError)
  }

  return (
    <>
      <ToggleRow
        icon="bell-outline"
        title={t('settings.notifications')}
        subtitle={permission === 'denied' ? t('settings.notificationsBlocked') : undefined}
        hint={t('settings.notificationsHint')}
        value={isPushEnabled && permission === 'granted'}
        onValueChange={handleChange}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon="bell-off-outline"
        tone="warning"
        title={t('settings.allowNotificationsTitle')}
        text={t('settings.allowNotificationsText')}
        confirmLabel={t('common.openSettings')}
        onConfirm={openSystemSettings}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  )
}
