import { randomUUID } from 'node:crypto'

import { and, eq, notExists, sql, sum } from 'drizzle-orm'

import { createFileDecryptor, createFileEncryptor } from '../../crypto/fileEncryption.ts'
import type { Caller, Transaction } from '../../db/database.ts'
import { createPlaceholders, prepareQuery } from '../../db/prepareQuery.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { attachments, files } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { MAX_UNATTACHED_SIZE_BYTES } from './limits.ts'
import type { MimeType, UploadedFile } from './schemas.ts'
import { createUploadInspector } from './uploadInspector.ts'

export type FileContent = { mimeType: MimeType; sizeBytes: number; chunks: AsyncIterable<Buffer> }

const insertFileQuery = prepareQuery((transaction) =>
  transaction
    .insert(files)
    .values(
      createPlaceholders([
        'id',
        'profileId',
        'organizationId',
        'storagePath',
        'mimeType',
        'sizeBytes',
        'sha256',
        'wrappedKey',
        'createdAt',
      ]),
    )
    .prepare('insert_file'),
)

async function assertUploadQuota(
  transaction: Transaction,
  profileId: string,
  addedBytes: number,
): Promise<void> {
  // Without the lock, concurrent uploads would each see room for themselves.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${profileId}))`)
  const attachmentsOfFile = transaction
    .select()
    .from(attachments)
    .where(eq(attachments.fileId, files.id))
  const rows = await transaction
    .select({ unattachedBytes: sum(files.sizeBytes) })
    .from(files)
    .where(and(eq(files.profileId, profileId), notExists(attachmentsOfFile)))
  if (Number(getOnlyRow(rows).unattachedBytes) + addedBytes > MAX_UNATTACHED_SIZE_BYTES) {
    throw new ApiError('upload_quota_exceeded')
  }
}

/** Streams the bytes to durable storage first, and only then takes a database connection. */
export async function uploadFile(
  { database, fileStorage, keys, getCurrentTime }: Dependencies,
  caller: Caller,
  { sha256, chunks }: { sha256: string; chunks: AsyncIterable<Buffer> },
): Promise<UploadedFile> {
  const id = randomUUID()
  const storagePath = `${id.slice(0, 2)}/${id}`
  const inspector = createUploadInspector(sha256)
  const encryptor = createFileEncryptor(keys, id)
  await fileStorage.writeFile(storagePath, encryptor.encryptChunks(inspector.inspectChunks(chunks)))

  const file = { id, storagePath, ...inspector.getResult() }
  const uploader =
    caller.role === 'member'
      ? { profileId: caller.profileId, organizationId: null }
      : { profileId: null, organizationId: caller.organizationId }
  try {
    await database.runAs(caller, async (transaction) => {
      if (caller.role === 'member') {
        await assertUploadQuota(transaction, caller.profileId, file.sizeBytes)
      }
      const wrappedKey = encryptor.getWrappedKey()
      const row = { ...file, ...uploader, sha256, wrappedKey, createdAt: getCurrentTime() }
      await insertFileQuery(transaction).execute(row)
    })
  } catch (error) {
    await fileStorage.deleteFile(storagePath)
    throw error
  }
  return file
}

/** Opens a file that the caller uploaded or that is attached to one of the caller's messages. */
export async function openFile(
  { database, fileStorage, keys }: Dependencies,
  caller: Caller,
  fileId: string,
): Promise<FileContent> {
  const [file] = await database.runAs(caller, (transaction) =>
    transaction.select().from(files).where(eq(files.id, fileId)),
  )
  if (!file) throw new ApiError('file_not_found')
  const decryptChunks = createFileDecryptor(keys, file)
  const encryptedChunks = await fileStorage.readFile(file.storagePath)
  const { mimeType, sizeBytes } = file
  return { mimeType, sizeBytes, chunks: decryptChunks(encryptedChunks) }
}
