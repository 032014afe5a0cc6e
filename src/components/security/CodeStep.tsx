import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAILED_CODE_LENGTH } from '@/config/authPolicy'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useInlineError } from '@/hooks/useInlineError'
import { hasErrorCode } from '@/sdk/errors'
import { requestCode, type ChallengeAnswer, type MailedChallenge } from '@/services/auth/signIn'

import { Banner } from '../Banner'
import { Button } from '../Button'
import { Card } from '../Card'
import { CodeInput } from '../CodeInput'
import { IconHeading } from '../IconHeading'
import { Text } from '../Text'
import { ResendCodeButton } from './ResendCodeButton'
import { StepLayout } from './StepLayout'

type Props = {
  challenge: MailedChallenge
  initialErrorText?: string
  /** Receives the challenge of a resent code. */
  onChallengeChange: (challenge: MailedChallenge) => void
  /** A rejection shows under the digits. */
  onSubmit: (answer: ChallengeAnswer) => Promise<unknown>
  onChangeEmail?: () => void
}

/** Takes the mailed code and submits it with its last digit. */
export function CodeStep({
  challenge,
  initialErrorText,
  onChallengeChange,
  onSubmit,
  onChangeEmail,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { challengeId, email, mailedAtMs } = challenge
  const [code, setCode] = useState('')
  const [isResent, setIsResent] = useState(false)
  const { errorText, clearErrorText, catchError } = useInlineError(initialErrorText)

  async function sendAnswer(completeCode: string): Promise<void> {
    try {
      await onSubmit({ challengeId, code: completeCode })
    } catch (error) {
      // After any other failure the digits stay, so that the member can retry them.
      if (hasErrorCode(error, 'invalid_code')) setCode('')
      throw error
    }
  }

  const { runAction: submitCode, isPending } = useAsyncAction((completeCode: string) =>
    catchError(() => sendAnswer(completeCode)),
  )

  function changeCode(text: string): void {
    clearErrorText()
    setCode(text)
  }

  async function resendCode(): Promise<void> {
    onChallengeChange(await requestCode(email))
    setCode('')
    setIsResent(true)
  }

  return (
    <StepLayout
      secondaryAction={
        onChangeEmail && { label: t('auth.useDifferentEmail'), onPress: onChangeEmail }
      }
    >
      <IconHeading
        icon="email-fast-outline"
        title={t('auth.codeTitle')}
        text={
          <>
            {`${t('auth.codeText')}\n`}
            <Text weight="bold">{email}</Text>
          </>
        }
      />
      <Card variant="panel" className="gap-3">
        <CodeInput
          label={t('auth.codeLabel')}
          value={code}
          error={errorText}
          onChangeText={changeCode}
          onComplete={submitCode}
        />
        {code.length === MAILED_CODE_LENGTH && (
          <Button
            label={t(errorText ? 'common.retry' : 'common.continue')}
            isLoading={isPending}
            onPress={() => submitCode(code)}
          />
        )}
        <View className="-my-2.5 min-h-11 justify-center">
          <ResendCodeButton
            key={challengeId}
            mailedAtMs={mailedAtMs}
            onPress={() => catchError(resendCode)}
          />
        </View>
      </Card>
      {isResent && <Banner isInline tone="success" icon="check" text={t('auth.codeResent')} />}
    </StepLayout>
  )
}
