import { randomBytes } from 'node:crypto'

import { hashPin } from '../src/crypto/pinHash.ts'
import type { Dependencies } from '../src/dependencies.ts'
import { ApiError } from '../src/http/apiError.ts'
import type { Locale } from '../src/locale.ts'
import {
  findAuthUser,
  lockAuthUser,
  requireAuthUser,
  updateAuthUser,
} from '../src/modules/auth/authUsers.ts'
import type { SignInResult } from '../src/modules/auth/schemas.ts'
import { openSession } from '../src/modules/auth/tokens.ts'
import {
  getProfile,
  insertProfile,
  selectProfile,
  updateProfile,
} from '../src/modules/profile/service.ts'
import { toMemberCaller } from './callers.ts'
import { DEMO_MEMBER } from './seed/documents/correspondent.ts'

export const DEV_PIN = '481902'

type MemberOptions = {
  email?: string
  displayName?: string
  locale?: Locale
  isOnboarded?: boolean
  pushEnabled?: boolean
}

/** Sets `DEV_PIN` without asking for the current PIN. */
export async function restoreDevPin(
  { database, keys }: Dependencies,
  profileId: string,
): Promise<void> {
  const pinHash = await hashPin(keys, DEV_PIN)
  await database.runAsSystem(async (transaction) => {
    const user = requireAuthUser(await lockAuthUser(transaction, { profileId }))
    await updateAuthUser(transaction, user, { pinHash })
  })
}

/** Returns the new member's profile id. */
export async function createMember(
  dependencies: Dependencies,
  {
    email = `erika.${randomBytes(4).toString('hex')}@example.org`,
    displayName = DEMO_MEMBER.name,
    locale = 'en',
    isOnboarded = true,
    pushEnabled = false,
  }: MemberOptions,
): Promise<string> {
  if (await findAuthUser(dependencies, { email })) throw new ApiError('email_in_use')
  const profileId = await dependencies.database.runAsSystem((transaction) =>
    insertProfile(transaction, { email, locale }, dependencies.getCurrentTime()),
  )
  if (isOnboarded) {
    const profile = { displayName, contactEmail: email, locale, pushEnabled, termsAccepted: true }
    await updateProfile(dependencies, toMemberCaller(profileId), profile)
    await restoreDevPin(dependencies, profileId)
  }
  return profileId
}

export async function assertMemberExists(
  dependencies: Dependencies,
  profileId: string,
): Promise<void> {
  if (await findAuthUser(dependencies, { profileId })) return
  throw new ApiError('not_found', { detail: `No member has the profile id ${profileId}.` })
}

export async function setMemberLocale(
  dependencies: Dependencies,
  profileId: string,
  locale: Locale,
): Promise<void> {
  const caller = toMemberCaller(profileId)
  const { displayName, contactEmail, pushEnabled } = await getProfile(dependencies, caller)
  await updateProfile(dependencies, caller, { displayName, contactEmail, pushEnabled, locale })
}

/** Opens a session without a mailed code. */
export function signInMember(
  { database, getCurrentTime }: Dependencies,
  profileId: string,
): Promise<SignInResult & { pin: string }> {
  const session = { profileId, deviceName: 'Browser preview' }
  return database.runAsSystem(async (transaction) => ({
    ...(await openSession(transaction, session, getCurrentTime())),
    profile: await selectProfile(transaction, profileId),
    pin: DEV_PIN,
  }))
}
