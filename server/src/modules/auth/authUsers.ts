import { eq, getTableColumns, sql } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { authUsers, profiles } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import type { Locale } from '../../locale.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'

// Credentials are handled as the system: the member role can neither read a PIN hash nor write here.

export type AuthUser = typeof authUsers.$inferSelect & { locale: Locale; contactEmail: string }

type AuthUserKey = { profileId: string } | { email: string }

async function selectAuthUser(
  transaction: Transaction,
  key: AuthUserKey,
): Promise<AuthUser | undefined> {
  const hasKey =
    'profileId' in key ? eq(authUsers.profileId, key.profileId) : eq(authUsers.email, key.email)
  const [user] = await transaction
    .select({
      ...getTableColumns(authUsers),
      locale: profiles.locale,
      contactEmail: profiles.contactEmail,
    })
    .from(authUsers)
    .innerJoin(profiles, eq(profiles.id, authUsers.profileId))
    .where(hasKey)
  return user
}

export function findAuthUser(
  { database }: Dependencies,
  key: AuthUserKey,
): Promise<AuthUser | undefined> {
  return database.queryAsSystem((transaction) => selectAuthUser(transaction, key))
}

/** Locks the user's mailbox, which makes its devices sync, and returns the user as of that lock. */
export async function lockAuthUser(
  transaction: Transaction,
  key: AuthUserKey,
): Promise<AuthUser | undefined> {
  const user = await selectAuthUser(transaction, key)
  if (!user) return undefined
  await lockMailbox(transaction, user.profileId)
  return selectAuthUser(transaction, key)
}

/** Throws `invalid_token` when the account was deleted after the request was authenticated. */
export function requireAuthUser(user: AuthUser | undefined): AuthUser {
  if (!user) throw new ApiError('invalid_token')
  return user
}

/** Serializes claims to a sign-in address, which may have no row yet. Precedes the mailbox lock. */
export async function lockEmail(transaction: Transaction, email: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`)
}

export async function updateAuthUser(
  transaction: Transaction,
  lockedUser: AuthUser,
  values: Partial<Pick<AuthUser, 'email' | 'pinHash' | 'pinResetEffectiveAt'>>,
): Promise<void> {
  await transaction.update(authUsers).set(values).where(eq(authUsers.id, lockedUser.id))
}
