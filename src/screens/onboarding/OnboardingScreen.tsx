import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import { NewPinStep } from '@/components/security/NewPinStep'
import { useBackButton } from '@/hooks/useBackButton'
import { onboardingStartedStore } from '@/store/authStores'
import { useMailboxStore } from '@/store/mailboxStore'

import { NotificationsStep } from './NotificationsStep'
import { OnboardingFrame } from './OnboardingFrame'
import { ProfileStep } from './ProfileStep'

/** Derives its step from the stored profile, so that it resumes after a restart. */
export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation()
  const profile = useMailboxStore((state) => state.profile)
  const isNewMember = onboardingStartedStore.useStore((state) => state.value)
  const [isProfileReopened, setIsProfileReopened] = useState(false)
  const isProfileStep = isProfileReopened || !profile?.termsAcceptedAt
  const reopenProfile = (): void => setIsProfileReopened(true)
  useBackButton(reopenProfile, isNewMember && !isProfileStep && !profile?.hasPin)

  if (!profile) return null
  if (isProfileStep)
    return <ProfileStep profile={profile} onSaved={() => setIsProfileReopened(false)} />
  if (profile.hasPin) return <NotificationsStep />

  const pinStep = <NewPinStep title={t('onboarding.pinTitle')} />
  // After a PIN reset, the new PIN is the only step.
  if (!isNewMember) return <Screen title={t('onboarding.title')}>{pinStep}</Screen>
  return (
    <OnboardingFrame stepName="pin" onBack={reopenProfile}>
      {pinStep}
    </OnboardingFrame>
  )
}
