import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { CardList } from '@/components/CardList'
import { FormTextField } from '@/components/FormTextField'
import type { IconName } from '@/components/Icon'
import { RadioRow } from '@/components/RadioRow'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog'
import type { ScreenProps } from '@/navigation/routes'
import { FeedbackCategory } from '@/sdk/generated/client'
import { sendFeedbackBodyTextMax } from '@/sdk/generated/schemas'
import {
  FeedbackFormSchema,
  sendFeedback,
  type FeedbackForm,
} from '@/services/feedback/sendFeedback'
import { useMailboxStore } from '@/store/mailboxStore'

import { FeedbackConfirmation } from './FeedbackConfirmation'

const CATEGORY_ICONS: Record<FeedbackCategory, IconName> = {
  question: 'help-circle-outline',
  idea: 'lightbulb-outline',
  problem: 'alert-circle-outline',
}

/** Takes a question, idea or problem for the Siegelpost team. */
export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation()
  const email = useMailboxStore((state) => state.profile?.contactEmail ?? '')
  const { control, formState, handleSubmit } = useForm<FeedbackForm>({
    resolver: zodResolver(FeedbackFormSchema),
    defaultValues: { category: 'question', text: '' },
  })
  const { field: categoryField } = useController({ control, name: 'category' })
  const goBack = (): void => navigation.goBack()

  if (formState.isSubmitSuccessful) return <FeedbackConfirmation onClose={goBack} />

  return (
    <Screen
      title={t('feedback.title')}
      onBack={goBack}
      footer={
        <Button icon="send" label={t('feedback.send')} onPress={handleSubmit(sendFeedback)} />
      }
    >
      <SectionHeader title={t('feedback.categoryLabel')} />
      <CardList role="radiogroup" aria-label={t('feedback.categoryLabel')}>
        {Object.values(FeedbackCategory).map((category) => (
          <RadioRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`feedback.categories.${category}`)}
            isSelected={category === categoryField.value}
            onPress={() => categoryField.onChange(category)}
          />
        ))}
      </CardList>
      <Card>
        <FormTextField
          control={control}
          name="text"
          label={t('feedback.textLabel')}
          hint={t('feedback.textHint', { email })}
          characterLimit={sendFeedbackBodyTextMax}
          multiline
        />
      </Card>
      <UnsavedChangesDialog hasChanges={Boolean(formState.dirtyFields.text)} />
    </Screen>
  )
}
