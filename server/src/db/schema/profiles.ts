import {
  bigint,
  boolean,
  pgEnum,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { sql } from 'drizzle-orm'

import { LOCALES } from '../../locale.ts'
import { bytea, INSTANT } from './columns.ts'
import { createMemberPolicy, currentProfileId, memberRole } from './policies.ts'

export const localeEnum = pgEnum('locale', LOCALES)
export const feedbackCategoryEnum = pgEnum('feedback_category', ['question', 'idea', 'problem'])

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey(),
    /** Empty until onboarding. */
    displayName: text().notNull().default(''),
    /** Empty once the account is deleted. */
    contactEmail: text().notNull(),
    locale: localeEnum().notNull(),
    pushEnabled: boolean().notNull().default(false),
    termsAcceptedAt: timestamp(INSTANT),
    lastUnreadNoticeAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
    deletedAt: timestamp(INSTANT),
  },
  () => [pgPolicy('member_rows', { to: memberRole, using: sql`id = ${currentProfileId}` })],
)

/** Written only by `advance_change_sequence`. Its row lock serializes a mailbox's writers. */
export const mailboxCounters = pgTable('mailbox_counters', {
  profileId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  changeSequence: bigint({ mode: 'number' }).notNull(),
}).enableRLS()

export const folders = pgTable(
  'folders',
  {
    id: uuid().notNull(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    encryptedName: bytea().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.id] }), createMemberPolicy()],
)

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().notNull(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    category: feedbackCategoryEnum().notNull(),
    encryptedText: bytea().notNull(),
    appVersion: text().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.id] }), createMemberPolicy()],
)
