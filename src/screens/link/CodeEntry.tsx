import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { FormTextField } from '@/components/FormTextField'
import { IconHeading } from '@/components/IconHeading'
import { OfflineBanner } from '@/components/mailbox/OfflineBanner'
import { Screen } from '@/components/Screen'
import { InvitationFormSchema } from '@/services/organizations/invitationCode'
import { previewInvitation, type Invitation } from '@/services/organizations/linking'

import { useLinkAction } from './useLinkAction'

type Props = { onValidInvitation: (invitation: Invitation) => void }

/** Takes a typed code or a pasted link, and has the server check it. */
export function CodeEntry({ onValidInvitation }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(InvitationFormSchema),
    defaultValues: { code: '' },
  })
  const { runAction, isPending, failure, clearFailure } = useLinkAction(
    handleSubmit(async ({ code }) => onValidInvitation(await previewInvitation(code))),
  )

  return (
    <Screen
      title={t('organizations.link')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={<Button label={t('common.continue')} isLoading={isPending} onPress={runAction} />}
    >
      <Card variant="panel" className="gap-4">
        <IconHeading
          isCompact
          icon="email-open-outline"
          title={t('organizations.codeTitle')}
          text={t('organizations.codeText')}
        />
        <FormTextField
          control={control}
          name="code"
          label={t('organizations.codeLabel')}
          hint={t('organizations.codeHint')}
          error={failure && `${failure.title}. ${failure.text}`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="go"
          onChange={clearFailure}
          onSubmitEditing={runAction}
        />
        <Button
          variant="outlined"
          icon="qrcode-scan"
          label={t('organizations.scanCode')}
          isDisabled={isPending}
          onPress={() => navigation.navigate('InvitationScanner')}
        />
      </Card>
    </Screen>
  )
}
