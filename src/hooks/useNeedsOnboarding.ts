import { onboardingStartedStore } from '@/store/authStores'
import { useMailboxStore } from '@/store/mailboxStore'

export function useNeedsOnboarding(): boolean {
  const isStarted = onboardingStartedStore.useStore((state) => state.value)
  const isIncomplete = useMailboxStore(
    ({ profile }) => !profile?.termsAcceptedAt || !profile.hasPin,
  )
  return isStarted || isIncomplete
}
