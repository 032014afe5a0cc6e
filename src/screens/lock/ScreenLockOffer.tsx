import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { EmptyState } from '@/components/EmptyState'
import { ErrorText } from '@/components/ErrorText'
import { useDeviceAuthenticator } from '@/hooks/useDeviceAuthenticator'
import { useInlineError } from '@/hooks/useInlineError'
import { formatDateTime } from '@/i18n/formatDate'
import { unlockWithScreenLock } from '@/services/lock/deviceUnlock'

type Props = { resetEffectiveAt: string; onRememberPin: () => void }

/** Replaces the PIN pad while a reset that was requested on this phone is pending. */
export function ScreenLockOffer({ resetEffectiveAt, onRememberPin }: Props): ReactNode {
  const { t } = useTranslation()
  const { errorText, catchError } = useInlineError()
  const hasScreenLock = useDeviceAuthenticator() !== 'none'
  const unlockAction = {
    label: t('lock.unlockWithPasscode'),
    onPress: () => catchError(unlockWithScreenLock),
  }

  return (
    <EmptyState
      icon="timer-sand"
      title={t('auth.resetPendingTitle')}
      text={t('auth.resetPendingText', { time: formatDateTime(resetEffectiveAt) })}
      primaryAction={hasScreenLock ? unlockAction : undefined}
      secondaryAction={{ label: t('lock.rememberPin'), onPress: onRememberPin }}
    >
      <Banner
        isInline
        tone={hasScreenLock ? 'primary' : 'warning'}
        icon="cellphone-lock"
        text={t(hasScreenLock ? 'lock.passcodeHint' : 'lock.noPasscodeHint')}
      />
      <ErrorText message={errorText} className="text-center" />
    </EmptyState>
  )
}
