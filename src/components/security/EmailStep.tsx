import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useInlineError } from '@/hooks/useInlineError'
import { hasErrorCode } from '@/sdk/errors'
import { requestCode, type MailedChallenge } from '@/services/auth/signIn'
import { EmailFieldSchema } from '@/services/formFields'

import { Button } from '../Button'
import { Card } from '../Card'
import { FormTextField } from '../FormTextField'
import { IconHeading } from '../IconHeading'
import { Screen } from '../Screen'
import type { ScreenHeaderProps } from '../ScreenHeader'
import { StepLayout } from './StepLayout'

const EmailFormSchema = z.object({ email: EmailFieldSchema.toLowerCase() })

type Props = {
  header: ScreenHeaderProps
  title: string
  text: string
  initialEmail?: string
  /** The present sign-in address, which the field refuses. */
  currentEmail?: string
  onCodeMailed: (challenge: MailedChallenge) => void
}

/** A screen that takes a sign-in address and has a code mailed to it. */
export function EmailStep({
  header,
  title,
  text,
  initialEmail = '',
  currentEmail,
  onCodeMailed,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { errorText, showErrorText, clearErrorText, catchError } = useInlineError()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(EmailFormSchema),
    defaultValues: { email: initialEmail },
  })

  async function sendCode(email: string): Promise<void> {
    if (email === currentEmail) return showErrorText(t('security.sameEmail'))
    try {
      onCodeMailed(await requestCode(email))
    } catch (error) {
      if (!hasErrorCode(error, 'validation_failed')) throw error
      showErrorText(t('auth.undeliverableEmail'))
    }
  }

  const { runAction: submitForm, isPending } = useAsyncAction(() =>
    handleSubmit(({ email }) => catchError(() => sendCode(email)))(),
  )

  return (
    <Screen
      {...header}
      footer={<Button label={t('auth.sendCode')} isLoading={isPending} onPress={submitForm} />}
    >
      <StepLayout>
        <IconHeading icon="at" title={title} text={text} />
        <Card variant="panel">
          <FormTextField
            control={control}
            name="email"
            label={t('auth.emailLabel')}
            hint={t('auth.emailHint')}
            error={errorText}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onChange={clearErrorText}
            onSubmitEditing={submitForm}
          />
        </Card>
      </StepLayout>
    </Screen>
  )
}
