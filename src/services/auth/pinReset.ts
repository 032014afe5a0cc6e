import { i18n } from '@/i18n'
import { api } from '@/sdk/api'
import { ownPinResetStore, pinResetCancelledStore } from '@/store/authStores'

import { requestSync } from '../sync/syncScheduler'
import { showToast } from '../toasts'
import { verifyPinOnServer } from './pin'
import type { ChallengeAnswer } from './signIn'
import { getSyncedProfile } from './syncedProfile'

/** Returns the time from which the account has no PIN. */
export async function requestPinReset(answer: ChallengeAnswer): Promise<string> {
  const { effectiveAt } = await api.requestPinReset(answer)
  return effectiveAt
}

/** Requests the reset from a signed-in phone, whose own screen lock opens the mailbox meanwhile. */
export async function requestOwnPinReset(answer: ChallengeAnswer): Promise<void> {
  ownPinResetStore.saveValue(await requestPinReset(answer))
  await requestSync()
}

export function isOwnPinResetPending(): boolean {
  const { pinResetEffectiveAt } = getSyncedProfile()
  return pinResetEffectiveAt !== null && pinResetEffectiveAt === ownPinResetStore.getValue()
}

/** Verifies `pin` on the server, and tells the member if that has cancelled a pending reset. */
export async function confirmPin(pin: string): Promise<void> {
  const wasResetPending = getSyncedProfile().pinResetEffectiveAt !== null
  const wasOwnReset = isOwnPinResetPending()
  await verifyPinOnServer(pin)
  if (wasOwnReset) showToast({ type: 'success', text: i18n.t('security.resetCancelledTitle') })
  else if (wasResetPending) pinResetCancelledStore.saveValue(true)
}
