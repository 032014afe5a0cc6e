import { MAX_WRONG_PIN_COUNT } from '@/config/lockPolicy'
import { i18n } from '@/i18n'
import { hasErrorCode } from '@/sdk/errors'
import { pinHashStore, unconfirmedPinHashStore } from '@/store/authStores'
import { wrongPinCountStore } from '@/store/lockStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

import { matchesPinHash } from '../auth/pinHash'
import { confirmPin } from '../auth/pinReset'
import { getSyncedProfile } from '../auth/syncedProfile'
import { reportError } from '../diagnostics/reportError'
import { requestSync } from '../sync/syncScheduler'
import { showToast } from '../toasts'
import { releaseLock } from './appLock'

type PinMatch = 'confirmed' | 'unconfirmed'

export function getRemainingAttemptCount(): number {
  return MAX_WRONG_PIN_COUNT - wrongPinCountStore.getValue()
}

async function findPinMatch(pin: string): Promise<PinMatch | null> {
  if (await matchesPinHash(pin, pinHashStore.getValue())) return 'confirmed'
  return (await matchesPinHash(pin, unconfirmedPinHashStore.getValue())) ? 'unconfirmed' : null
}

/** The server holds one of the two stored PINs, so its refusal of one proves the other. */
function discardRefusedPin(refusedPin: PinMatch): void {
  const wasChangeSaved = refusedPin === 'confirmed'
  if (wasChangeSaved) pinHashStore.saveValue(unconfirmedPinHashStore.getValue())
  unconfirmedPinHashStore.saveValue(null)
  const text = i18n.t(wasChangeSaved ? 'lock.pinChangeSaved' : 'lock.pinChangeNotSaved')
  showToast({ type: 'info', text })
}

/** Sends `pin` only if that cancels a pending reset or resolves an unconfirmed PIN change. */
async function reconcilePin(pin: string, match: PinMatch): Promise<void> {
  const storage = getProfileStorage()
  await requestSync()
  assertStorageIsOpen(storage)
  const hasUnconfirmedPin = unconfirmedPinHashStore.getValue() !== null
  if (!hasUnconfirmedPin && !getSyncedProfile().pinResetEffectiveAt) return
  try {
    await confirmPin(pin)
  } catch (error) {
    if (!hasUnconfirmedPin || !hasErrorCode(error, 'invalid_pin')) throw error
    discardRefusedPin(match)
  }
}

/** Returns whether `pin` has unlocked the app. It needs no network. */
export async function unlockWithPin(pin: string): Promise<boolean> {
  const match = await findPinMatch(pin)
  // Counted before the result shows, so that killing the app gains no attempt.
  if (getRemainingAttemptCount() === 0) return false
  wrongPinCountStore.saveValue(match ? 0 : wrongPinCountStore.getValue() + 1)
  if (!match) return false

  releaseLock()
  reconcilePin(pin, match).catch(reportError)
  return true
}

/** Has the server check `pin`, under its own attempt limit. A success restores the local attempts. */
export async function unlockWithServerCheck(pin: string): Promise<void> {
  await confirmPin(pin)
  releaseLock()
}
