import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'

import { bytea, INSTANT } from './columns.ts'
import { organizations } from './organizations.ts'
import {
  createMemberPolicy,
  createOrganizationPolicy,
  memberRole,
  organizationRole,
} from './policies.ts'
import { profiles } from './profiles.ts'

export const mimeTypeEnum = pgEnum('mime_type', ['application/pdf', 'image/jpeg', 'image/png'])

/** Exactly one of `profileId` and `organizationId` is set, and names the uploader. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    profileId: uuid().references(() => profiles.id, { onDelete: 'restrict' }),
    organizationId: uuid().references(() => organizations.id, { onDelete: 'restrict' }),
    storagePath: text().notNull(),
    mimeType: mimeTypeEnum().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    wrappedKey: bytea().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** Cleared once the cleanup job finds the file attached, so that it is examined only once. */
    isCleanupCandidate: boolean().notNull().default(true),
  },
  (table) => [
    check('files_one_uploader', sql`num_nonnulls(profile_id, organization_id) = 1`),
    index()
      .on(table.profileId, table.createdAt)
      .where(sql`profile_id is not null`),
    index('files_cleanup_candidates')
      .on(table.createdAt)
      .where(sql`is_cleanup_candidate`),
    createMemberPolicy(),
    createOrganizationPolicy(),
    // The subquery is itself limited to the caller's attachments.
    pgPolicy('attached_rows', {
      for: 'select',
      to: [memberRole, organizationRole],
      using: sql`exists (select from attachments where attachments.file_id = files.id)`,
    }),
  ],
)

/** Files whose row is deleted and whose bytes may still be in the storage. */
export const fileTombstones = pgTable('file_tombstones', {
  storagePath: text().primaryKey(),
}).enableRLS()
