import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import { StepIndicator } from '@/components/StepIndicator'

const STEP_NAMES = ['profile', 'pin', 'notifications'] as const

type Props = Omit<ComponentProps<typeof Screen>, 'title'> & {
  stepName: (typeof STEP_NAMES)[number]
}

/** The header and progress that Onboarding's steps share. */
export function OnboardingFrame({ stepName, children, ...screenProps }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('onboarding.title')} {...screenProps}>
      <StepIndicator step={STEP_NAMES.indexOf(stepName) + 1} stepCount={STEP_NAMES.length} />
      {children}
    </Screen>
  )
}
