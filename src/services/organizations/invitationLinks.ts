import type { Unsubscribe } from '@/platform/system'

export function startInvitationLinks(): Unsubscribe {
  return () => {}
}
