import { api } from '@/sdk/api'
import { ApiError, hasErrorCode } from '@/sdk/errors'
import { queryClient } from '@/sdk/queryClient'
import { pinHashStore, unconfirmedPinHashStore, type PinHash } from '@/store/authStores'
import { wrongPinCountStore } from '@/store/lockStore'

import { sessionsQuery } from './deviceSessions'
import { hashPin, matchesPinHash } from './pinHash'
import { updateSyncedProfile } from './syncedProfile'

const DIGIT_RUNS = ['0123456789', '9876543210']

/** The server's rule: one repeated digit or a straight run. */
export function isWeakPin(pin: string): boolean {
  return new Set(pin).size === 1 || DIGIT_RUNS.some((run) => run.includes(pin))
}

/** The server cancels a pending reset whenever it accepts a PIN. */
function saveAcceptedPin(pinHash: PinHash): void {
  pinHashStore.saveValue(pinHash)
  unconfirmedPinHashStore.saveValue(null)
  wrongPinCountStore.saveValue(0)
  updateSyncedProfile({ hasPin: true, pinResetEffectiveAt: null })
}

/** Rejects with `invalid_pin` or `rate_limited`. A correct `pin` cancels a pending reset. */
export async function verifyPinOnServer(pin: string): Promise<void> {
  await api.cancelPinReset({ pin })
  saveAcceptedPin(await hashPin(pin))
}

async function sendPin(pin: string, currentPin: string, isRetry: boolean): Promise<void> {
  try {
    await api.setPin({ pin, currentPin })
  } catch (error) {
    if (!isRetry || !hasErrorCode(error, 'invalid_pin')) throw error
    // The earlier request was processed, so `pin` has already replaced `currentPin`.
    await api.cancelPinReset({ pin })
  }
}

/**
 * Sets the first PIN or, with `currentPin`, changes it. After an `UnreachableError` the app lock
 * accepts both PINs, and the same call can be repeated.
 */
export async function savePin(pin: string, currentPin = pin): Promise<void> {
  const earlierHash = unconfirmedPinHashStore.getValue()
  const isRetry = await matchesPinHash(pin, earlierHash)
  const pinHash = await hashPin(pin)
  unconfirmedPinHashStore.saveValue(pinHash)
  try {
    await sendPin(pin, currentPin, isRetry)
  } catch (error) {
    if (error instanceof ApiError) unconfirmedPinHashStore.saveValue(earlierHash)
    throw error
  }
  saveAcceptedPin(pinHash)
  // The server has revoked the other devices' sessions.
  void queryClient.invalidateQueries({ queryKey: sessionsQuery.queryKey })
}
