import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { ButtonProps } from '@/components/Button'
import { PinPad } from '@/components/PinPad'
import { StepLayout } from '@/components/security/StepLayout'
import { isBiometric, useDeviceAuthenticator } from '@/hooks/useDeviceAuthenticator'
import { useInlineError } from '@/hooks/useInlineError'
import { startBiometricPrompts, unlockWithBiometrics } from '@/services/lock/deviceUnlock'
import { getRemainingAttemptCount, unlockWithPin } from '@/services/lock/pinUnlock'
import { biometricsEnabledStore } from '@/store/lockStore'

/** Unlocks with the PIN or, if the member has enabled them, with biometrics. */
export function UnlockPinPad({ secondaryAction }: { secondaryAction: ButtonProps }): ReactNode {
  const { t } = useTranslation()
  const { errorText, showErrorText, catchError } = useInlineError()
  const isBiometricsEnabled = biometricsEnabledStore.useStore((state) => state.value)
  const canUseBiometrics = isBiometric(useDeviceAuthenticator()) && isBiometricsEnabled
  useEffect(() => (canUseBiometrics ? startBiometricPrompts() : undefined), [canUseBiometrics])

  async function submitPin(pin: string): Promise<void> {
    const isUnlocked = await unlockWithPin(pin)
    if (!isUnlocked) showErrorText(t('lock.wrongPin', { count: getRemainingAttemptCount() }))
  }

  return (
    <StepLayout secondaryAction={secondaryAction}>
      <PinPad
        icon="lock-outline"
        title={t('auth.pinTitle')}
        text={t('lock.lockedText')}
        error={errorText}
        onComplete={(pin) => catchError(() => submitPin(pin))}
        onBiometricsPress={
          canUseBiometrics ? () => void catchError(unlockWithBiometrics) : undefined
        }
      />
    </StepLayout>
  )
}
