// A message's JSON is joined from two objects that are already JSON: the unencrypted fields, which
// PostgreSQL serializes, and the decrypted content. Building objects costs a list a third more time.
import { sql, type Column, type SQL } from 'drizzle-orm'

import { decryptBytes } from '../../crypto/encryption.ts'
import type { Keys } from '../../crypto/keys.ts'
import { connections, messages } from '../../db/schema/index.ts'
import type { SharedMessage } from './schemas.ts'

const COMMA = Buffer.from(',')

type Fields = Record<string, Column | SQL>
export type MessageJsonRow = { id: string; fieldsJson: string; encryptedContent: Buffer }

function toIsoTimestamp(column: Column): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

function toJsonObject(fields: Fields): SQL<string> {
  const items = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  )
  return sql`(select row_to_json(fields)::text from (select ${sql.join(items, sql`, `)}) fields)`
}

const SHARED_FIELDS: Fields = {
  id: messages.id,
  connectionId: messages.connectionId,
  organizationId: messages.organizationId,
  direction: messages.direction,
  status: sql`case when ${messages.readAt} is null then 'delivered' else 'read' end`,
  // Sending and delivery are one transaction.
  sentAt: toIsoTimestamp(messages.deliveredAt),
  deliveredAt: toIsoTimestamp(messages.deliveredAt),
  readAt: toIsoTimestamp(messages.readAt),
  inReplyToId: messages.inReplyToId,
  replyDueOn: messages.replyDueOn,
}

export const memberMessageColumns = {
  id: messages.id,
  encryptedContent: messages.encryptedContent,
  fieldsJson: toJsonObject({
    ...SHARED_FIELDS,
    repliedAt: toIsoTimestamp(messages.repliedAt),
    replyDismissed: messages.replyDismissed,
    folderId: messages.folderId,
    deletedByMember: messages.deletedByMember,
  }),
}

/** Needs a join with `connections`. */
export const organizationMessageColumns = {
  id: messages.id,
  encryptedContent: messages.encryptedContent,
  fieldsJson: toJsonObject({
    ...SHARED_FIELDS,
    memberReference: connections.memberReference,
    displayName: connections.displayName,
  }),
}

/** Joins `{fields}` and `{content}` into the chunks of `{fields,content}`. */
function serializeMessage(
  keys: Keys,
  { id, fieldsJson, encryptedContent }: MessageJsonRow,
): Buffer[] {
  const contentJson = decryptBytes(keys, id, encryptedContent)
  return [Buffer.from(fieldsJson.slice(0, -1)), COMMA, contentJson.subarray(1)]
}

export function parseMessage<Message extends SharedMessage>(
  keys: Keys,
  row: MessageJsonRow,
): Message {
  return JSON.parse(Buffer.concat(serializeMessage(keys, row)).toString()) as Message
}

/** Returns the JSON of `{ messages, ...page }`. */
export function serializeMessagePage(
  keys: Keys,
  rows: MessageJsonRow[],
  page: { cursor: string },
): Buffer {
  const chunks: Buffer[] = [Buffer.from('{"messages":[')]
  for (const [index, row] of rows.entries()) {
    if (index > 0) chunks.push(COMMA)
    chunks.push(...serializeMessage(keys, row))
  }
  chunks.push(Buffer.from(`],${JSON.stringify(page).slice(1)}`))
  return Buffer.concat(chunks)
}
