import { and, asc, eq, type SQL } from 'drizzle-orm'

import { decryptText, encryptText } from '../../crypto/encryption.ts'
import type { Keys } from '../../crypto/keys.ts'
import type { MemberCaller } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { folders, messages } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import type { Folder } from './schemas.ts'

type FolderInput = Pick<Folder, 'id' | 'name'>

function toFolder(keys: Keys, row: typeof folders.$inferSelect): Folder {
  const name = decryptText(keys, row.id, row.encryptedName)
  return { id: row.id, profileId: row.profileId, name, createdAt: row.createdAt.toISOString() }
}

function matchFolder(caller: MemberCaller, folderId: string): SQL | undefined {
  return and(eq(folders.profileId, caller.profileId), eq(folders.id, folderId))
}

export async function listFolders(
  { database, keys }: Dependencies,
  caller: MemberCaller,
): Promise<Folder[]> {
  const rows = await database.runAs(caller, (transaction) =>
    transaction
      .select()
      .from(folders)
      .where(eq(folders.profileId, caller.profileId))
      .orderBy(asc(folders.createdAt)),
  )
  return rows.map((row) => toFolder(keys, row))
}

/** Repeating an id returns the existing folder unchanged. */
export function createFolder(
  { database, keys, getCurrentTime }: Dependencies,
  caller: MemberCaller,
  { id, name }: FolderInput,
): Promise<Folder> {
  const { profileId } = caller
  return database.runAs(caller, async (transaction) => {
    await lockMailbox(transaction, profileId)
    const encryptedName = encryptText(keys, id, name)
    await transaction
      .insert(folders)
      .values({ id, profileId, encryptedName, createdAt: getCurrentTime() })
      .onConflictDoNothing()
    const rows = await transaction.select().from(folders).where(matchFolder(caller, id))
    return toFolder(keys, getOnlyRow(rows))
  })
}

export function renameFolder(
  { database, keys }: Dependencies,
  caller: MemberCaller,
  { id, name }: FolderInput,
): Promise<Folder> {
  return database.runAs(caller, async (transaction) => {
    await lockMailbox(transaction, caller.profileId)
    const [row] = await transaction
      .update(folders)
      .set({ encryptedName: encryptText(keys, id, name) })
      .where(matchFolder(caller, id))
      .returning()
    if (!row) throw new ApiError('not_found')
    return toFolder(keys, row)
  })
}

/** The folder's messages stay in the archive, without a folder. */
export function deleteFolder(
  { database }: Dependencies,
  caller: MemberCaller,
  folderId: string,
): Promise<void> {
  return database.runAs(caller, async (transaction) => {
    const changeSequence = await lockMailbox(transaction, caller.profileId)
    await transaction
      .update(messages)
      .set({ folderId: null, changeSequence })
      .where(and(eq(messages.profileId, caller.profileId), eq(messages.folderId, folderId)))
    const { rowCount } = await transaction.delete(folders).where(matchFolder(caller, folderId))
    if (rowCount === 0) throw new ApiError('not_found')
  })
}
