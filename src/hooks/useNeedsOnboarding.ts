import { useMailboxStore } from '@/store/mailboxStore'

export function useNeedsOnboarding(): boolean {
  return useMailboxStore(({ profile }) => !profile?.termsAcceptedAt || !profile.hasPin)
}
