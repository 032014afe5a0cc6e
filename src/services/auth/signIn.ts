import { getPlatform } from '@/platform'
import { api } from '@/sdk/api'
import type { SignInResult } from '@/sdk/generated/client'
import { pinHashStore } from '@/store/authStores'

import { trackEvent } from '../diagnostics/usageEvents'
import { startSession } from '../session/session'
import { hashPin } from './pinHash'

export type MailedChallenge = { challengeId: string; email: string; mailedAtMs: number }

export type ChallengeAnswer = { challengeId: string; code: string }

export async function requestCode(email: string): Promise<MailedChallenge> {
  const { challengeId } = await api.createChallenge({ email })
  return { challengeId, email, mailedAtMs: Date.now() }
}

/** Rejects with `pin_required` when the code is correct and the account has a PIN. */
export function requestSession(answer: ChallengeAnswer, pin?: string): Promise<SignInResult> {
  return api.createSession({ ...answer, pin, deviceName: getPlatform().device.modelName })
}

/** Stores the hash of `pin` for the app lock. An account without a PIN has not verified `pin`. */
export function startSessionWithPin(result: SignInResult, pin?: string): Promise<void> {
  return startSession(result, async () => {
    if (pin && result.profile.hasPin) pinHashStore.saveValue(await hashPin(pin))
  })
}

export async function signIn(answer: ChallengeAnswer, pin?: string): Promise<void> {
  await startSessionWithPin(await requestSession(answer, pin), pin)
  trackEvent('signed_in')
}
