import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import { CodeStep } from '@/components/security/CodeStep'
import { PinResetOffer } from '@/components/security/PinResetOffer'
import { PinStep } from '@/components/security/PinStep'
import { useBackButton } from '@/hooks/useBackButton'
import { requestOwnPinReset } from '@/services/auth/pinReset'
import {
  requestCode,
  signIn,
  type ChallengeAnswer,
  type MailedChallenge,
} from '@/services/auth/signIn'
import { getSyncedProfile } from '@/services/auth/syncedProfile'
import { unlockWithServerCheck } from '@/services/lock/pinUnlock'

type CodePurpose = 'resetPin' | 'enterPin'

type Step =
  { name: 'offer' | 'pin' } | { name: 'code'; purpose: CodePurpose; challenge: MailedChallenge }

/** After a mailed code, starts the PIN reset or lets the server check a remembered PIN. */
export function PinRecovery({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const [step, setStep] = useState<Step>({ name: 'offer' })
  useBackButton(onClose)

  async function sendCode(purpose: CodePurpose): Promise<void> {
    setStep({ name: 'code', purpose, challenge: await requestCode(getSyncedProfile().email) })
  }

  async function submitCode(purpose: CodePurpose, answer: ChallengeAnswer): Promise<void> {
    if (purpose === 'resetPin') await requestOwnPinReset(answer).then(onClose)
    else if ((await signIn(answer)) === 'pinRequired') setStep({ name: 'pin' })
  }

  return (
    <Screen title={t('common.appName')} onBack={onClose}>
      {step.name === 'offer' && (
        <PinResetOffer
          hint={t('lock.recoveryHint')}
          onReset={() => sendCode('resetPin')}
          onRememberPin={() => sendCode('enterPin')}
        />
      )}
      {step.name === 'code' && (
        <CodeStep
          challenge={step.challenge}
          onChallengeChange={(challenge) => setStep({ ...step, challenge })}
          onSubmit={(answer) => submitCode(step.purpose, answer)}
        />
      )}
      {step.name === 'pin' && <PinStep text={t('auth.pinText')} onSubmit={unlockWithServerCheck} />}
    </Screen>
  )
}
