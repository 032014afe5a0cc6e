import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useInlineError } from '@/hooks/useInlineError'
import { hasErrorCode, UnreachableError } from '@/sdk/errors'
import { isWeakPin, savePin } from '@/services/auth/pin'

import { EmptyState } from '../EmptyState'
import { PinPad } from '../PinPad'
import { StepLayout } from './StepLayout'

type Step = { name: 'choose' } | { name: 'repeat' | 'unconfirmed'; pin: string }

type Props = {
  title: string
  /** Absent for the account's first PIN. */
  currentPin?: string
  onSaved?: () => void
}

/** Has the member choose and repeat a PIN, and saves it. */
export function NewPinStep({ title, currentPin, onSaved }: Props): ReactNode {
  const { t } = useTranslation()
  const [step, setStep] = useState<Step>({ name: 'choose' })
  const { errorText, showErrorText, clearErrorText, catchError } = useInlineError()
  const restartChoice = (): void => setStep({ name: 'choose' })

  function choosePin(pin: string): void {
    if (isWeakPin(pin)) return showErrorText(t('security.weakPin'))
    clearErrorText()
    setStep({ name: 'repeat', pin })
  }

  async function submitPin(pin: string): Promise<void> {
    try {
      await savePin(pin, currentPin)
      onSaved?.()
    } catch (error) {
      if (error instanceof UnreachableError) return setStep({ name: 'unconfirmed', pin })
      restartChoice()
      if (currentPin || !hasErrorCode(error, 'invalid_pin')) throw error
      showErrorText(t('onboarding.pinAlreadySet'))
    }
  }

  async function checkRepetition(pin: string, repeatedPin: string): Promise<void> {
    if (repeatedPin === pin) return catchError(() => submitPin(pin))
    restartChoice()
    showErrorText(t('security.pinMismatch'))
  }

  switch (step.name) {
    case 'choose':
      return (
        <StepLayout>
          <PinPad
            icon="lock-plus-outline"
            title={title}
            text={t('security.newPinText')}
            error={errorText}
            onComplete={choosePin}
          />
        </StepLayout>
      )
    case 'repeat':
      // The key discards half-typed digits when the step changes.
      return (
        <StepLayout
          key={step.name}
          secondaryAction={{ label: t('security.chooseDifferentPin'), onPress: restartChoice }}
        >
          <PinPad
            icon="lock-check-outline"
            title={t('security.repeatPinTitle')}
            text={t('security.repeatPinText')}
            onComplete={(repeatedPin) => checkRepetition(step.pin, repeatedPin)}
          />
        </StepLayout>
      )
    case 'unconfirmed':
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('security.pinUnconfirmedTitle')}
          text={t('errors.unreachable')}
          primaryAction={{
            label: t('common.retry'),
            onPress: () => catchError(() => submitPin(step.pin)),
          }}
        />
      )
  }
}
