import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'

import { bytea, INSTANT } from './columns.ts'
import { connections } from './connections.ts'
import { files } from './files.ts'
import {
  createMemberPolicy,
  createOrganizationPolicy,
  memberRole,
  organizationRole,
} from './policies.ts'
import { folders } from './profiles.ts'

export const directionEnum = pgEnum('direction', ['inbound', 'outbound'])
export const receiptKindEnum = pgEnum('receipt_kind', ['delivered', 'read'])

// Foreign keys ignore row-level security, so each one below includes both parties.
const partyColumns = { profileId: uuid().notNull(), organizationId: uuid().notNull() }

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    ...partyColumns,
    connectionId: uuid().notNull(),
    direction: directionEnum().notNull(),
    /** Subject, body and attachment list as one immutable JSON document: one decryption a row. */
    encryptedContent: bytea().notNull(),
    /** The total size of the attachments, so that storage usage needs no join. */
    sizeBytes: integer().notNull().default(0),
    inReplyToId: uuid(),
    replyDueOn: date(),
    deliveredAt: timestamp(INSTANT).notNull(),
    readAt: timestamp(INSTANT),
    repliedAt: timestamp(INSTANT),
    replyDismissed: boolean().notNull().default(false),
    folderId: uuid(),
    deletedByMember: boolean().notNull().default(false),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    unique('messages_parties').on(table.id, table.profileId, table.organizationId),
    foreignKey({
      name: 'messages_connection',
      columns: [table.connectionId, table.profileId, table.organizationId],
      foreignColumns: [connections.id, connections.profileId, connections.organizationId],
    }).onDelete('cascade'),
    foreignKey({
      name: 'messages_in_reply_to',
      columns: [table.inReplyToId, table.profileId, table.organizationId],
      foreignColumns: [table.id, table.profileId, table.organizationId],
    }),
    foreignKey({
      name: 'messages_folder',
      columns: [table.profileId, table.folderId],
      foreignColumns: [folders.profileId, folders.id],
    }),
    index('messages_feed').on(table.profileId, table.changeSequence, table.id),
    index('messages_storage_usage')
      .on(table.profileId, table.sizeBytes)
      .where(sql`not deleted_by_member`),
    index().on(table.organizationId, table.deliveredAt, table.id),
    index().on(table.connectionId, table.deliveredAt),
    index()
      .on(table.inReplyToId)
      .where(sql`in_reply_to_id is not null`),
    index()
      .on(table.folderId)
      .where(sql`folder_id is not null`),
    index('messages_outbound')
      .on(table.organizationId, table.deliveredAt, table.id)
      .where(sql`direction = 'outbound'`),
    index('messages_outbound_unread')
      .on(table.organizationId, table.deliveredAt, table.id)
      .where(sql`direction = 'outbound' and read_at is null`),
    index('messages_unread')
      .on(table.organizationId, table.deliveredAt, table.id)
      .where(sql`read_at is null`),
    index('messages_read')
      .on(table.organizationId, table.deliveredAt, table.id)
      .where(sql`read_at is not null`),
    createMemberPolicy(),
    createOrganizationPolicy(),
    pgPolicy('member_direction', {
      as: 'restrictive',
      for: 'insert',
      to: memberRole,
      withCheck: sql`direction = 'outbound'`,
    }),
    pgPolicy('organization_direction', {
      as: 'restrictive',
      for: 'insert',
      to: organizationRole,
      withCheck: sql`direction = 'inbound'`,
    }),
  ],
)

/** Grants both parties access to a file and keeps it from deletion. Its name is message content. */
export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    ...partyColumns,
    messageId: uuid().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'restrict' }),
  },
  (table) => [
    foreignKey({
      name: 'attachments_message',
      columns: [table.messageId, table.profileId, table.organizationId],
      foreignColumns: [messages.id, messages.profileId, messages.organizationId],
    }).onDelete('cascade'),
    index().on(table.messageId),
    index().on(table.fileId, table.profileId),
    createMemberPolicy(),
    createOrganizationPolicy(),
  ],
)

export const receipts = pgTable(
  'receipts',
  {
    id: uuid().primaryKey(),
    ...partyColumns,
    messageId: uuid().notNull(),
    kind: receiptKindEnum().notNull(),
    at: timestamp(INSTANT).notNull(),
    payloadHash: text().notNull(),
    /** The JWS contains the subject and file names. */
    encryptedSignature: bytea().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'receipts_message',
      columns: [table.messageId, table.profileId, table.organizationId],
      foreignColumns: [messages.id, messages.profileId, messages.organizationId],
    }).onDelete('cascade'),
    unique('receipts_one_per_kind').on(table.messageId, table.kind),
    createMemberPolicy(),
    createOrganizationPolicy(),
  ],
)
