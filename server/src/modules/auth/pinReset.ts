import type { MemberCaller } from '../../db/database.ts'
import type { Dependencies } from '../../dependencies.ts'
import type { RateLimit } from '../../http/rateLimit.ts'
import { enqueueJob, type Job } from '../../jobs/queue.ts'
import { addMilliseconds, HOUR_MS } from '../../time.ts'
import {
  findAuthUser,
  lockAuthUser,
  requireAuthUser,
  updateAuthUser,
  type AuthUser,
} from './authUsers.ts'
import { consumeChallenge, verifyChallenge } from './challenges.ts'
import type { ChallengeAnswer, PinReset } from './schemas.ts'
import { enqueueSecurityNotice } from './securityNotices.ts'
import { deleteSessions } from './sessions.ts'
import { verifyPin, WRONG_PIN_LIMIT } from './verifyPin.ts'

const RESET_DELAY_MS = 72 * HOUR_MS

/**
 * Whoever reads the member's e-mail can request a reset and exhaust `WRONG_PIN_LIMIT` at sign-in.
 * Only a signed-in device reaches this counter, so the owner can still cancel.
 */
const CANCELLATION_LIMIT: RateLimit = { ...WRONG_PIN_LIMIT, name: 'pinResetCancellation' }

export function isPinResetDue({ pinResetEffectiveAt }: AuthUser, now: Date): boolean {
  return pinResetEffectiveAt !== null && pinResetEffectiveAt <= now
}

/** Completes the pending reset if it is due at `dueAt`, and does nothing otherwise. */
export function completePinReset(
  dependencies: Dependencies,
  profileId: string,
  dueAt: Date,
): Promise<void> {
  return dependencies.database.runAsSystem(async (transaction) => {
    const user = await lockAuthUser(transaction, { profileId })
    if (!user || !isPinResetDue(user, dueAt)) return
    await updateAuthUser(transaction, user, { pinHash: null, pinResetEffectiveAt: null })
    await deleteSessions(transaction, profileId)
    await enqueueSecurityNotice(dependencies, transaction, user, { type: 'pinResetCompleted' })
  })
}

/**
 * `effectiveAt` identifies the reset: one requested after a cancellation is due later. The current
 * time would not do, because the queue follows the database's clock, which can be ahead.
 */
export const completePinResetJob: Job<{ profileId: string; effectiveAt: string }> = {
  name: 'complete_pin_reset',
  run: (dependencies, { profileId, effectiveAt }) =>
    completePinReset(dependencies, profileId, new Date(effectiveAt)),
}

export async function requestPinReset(
  dependencies: Dependencies,
  answer: ChallengeAnswer,
): Promise<PinReset> {
  const challenge = await verifyChallenge(dependencies, answer)
  return dependencies.database.runAsSystem(async (transaction) => {
    const user = await lockAuthUser(transaction, { email: challenge.email })
    await consumeChallenge(transaction, challenge)
    const now = dependencies.getCurrentTime()
    if (!user?.hasPin) return { effectiveAt: now.toISOString() }
    if (user.pinResetEffectiveAt) return { effectiveAt: user.pinResetEffectiveAt.toISOString() }

    const effectiveAt = addMilliseconds(now, RESET_DELAY_MS)
    const reset = { effectiveAt: effectiveAt.toISOString() }
    await updateAuthUser(transaction, user, { pinResetEffectiveAt: effectiveAt })
    const payload = { ...reset, profileId: user.profileId }
    await enqueueJob(transaction, completePinResetJob, payload, { runAt: effectiveAt })
    await enqueueSecurityNotice(dependencies, transaction, user, {
      type: 'pinResetRequested',
      effectiveAt,
    })
    return reset
  })
}

export async function cancelPinReset(
  dependencies: Dependencies,
  caller: MemberCaller,
  pin: string,
): Promise<void> {
  const user = requireAuthUser(await findAuthUser(dependencies, caller))
  const limit = user.pinResetEffectiveAt ? CANCELLATION_LIMIT : WRONG_PIN_LIMIT
  await verifyPin(dependencies, user, pin, limit)
}
