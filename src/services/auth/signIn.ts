import { getPlatform } from '@/platform'
import { api } from '@/sdk/api'
import { hasErrorCode } from '@/sdk/errors'
import type { SignInResult } from '@/sdk/generated/client'
import { pinHashStore } from '@/store/authStores'

import { trackEvent } from '../diagnostics/usageEvents'
import { deactivateSession, startSession } from '../session/session'
import { hashPin } from './pinHash'

export type MailedChallenge = { challengeId: string; email: string; mailedAtMs: number }

export type ChallengeAnswer = { challengeId: string; code: string }

export async function requestCode(email: string): Promise<MailedChallenge> {
  const { challengeId } = await api.createChallenge({ email })
  return { challengeId, email, mailedAtMs: Date.now() }
}

/** Stores the hash of `pin` for the app lock. An account without a PIN has not verified `pin`. */
export function startSessionWithPin(result: SignInResult, pin?: string): Promise<void> {
  return startSession(result, async () => {
    if (pin && result.profile.hasPin) pinHashStore.saveValue(await hashPin(pin))
  })
}

/**
 * Replaces the current session, if any. Resolves to `pinRequired`, and changes nothing, when the
 * code is correct but the account has a PIN and `pin` is missing.
 */
export async function signIn(
  answer: ChallengeAnswer,
  pin?: string,
): Promise<'signedIn' | 'pinRequired'> {
  let result: SignInResult
  try {
    result = await api.createSession({ ...answer, pin, deviceName: getPlatform().device.modelName })
  } catch (error) {
    if (hasErrorCode(error, 'pin_required')) return 'pinRequired'
    throw error
  }
  deactivateSession('signedOut')
  await startSessionWithPin(result, pin)
  trackEvent('signed_in')
  return 'signedIn'
}
