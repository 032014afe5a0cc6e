import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { OfflineBanner } from '@/components/mailbox/OfflineBanner'
import { Screen } from '@/components/Screen'
import { ProfileFields } from '@/components/security/ProfileFields'
import { Text } from '@/components/Text'
import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog'
import type { ScreenProps } from '@/navigation/routes'
import { ProfileFormSchema, type ProfileForm } from '@/services/formFields'
import { saveProfileForm } from '@/services/settings/profile'
import { showToast } from '@/services/toasts'
import { useMailboxStore } from '@/store/mailboxStore'

/** Edits the display name and the contact address, offline too. */
export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation()
  const profile = useMailboxStore((state) => state.profile)
  const [initialForm] = useState<ProfileForm>({
    displayName: profile?.displayName ?? '',
    contactEmail: profile?.contactEmail ?? '',
  })
  const { control, formState, handleSubmit } = useForm<ProfileForm>({
    resolver: zodResolver(ProfileFormSchema),
    defaultValues: initialForm,
  })
  const { isDirty, isSubmitSuccessful } = formState

  // Leaves after the render in which UnsavedChangesDialog has stopped blocking the navigation.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack()
  }, [isSubmitSuccessful, navigation])

  function saveForm(form: ProfileForm): void {
    saveProfileForm(form, initialForm)
    showToast({ type: 'success', text: t('settings.profileSaved') })
  }

  return (
    <Screen
      title={t('settings.editProfile')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveForm)} />}
    >
      <Card variant="panel" className="gap-3.5">
        <Text tone="muted">{t('settings.nameHint')}</Text>
        <ProfileFields control={control} />
        <Text variant="caption" tone="muted" className="-mt-2 px-0.5">
          {t('settings.contactEmailHint')}
        </Text>
      </Card>
      <CardList>
        <ListRow
          icon="at"
          title={t('settings.signInAddress')}
          subtitle={profile?.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </CardList>
      <UnsavedChangesDialog hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  )
}
