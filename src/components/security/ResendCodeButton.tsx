import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CODE_RESEND_DELAY_MS } from '@/config/authPolicy'
import { useCountdown } from '@/hooks/useCountdown'

import { Button } from '../Button'
import { Text } from '../Text'

type Props = { mailedAtMs: number; onPress: () => Promise<void> }

/** A countdown that turns into the button for a new code. */
export function ResendCodeButton({ mailedAtMs, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const remainingSeconds = useCountdown(mailedAtMs + CODE_RESEND_DELAY_MS)
  if (remainingSeconds === 0) {
    return <Button variant="text" size="compact" label={t('auth.resendCode')} onPress={onPress} />
  }

  const time = `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {t('auth.resendCountdown', { time })}
    </Text>
  )
}
