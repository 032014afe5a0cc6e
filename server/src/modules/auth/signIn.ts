import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { insertProfile, selectProfile } from '../profile/service.ts'
import { findAuthUser, lockAuthUser, lockEmail, type AuthUser } from './authUsers.ts'
import { consumeChallenge, verifyChallenge } from './challenges.ts'
import { completePinReset, isPinResetDue } from './pinReset.ts'
import type { SignInRequest, SignInResult } from './schemas.ts'
import { enqueueSecurityNotice } from './securityNotices.ts'
import { openSession } from './tokens.ts'
import { assertPinUnchanged, verifyPin } from './verifyPin.ts'

/** Completes a due PIN reset first, so that a delayed job does not keep the member waiting. */
async function findUserForSignIn(
  dependencies: Dependencies,
  email: string,
): Promise<AuthUser | undefined> {
  const user = await findAuthUser(dependencies, { email })
  const now = dependencies.getCurrentTime()
  if (!user || !isPinResetDue(user, now)) return user
  await completePinReset(dependencies, user.profileId, now)
  return findAuthUser(dependencies, { email })
}

/** The first sign-in of an address creates its profile. */
export async function createSession(
  dependencies: Dependencies,
  { pin, deviceName, ...answer }: SignInRequest,
): Promise<SignInResult> {
  const challenge = await verifyChallenge(dependencies, answer)
  const { email } = challenge
  const verifiedUser = await findUserForSignIn(dependencies, email)
  if (verifiedUser?.hasPin) {
    if (!pin) throw new ApiError('pin_required')
    await verifyPin(dependencies, verifiedUser, pin)
  }

  return dependencies.database.runAsSystem(async (transaction) => {
    await lockEmail(transaction, email)
    const user = await lockAuthUser(transaction, { email })
    await consumeChallenge(transaction, challenge)
    if (user) assertPinUnchanged(verifiedUser, user)

    const now = dependencies.getCurrentTime()
    const profileId = user?.profileId ?? (await insertProfile(transaction, challenge, now))
    const tokens = await openSession(transaction, { profileId, deviceName }, now)
    const profile = await selectProfile(transaction, profileId)
    const recipient = { profileId, email, locale: profile.locale }
    await enqueueSecurityNotice(dependencies, transaction, recipient, {
      type: 'signedIn',
      deviceName,
    })
    return { ...tokens, profile }
  })
}
