import { isDeepStrictEqual } from 'node:util'

import { matchesPinHash } from '../../crypto/pinHash.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { countAttempt, type RateLimit } from '../../http/rateLimit.ts'
import { DAY_MS } from '../../time.ts'
import { lockAuthUser, updateAuthUser, type AuthUser } from './authUsers.ts'
import { enqueueSecurityNotice } from './securityNotices.ts'

export const WRONG_PIN_LIMIT: RateLimit = { name: 'pin', maxAttemptCount: 5, windowMs: DAY_MS }

/**
 * A PIN is verified before its request's transaction opens. Throws `invalid_pin` when it was set,
 * changed or cleared in between.
 */
export function assertPinUnchanged(verifiedUser: AuthUser | undefined, lockedUser: AuthUser): void {
  if (!isDeepStrictEqual(verifiedUser?.pinHash ?? null, lockedUser.pinHash)) {
    throw new ApiError('invalid_pin')
  }
}

function clearPendingReset(dependencies: Dependencies, verifiedUser: AuthUser): Promise<void> {
  return dependencies.database.runAsSystem(async (transaction) => {
    const user = await lockAuthUser(transaction, { profileId: verifiedUser.profileId })
    if (!user) return
    assertPinUnchanged(verifiedUser, user)
    if (!user.pinResetEffectiveAt) return
    await updateAuthUser(transaction, user, { pinResetEffectiveAt: null })
    await enqueueSecurityNotice(dependencies, transaction, user, { type: 'pinResetCancelled' })
  })
}

/**
 * Throws `invalid_pin` or `rate_limited`. A correct PIN cancels a pending reset, even if the request
 * fails later. Call it before the request's transaction opens.
 */
export async function verifyPin(
  dependencies: Dependencies,
  user: AuthUser,
  pin: string | undefined,
  limit: RateLimit = WRONG_PIN_LIMIT,
): Promise<void> {
  if (!pin || !user.pinHash) throw new ApiError('invalid_pin')
  const attempt = await countAttempt(dependencies, limit, user.profileId)
  const isCorrect = await matchesPinHash(dependencies.keys, pin, user.pinHash)
  if (!isCorrect) throw new ApiError('invalid_pin')
  await attempt.refund()
  if (user.pinResetEffectiveAt) await clearPendingReset(dependencies, user)
}
