import { and, eq, sum } from 'drizzle-orm'

import type { MemberCaller } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { files, messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { matchAttachedFiles } from './attachedFiles.ts'
import type { StorageUsage } from './schemas.ts'

export function getStorageUsage(
  { database }: Dependencies,
  caller: MemberCaller,
): Promise<StorageUsage> {
  const isInArchive = and(
    eq(messages.profileId, caller.profileId),
    eq(messages.deletedByMember, false),
  )
  return database.runAs(caller, async (transaction) => {
    const rows = await transaction
      .select({ usedBytes: sum(files.sizeBytes) })
      .from(files)
      .where(matchAttachedFiles(transaction, isInArchive))
    return {
      usedBytes: Number(getOnlyRow(rows).usedBytes),
      messageCount: await transaction.$count(messages, isInArchive),
    }
  })
}
