import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
  boolean,
} from 'drizzle-orm/pg-core'
import { sql } from 'drizzle-orm'

import { bytea, INSTANT } from './columns.ts'
import { createMemberPolicy } from './policies.ts'
import { localeEnum, profiles } from './profiles.ts'

export const platformEnum = pgEnum('platform', ['ios', 'android'])

export const authUsers = pgTable(
  'auth_users',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .unique('auth_users_profile')
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** The sign-in address, in lowercase. */
    email: text().notNull().unique(),
    pinHash: bytea(),
    hasPin: boolean()
      .notNull()
      .generatedAlwaysAs(sql`pin_hash is not null`),
    pinResetEffectiveAt: timestamp(INSTANT),
  },
  () => [createMemberPolicy()],
)

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    locale: localeEnum().notNull(),
    codeHash: bytea().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.email)],
).enableRLS()

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    deviceName: text(),
    refreshTokenHash: bytea().notNull().unique('sessions_refresh_token'),
    replacedRefreshTokenHash: bytea().unique('sessions_replaced_refresh_token'),
    createdAt: timestamp(INSTANT).notNull(),
    lastUsedAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.profileId), index().on(table.expiresAt), createMemberPolicy()],
)

export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: bytea().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.expiresAt)],
).enableRLS()

export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    encryptedToken: bytea().notNull(),
    platform: platformEnum().notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.profileId), createMemberPolicy()],
)

/** Security notices that the mail server has not taken yet. */
export const pendingMails = pgTable(
  'pending_mails',
  {
    id: uuid().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** Recipient, subject and text as one JSON document. */
    encryptedMail: bytea().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.profileId)],
).enableRLS()
