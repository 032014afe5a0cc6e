import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/components/ConfirmDialog'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { formatShortDate } from '@/i18n/formatDate'
import type { Session } from '@/sdk/generated/client'
import { revokeSession } from '@/services/auth/deviceSessions'
import { showError, showToast } from '@/services/toasts'

/** One signed-in device. Any but the current one can be signed out. */
export function DeviceRow({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const name = session.deviceName ?? t('security.unknownDevice')
  const signInText = t('security.signedInOn', { date: formatShortDate(session.createdAt) })
  const activityText = t('security.lastActiveOn', { date: formatShortDate(session.lastUsedAt) })

  async function signOutDevice(): Promise<void> {
    await revokeSession(session.id)
    showToast({ type: 'success', text: t('security.deviceSignedOut') })
  }

  if (session.isCurrent) {
    return (
      <ListRow
        leading={<IconTile icon="cellphone-check" tone="success" />}
        title={name}
        subtitle={signInText}
      />
    )
  }
  return (
    <>
      <ListRow
        leading={<IconTile icon="cellphone" />}
        title={name}
        subtitle={`${signInText}\n${activityText}`}
        trailing={
          <IconButton
            icon="logout"
            tone="danger"
            label={t('security.signOutDevice', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="cellphone-remove"
        tone="danger"
        title={t('security.signOutDeviceTitle', { name })}
        text={t('security.signOutDeviceText')}
        confirmLabel={t('security.signOut')}
        onConfirm={() => signOutDevice().catch(showError)}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}
