import { eq, ne } from 'drizzle-orm'

import { hashPin } from '../../crypto/pinHash.ts'
import type { MemberCaller } from '../../db/database.ts'
import { authUsers, profiles, sessions } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import type { MemberSession } from '../auth/authenticateMember.ts'
import {
  findAuthUser,
  lockAuthUser,
  lockEmail,
  requireAuthUser,
  updateAuthUser,
} from '../auth/authUsers.ts'
import { consumeChallenge, deleteChallenges, verifyChallenge } from '../auth/challenges.ts'
import { enqueueSecurityNotice } from '../auth/securityNotices.ts'
import { deleteSessions } from '../auth/sessions.ts'
import { assertPinUnchanged, verifyPin } from '../auth/verifyPin.ts'
import type { EmailChange, PinUpdate } from './schemas.ts'

/** Signs out the other devices, because each keeps a hash of the PIN for its offline app lock. */
export async function setPin(
  dependencies: Dependencies,
  caller: MemberSession,
  { pin, currentPin }: PinUpdate,
): Promise<void> {
  const verifiedUser = requireAuthUser(await findAuthUser(dependencies, caller))
  if (verifiedUser.hasPin) await verifyPin(dependencies, verifiedUser, currentPin)
  const pinHash = await hashPin(dependencies.keys, pin)

  await dependencies.database.runAsSystem(async (transaction) => {
    const user = requireAuthUser(await lockAuthUser(transaction, caller))
    assertPinUnchanged(verifiedUser, user)
    await updateAuthUser(transaction, user, { pinHash, pinResetEffectiveAt: null })
    await deleteSessions(transaction, caller.profileId, ne(sessions.id, caller.sessionId))
    if (user.hasPin) {
      await enqueueSecurityNotice(dependencies, transaction, user, { type: 'pinChanged' })
    }
  })
}

/** The challenge proves the new address. */
export async function changeEmail(
  dependencies: Dependencies,
  caller: MemberCaller,
  { pin, ...answer }: EmailChange,
): Promise<void> {
  const challenge = await verifyChallenge(dependencies, answer)
  const { email } = challenge
  const verifiedUser = requireAuthUser(await findAuthUser(dependencies, caller))
  await verifyPin(dependencies, verifiedUser, pin)

  await dependencies.database.runAsSystem(async (transaction) => {
    await lockEmail(transaction, email)
    const user = requireAuthUser(await lockAuthUser(transaction, caller))
    await consumeChallenge(transaction, challenge)
    assertPinUnchanged(verifiedUser, user)
    if (user.email === email) return
    const ownerCount = await transaction.$count(authUsers, eq(authUsers.email, email))
    if (ownerCount > 0) throw new ApiError('email_in_use')

    await updateAuthUser(transaction, user, { email, pinResetEffectiveAt: null })
    if (user.contactEmail.toLowerCase() === user.email) {
      await transaction
        .update(profiles)
        .set({ contactEmail: email })
        .where(eq(profiles.id, caller.profileId))
    }
    await deleteChallenges(transaction, user.email)
    await enqueueSecurityNotice(dependencies, transaction, user, { type: 'emailChanged' })
  })
}
