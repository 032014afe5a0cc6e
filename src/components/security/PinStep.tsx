import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useInlineError } from '@/hooks/useInlineError'

import type { ButtonProps } from '../Button'
import { PinPad } from '../PinPad'
import { StepLayout } from './StepLayout'

type Props = {
  title?: string
  text: string
  /** A rejection shows above the keys. */
  onSubmit: (pin: string) => Promise<unknown>
  secondaryAction?: ButtonProps
}

/** Takes the account's PIN for a check on the server. */
export function PinStep({ title, text, onSubmit, secondaryAction }: Props): ReactNode {
  const { t } = useTranslation()
  const { errorText, catchError } = useInlineError()
  return (
    <StepLayout secondaryAction={secondaryAction}>
      <PinPad
        icon="lock-outline"
        title={title ?? t('auth.pinTitle')}
        text={text}
        error={errorText}
        onComplete={(pin) => catchError(() => onSubmit(pin))}
      />
    </StepLayout>
  )
}
