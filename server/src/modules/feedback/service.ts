import { asc, eq, getTableColumns } from 'drizzle-orm'

import { decryptText, encryptText } from '../../crypto/encryption.ts'
import type { MemberCaller } from '../../db/database.ts'
import { feedback, profiles } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import type { Locale } from '../../locale.ts'
import type { NewFeedback } from './schemas.ts'

/** `contactEmail` and `locale` tell the operator where and in which language to answer. */
type FeedbackEntry = NewFeedback & { createdAt: string; contactEmail: string; locale: Locale }

/** Repeating an id keeps the first feedback. */
export async function sendFeedback(
  { database, keys, getCurrentTime }: Dependencies,
  caller: MemberCaller,
  { text, ...fields }: NewFeedback,
): Promise<void> {
  const encryptedText = encryptText(keys, fields.id, text)
  await database.runAs(caller, (transaction) =>
    transaction
      .insert(feedback)
      .values({
        ...fields,
        encryptedText,
        profileId: caller.profileId,
        createdAt: getCurrentTime(),
      })
      .onConflictDoNothing(),
  )
}

/** Lists the feedback of all members, oldest first. */
export async function listFeedback({
  database,
  keys,
}: Pick<Dependencies, 'database' | 'keys'>): Promise<FeedbackEntry[]> {
  const rows = await database.queryAsSystem((transaction) =>
    transaction
      .select({
        ...getTableColumns(feedback),
        contactEmail: profiles.contactEmail,
        locale: profiles.locale,
      })
      .from(feedback)
      .innerJoin(profiles, eq(profiles.id, feedback.profileId))
      .orderBy(asc(feedback.createdAt)),
  )
  return rows.map((row) => ({
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    category: row.category,
    text: decryptText(keys, row.id, row.encryptedText),
    appVersion: row.appVersion,
    contactEmail: row.contactEmail,
    locale: row.locale,
  }))
}
