import { sql } from 'drizzle-orm'
import {
  bigint,
  index,
  jsonb,
  pgEnum,
  pgPolicy,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'

import { bytea, INSTANT } from './columns.ts'
import {
  createMemberPolicy,
  createOrganizationPolicy,
  currentOrganizationId,
  memberRole,
  organizationRole,
} from './policies.ts'
import { localeEnum, profiles } from './profiles.ts'

export const organizationCategoryEnum = pgEnum('organization_category', [
  'employer',
  'club',
  'insurer',
  'other',
])
export const organizationEventTypeEnum = pgEnum('organization_event_type', [
  'connection.created',
  'connection.revoked',
  'message.received',
  'message.read',
  'message.unread',
])

export type OrganizationEventData = {
  connectionId: string
  memberReference: string
  messageId?: string
  erasesAt?: string
}

export const organizations = pgTable(
  'organizations',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    category: organizationCategoryEnum().notNull(),
    logo: bytea(),
    logoMimeType: text(),
    logoPath: text().generatedAlwaysAs(
      sql`'/organizations/' || id::text || '/logo?version=' || left(md5(logo), 8)`,
    ),
    contactEmail: text(),
    /** The language of the notices sent to `contactEmail`. */
    locale: localeEnum().notNull().default('de'),
    createdAt: timestamp(INSTANT).notNull(),
    suspendedAt: timestamp(INSTANT),
  },
  () => [
    // The subquery is itself limited to the member's connections.
    pgPolicy('member_rows', {
      to: memberRole,
      using: sql`exists (select from connections where connections.organization_id = organizations.id)`,
    }),
    pgPolicy('organization_rows', {
      to: organizationRole,
      using: sql`id = ${currentOrganizationId}`,
    }),
  ],
)

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey(),
    organizationId: uuid()
      .notNull()
      .references(() => organizations.id),
    tokenHash: bytea().notNull().unique('api_keys_token'),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.organizationId)],
).enableRLS()

export const webhooks = pgTable(
  'webhooks',
  {
    organizationId: uuid()
      .primaryKey()
      .references(() => organizations.id),
    url: text().notNull(),
    encryptedSecret: bytea().notNull(),
  },
  () => [createOrganizationPolicy()],
)

/** Written only by `advance_event_sequence`. Its row lock makes events commit in sequence order. */
export const organizationCounters = pgTable('organization_counters', {
  organizationId: uuid()
    .primaryKey()
    .references(() => organizations.id),
  eventSequence: bigint({ mode: 'number' }).notNull(),
}).enableRLS()

export const organizationEvents = pgTable(
  'organization_events',
  {
    id: uuid().primaryKey(),
    organizationId: uuid()
      .notNull()
      .references(() => organizations.id),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    eventSequence: bigint({ mode: 'number' }).notNull(),
    type: organizationEventTypeEnum().notNull(),
    data: jsonb().$type<OrganizationEventData>().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex('organization_events_feed').on(table.organizationId, table.eventSequence),
    index().on(table.profileId),
    createMemberPolicy(),
    createOrganizationPolicy(),
  ],
)
