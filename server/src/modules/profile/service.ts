import { randomUUID } from 'node:crypto'

import { and, eq, sql } from 'drizzle-orm'

import type { MemberCaller, Transaction } from '../../db/database.ts'
import { authUsers, connections, profiles } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import type { Locale } from '../../locale.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import type { Profile, ProfileUpdate } from './schemas.ts'

/** Creates the empty profile of a new sign-in address and returns its id. */
export async function insertProfile(
  transaction: Transaction,
  { email, locale }: { email: string; locale: Locale },
  now: Date,
): Promise<string> {
  const profileId = randomUUID()
  await transaction
    .insert(profiles)
    .values({ id: profileId, contactEmail: email, locale, createdAt: now })
  await transaction.insert(authUsers).values({ profileId, email })
  return profileId
}

/** Throws `invalid_token` when the account was deleted after the request was authenticated. */
export async function selectProfile(transaction: Transaction, profileId: string): Promise<Profile> {
  const [row] = await transaction
    .select({
      id: profiles.id,
      authUserId: authUsers.id,
      email: authUsers.email,
      displayName: profiles.displayName,
      contactEmail: profiles.contactEmail,
      locale: profiles.locale,
      pushEnabled: profiles.pushEnabled,
      termsAcceptedAt: profiles.termsAcceptedAt,
      hasPin: authUsers.hasPin,
      pinResetEffectiveAt: authUsers.pinResetEffectiveAt,
      createdAt: profiles.createdAt,
    })
    .from(profiles)
    .innerJoin(authUsers, eq(authUsers.profileId, profiles.id))
    .where(eq(profiles.id, profileId))
  if (!row) throw new ApiError('invalid_token')
  return {
    ...row,
    termsAcceptedAt: row.termsAcceptedAt?.toISOString() ?? null,
    pinResetEffectiveAt: row.pinResetEffectiveAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }
}

export function getProfile({ database }: Dependencies, caller: MemberCaller): Promise<Profile> {
  return database.runAs(caller, (transaction) => selectProfile(transaction, caller.profileId))
}

export function updateProfile(
  { database, getCurrentTime }: Dependencies,
  caller: MemberCaller,
  { termsAccepted, ...fields }: ProfileUpdate,
): Promise<Profile> {
  const { profileId } = caller
  const termsAcceptedAt = termsAccepted
    ? sql`coalesce(${profiles.termsAcceptedAt}, ${getCurrentTime()})`
    : undefined

  return database.runAs(caller, async (transaction) => {
    await lockMailbox(transaction, profileId)
    await transaction
      .update(profiles)
      .set({ ...fields, termsAcceptedAt })
      .where(eq(profiles.id, profileId))
    await transaction
      .update(connections)
      .set({ displayName: fields.displayName })
      .where(and(eq(connections.profileId, profileId), eq(connections.status, 'active')))
    return selectProfile(transaction, profileId)
  })
}
