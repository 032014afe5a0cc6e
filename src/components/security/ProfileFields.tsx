import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ProfileForm } from '@/services/formFields'

import { FormTextField } from '../FormTextField'

/** The display name and contact e-mail fields of a form that uses `ProfileFormSchema`. */
export function ProfileFields({ control }: { control: Control<ProfileForm> }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-3.5">
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="contactEmail"
        label={t('onboarding.contactEmail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </View>
  )
}
