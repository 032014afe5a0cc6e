import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useInlineError } from '@/hooks/useInlineError'

import { EmptyState } from '../EmptyState'
import { ErrorText } from '../ErrorText'
import { Text } from '../Text'

type Props = {
  hint?: string
  /** A rejection of either handler shows above the buttons. */
  onReset: () => unknown
  onRememberPin: () => unknown
}

/** Explains the 72-hour PIN reset and offers to start it. */
export function PinResetOffer({ hint, onReset, onRememberPin }: Props): ReactNode {
  const { t } = useTranslation()
  const { errorText, catchError } = useInlineError()
  return (
    <EmptyState
      icon="lock-reset"
      title={t('auth.forgotPin')}
      text={t('auth.resetText')}
      primaryAction={{ label: t('auth.startReset'), onPress: () => catchError(onReset) }}
      secondaryAction={{ label: t('lock.rememberPin'), onPress: () => catchError(onRememberPin) }}
    >
      {hint ? (
        <Text variant="caption" tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
      <ErrorText message={errorText} className="text-center" />
    </EmptyState>
  )
}
