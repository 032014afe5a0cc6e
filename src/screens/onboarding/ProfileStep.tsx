import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ProfileFields } from '@/components/security/ProfileFields'
import { Text } from '@/components/Text'
import type { Profile } from '@/sdk/generated/client'
import { acceptTerms } from '@/services/auth/onboarding'
import { ProfileFormSchema, type ProfileForm } from '@/services/formFields'
import { signOut } from '@/services/session/session'
import { showError } from '@/services/toasts'

import { ConsentCheckbox } from './ConsentCheckbox'
import { OnboardingFrame } from './OnboardingFrame'

type Props = { profile: Profile; onSaved: () => void }

/** Takes the name, the contact address and the consent, or lets the member leave for another address. */
export function ProfileStep({ profile, onSaved }: Props): ReactNode {
  const { t } = useTranslation()
  const [hasConsent, setHasConsent] = useState(profile.termsAcceptedAt !== null)
  const { control, formState, handleSubmit } = useForm<ProfileForm>({
    resolver: zodResolver(ProfileFormSchema),
    defaultValues: { displayName: profile.displayName, contactEmail: profile.contactEmail },
  })
  const isConsentMissing = formState.isSubmitted && !hasConsent

  async function saveProfile(form: ProfileForm): Promise<void> {
    if (hasConsent) await acceptTerms(form).then(onSaved, showError)
  }

  return (
    <OnboardingFrame
      stepName="profile"
      footer={<Button label={t('common.continue')} onPress={handleSubmit(saveProfile)} />}
    >
      <Text role="heading" variant="title">
        {t('onboarding.profileTitle')}
      </Text>
      <Text tone="muted">{t('onboarding.profileText')}</Text>
      <Card variant="panel" className="my-3 gap-3.5">
        <ProfileFields control={control} />
        <ConsentCheckbox
          value={hasConsent}
          onValueChange={setHasConsent}
          error={isConsentMissing ? t('onboarding.consentRequired') : undefined}
        />
      </Card>
      <View className="px-2">
        <Text variant="caption" tone="muted" className="text-center">
          {t('onboarding.newMailboxHint', { email: profile.email })}
        </Text>
        <Button
          variant="text"
          label={t('auth.useDifferentEmail')}
          onPress={() => signOut().catch(showError)}
        />
      </View>
    </OnboardingFrame>
  )
}
