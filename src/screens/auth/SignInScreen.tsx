import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import { CodeStep } from '@/components/security/CodeStep'
import { EmailStep } from '@/components/security/EmailStep'
import { useBackButton } from '@/hooks/useBackButton'
import type { ScreenProps } from '@/navigation/routes'
import { signIn, type ChallengeAnswer, type MailedChallenge } from '@/services/auth/signIn'

import { SignInPinSteps } from './SignInPinSteps'

type Step =
  | { name: 'email'; email?: string }
  | { name: 'code'; challenge: MailedChallenge; errorText?: string }
  | { name: 'pin'; challenge: MailedChallenge; answer: ChallengeAnswer }

/** Signs in with an address, the code mailed to it and, for an existing account, the PIN. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation()
  const [step, setStep] = useState<Step>({ name: 'email' })

  function goBack(): void {
    if (step.name === 'email') navigation.goBack()
    else setStep({ name: 'email', email: step.challenge.email })
  }
  useBackButton(goBack, step.name === 'code')

  function showCodeStep(challenge: MailedChallenge, errorText?: string): void {
    setStep({ name: 'code', challenge, errorText })
  }

  async function submitCode(challenge: MailedChallenge, answer: ChallengeAnswer): Promise<void> {
    if ((await signIn(answer)) === 'pinRequired') setStep({ name: 'pin', challenge, answer })
  }

  const header = { title: t('auth.signIn'), onBack: goBack }
  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          header={header}
          title={t('auth.emailTitle')}
          text={t('auth.emailText')}
          initialEmail={step.email}
          onCodeMailed={showCodeStep}
        />
      )
    case 'code':
      return (
        <Screen {...header}>
          <CodeStep
            challenge={step.challenge}
            initialErrorText={step.errorText}
            onChallengeChange={showCodeStep}
            onSubmit={(answer) => submitCode(step.challenge, answer)}
            onChangeEmail={goBack}
          />
        </Screen>
      )
    case 'pin':
      return (
        <SignInPinSteps
          answer={step.answer}
          onBack={goBack}
          onCodeExpired={() => showCodeStep(step.challenge, t('auth.codeExpired'))}
        />
      )
  }
}
