import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { finishOnboarding } from '@/services/auth/onboarding'
import { enableNotifications } from '@/services/push/notifications'
import { showError } from '@/services/toasts'

import { OnboardingFrame } from './OnboardingFrame'

/** Asks for the notification permission. Any answer ends Onboarding. */
export function NotificationsStep(): ReactNode {
  const { t } = useTranslation()
  return (
    <OnboardingFrame stepName="notifications">
      <EmptyState
        icon="bell-ring-outline"
        title={t('onboarding.notificationsTitle')}
        text={t('onboarding.notificationsText')}
        primaryAction={{
          label: t('onboarding.enableNotifications'),
          onPress: () => enableNotifications().then(finishOnboarding).catch(showError),
        }}
        secondaryAction={{ label: t('onboarding.skipNotifications'), onPress: finishOnboarding }}
      />
    </OnboardingFrame>
  )
}
