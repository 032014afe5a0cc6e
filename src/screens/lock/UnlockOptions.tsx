import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { MAX_WRONG_PIN_COUNT } from '@/config/lockPolicy'
import { usePendingPinReset } from '@/hooks/usePendingPinReset'
import { pinHashStore, unconfirmedPinHashStore } from '@/store/authStores'
import { wrongPinCountStore } from '@/store/lockStore'

import { ScreenLockOffer } from './ScreenLockOffer'
import { UnlockPinPad } from './UnlockPinPad'

/** Shows the ways to unlock that are left: the PIN, the phone's screen lock, or only recovery. */
export function UnlockOptions({ onRecover }: { onRecover: () => void }): ReactNode {
  const { t } = useTranslation()
  const reset = usePendingPinReset()
  const isBlocked = wrongPinCountStore.useStore((state) => state.value >= MAX_WRONG_PIN_COUNT)
  const hasPinHash = pinHashStore.useStore((state) => state.value !== null)
  const hasUnconfirmedPinHash = unconfirmedPinHashStore.useStore((state) => state.value !== null)
  const [isPinRemembered, setIsPinRemembered] = useState(false)
  const canCheckPin = !isBlocked && (hasPinHash || hasUnconfirmedPinHash)

  if (reset?.isOwn && !(isPinRemembered && canCheckPin)) {
    return (
      <ScreenLockOffer
        resetEffectiveAt={reset.effectiveAt}
        onRememberPin={canCheckPin ? () => setIsPinRemembered(true) : onRecover}
      />
    )
  }

  const forgotPinAction = {
    label: t('auth.forgotPin'),
    onPress: reset?.isOwn ? () => setIsPinRemembered(false) : onRecover,
  }
  if (canCheckPin) return <UnlockPinPad secondaryAction={forgotPinAction} />
  return (
    <EmptyState
      icon="lock-alert-outline"
      tone={isBlocked ? 'danger' : 'primary'}
      title={t(isBlocked ? 'lock.blockedTitle' : 'lock.missingPinTitle')}
      text={t('lock.blockedText')}
      primaryAction={forgotPinAction}
    />
  )
}
