import { sql } from 'drizzle-orm'
import {
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'

import { bytea, INSTANT } from './columns.ts'
import { organizations } from './organizations.ts'
import { createMemberPolicy, createOrganizationPolicy } from './policies.ts'
import { profiles } from './profiles.ts'

export const connectionStatusEnum = pgEnum('connection_status', ['active', 'revoked'])

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey(),
    organizationId: uuid()
      .notNull()
      .references(() => organizations.id),
    memberReference: text().notNull(),
    codeHash: bytea().notNull().unique('invitations_code'),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
    redeemedAt: timestamp(INSTANT),
    redeemedBy: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index().on(table.organizationId, table.memberReference),
    index().on(table.organizationId, table.createdAt, table.id),
    index().on(table.redeemedBy),
    index()
      .on(table.expiresAt)
      .where(sql`redeemed_at is null`),
    createOrganizationPolicy(),
  ],
)

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    organizationId: uuid()
      .notNull()
      .references(() => organizations.id),
    memberReference: text().notNull(),
    /** Follows the profile while the connection is active, so organizations never read profiles. */
    displayName: text().notNull(),
    status: connectionStatusEnum().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    revokedAt: timestamp(INSTANT),
  },
  (table) => [
    unique('connections_parties').on(table.id, table.profileId, table.organizationId),
    uniqueIndex('connections_active_profile')
      .on(table.profileId, table.organizationId)
      .where(sql`status = 'active'`),
    uniqueIndex('connections_active_reference')
      .on(table.organizationId, table.memberReference)
      .where(sql`status = 'active'`),
    index().on(table.profileId, table.organizationId),
    index().on(table.organizationId, table.memberReference),
    index().on(table.organizationId, table.createdAt, table.id),
    createMemberPolicy(),
    createOrganizationPolicy(),
  ],
)
