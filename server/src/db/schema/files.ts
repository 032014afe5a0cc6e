import { sql } from 'drizzle-orm'
import {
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
  },
  (table) => [
    check('files_one_uploader', sql`num_nonnulls(profile_id, organization_id) = 1`),
    index()
      .on(table.profileId, table.createdAt)
      .where(sql`profile_id is not null`),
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
