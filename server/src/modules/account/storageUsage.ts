import { and, count, eq, not, sum } from 'drizzle-orm'

import type { MemberCaller } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import type { StorageUsage } from './schemas.ts'

/** A file counts once for each message that it is attached to, as in the archive export. */
export async function getStorageUsage(
  { database }: Dependencies,
  caller: MemberCaller,
): Promise<StorageUsage> {
  const rows = await database.runAs(caller, (transaction) =>
    transaction
      .select({ usedBytes: sum(messages.sizeBytes), messageCount: count() })
      .from(messages)
      .where(and(eq(messages.profileId, caller.profileId), not(messages.deletedByMember))),
  )
  const { usedBytes, messageCount } = getOnlyRow(rows)
  return { usedBytes: Number(usedBytes), messageCount }
}
