import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import { CodeStep } from '@/components/security/CodeStep'
import { EmailStep } from '@/components/security/EmailStep'
import { PinStep } from '@/components/security/PinStep'
import type { ScreenProps } from '@/navigation/routes'
import { changeEmail } from '@/services/auth/changeEmail'
import { confirmPin } from '@/services/auth/pinReset'
import type { MailedChallenge } from '@/services/auth/signIn'
import { showToast } from '@/services/toasts'
import { useMailboxStore } from '@/store/mailboxStore'

import { NetworkRequiredBanner } from './NetworkRequiredBanner'
import { useCloseScreen } from './useCloseScreen'

type Step =
  | { name: 'pin' }
  | { name: 'email'; pin: string; email?: string }
  | { name: 'code'; pin: string; challenge: MailedChallenge }

/** Changes the sign-in address: the PIN, the new address, then the code mailed to it. */
export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const currentEmail = useMailboxStore((state) => state.profile?.email ?? '')
  const [step, setStep] = useState<Step>({ name: 'pin' })
  const header = { title: t('security.changeEmail'), onBack: () => navigation.goBack() }

  function finishChange(): void {
    showToast({ type: 'success', text: t('security.emailChanged') })
    closeScreen()
  }

  if (step.name === 'email') {
    return (
      <EmailStep
        header={header}
        title={t('security.newEmailTitle')}
        text={t('security.newEmailText', { email: currentEmail })}
        initialEmail={step.email}
        currentEmail={currentEmail}
        onCodeMailed={(challenge) => setStep({ name: 'code', pin: step.pin, challenge })}
      />
    )
  }
  return (
    <Screen {...header} banner={<NetworkRequiredBanner />}>
      {step.name === 'pin' ? (
        <PinStep
          text={t('security.changeEmailPinText')}
          onSubmit={(pin) => confirmPin(pin).then(() => setStep({ name: 'email', pin }))}
        />
      ) : (
        <CodeStep
          challenge={step.challenge}
          onChallengeChange={(challenge) => setStep({ ...step, challenge })}
          onSubmit={(answer) =>
            changeEmail(step.challenge.email, answer, step.pin).then(finishChange)
          }
          onChangeEmail={() =>
            setStep({ name: 'email', pin: step.pin, email: step.challenge.email })
          }
        />
      )}
    </Screen>
  )
}
