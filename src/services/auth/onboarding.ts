import { api } from '@/sdk/api'
import { onboardingStartedStore } from '@/store/authStores'
import { syncedProfileStore } from '@/store/syncedStores'

import type { ProfileForm } from '../formFields'
import { getSyncedProfile } from './syncedProfile'

/** Saves a new member's profile together with the consent to the terms. */
export async function acceptTerms(form: ProfileForm): Promise<void> {
  const { locale, pushEnabled } = getSyncedProfile()
  onboardingStartedStore.saveValue(true)
  syncedProfileStore.saveValue(
    await api.updateProfile({ ...form, locale, pushEnabled, termsAccepted: true }),
  )
}

export function finishOnboarding(): void {
  onboardingStartedStore.saveValue(false)
}
