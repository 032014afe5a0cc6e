import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { PinResetOffer } from '@/components/security/PinResetOffer'
import { PinStep } from '@/components/security/PinStep'
import { Screen } from '@/components/Screen'
import { useBackButton } from '@/hooks/useBackButton'
import { formatDateTime } from '@/i18n/formatDate'
import { hasErrorCode } from '@/sdk/errors'
import { requestPinReset } from '@/services/auth/pinReset'
import { signIn, type ChallengeAnswer } from '@/services/auth/signIn'

type Props = { answer: ChallengeAnswer; onBack: () => void; onCodeExpired: () => void }

/** What follows a correct code for an account with a PIN: the PIN, or its reset. */
export function SignInPinSteps({ answer, onBack, onCodeExpired }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isPinForgotten, setIsPinForgotten] = useState(false)
  const [resetEffectiveAt, setResetEffectiveAt] = useState<string | null>(null)
  const isOfferShown = isPinForgotten && !resetEffectiveAt
  const goBack = isOfferShown ? (): void => setIsPinForgotten(false) : onBack
  useBackButton(goBack)

  function handleExpiredCode(error: unknown): void {
    if (!hasErrorCode(error, 'invalid_code')) throw error
    onCodeExpired()
  }

  return (
    <Screen title={t('auth.signIn')} onBack={goBack}>
      {!isPinForgotten && !resetEffectiveAt && (
        <PinStep
          text={t('auth.pinText')}
          onSubmit={(pin) => signIn(answer, pin).catch(handleExpiredCode)}
          secondaryAction={{ label: t('auth.forgotPin'), onPress: () => setIsPinForgotten(true) }}
        />
      )}
      {isOfferShown && (
        <PinResetOffer
          onReset={() => requestPinReset(answer).then(setResetEffectiveAt, handleExpiredCode)}
          onRememberPin={goBack}
        />
      )}
      {resetEffectiveAt !== null && (
        <EmptyState
          icon="timer-sand"
          title={t('auth.resetPendingTitle')}
          text={t('auth.resetPendingText', { time: formatDateTime(resetEffectiveAt) })}
          primaryAction={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  )
}
