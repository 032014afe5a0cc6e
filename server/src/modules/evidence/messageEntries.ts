import { inArray } from 'drizzle-orm'

import { formatIsoDate } from '../../berlinTime.ts'
import { createFileDecryptor } from '../../crypto/fileEncryption.ts'
import type { Caller } from '../../db/database.ts'
import { files } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { createNameAllocator, truncateUtf8 } from '../../zip/entryNames.ts'
import type { ZipEntry } from '../../zip/writeZip.ts'
import type { MimeType } from '../files/schemas.ts'
import type { SharedMessage } from '../messages/schemas.ts'
import type { Receipt, ReceiptClaims } from '../receipts/schemas.ts'
import { decodeReceiptClaims } from '../receipts/service.ts'

// Windows Explorer extracts paths of at most 260 characters.
const MAX_ORGANIZATION_NAME_BYTES = 50
const MAX_SUBJECT_BYTES = 80

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png)$/i
const EXTENSIONS: Record<MimeType, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
}

export type FileReader = (fileId: string) => AsyncGenerator<Buffer>

export function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`
}

export function getDeliveryClaims([deliveryReceipt]: Receipt[]): ReceiptClaims {
  if (!deliveryReceipt) throw new Error('Expected a delivered receipt, received no receipts')
  return decodeReceiptClaims(deliveryReceipt)
}

/** `2027-01-08 Havelwerk GmbH - Entgeltabrechnung`; not yet a safe name. */
export function getMessageLabel({ at, organizationName, subject }: ReceiptClaims): string {
  const shortName = truncateUtf8(organizationName, MAX_ORGANIZATION_NAME_BYTES).trim()
  const shortSubject = truncateUtf8(subject, MAX_SUBJECT_BYTES).trim()
  return `${formatIsoDate(new Date(at))} ${shortName} - ${shortSubject}`
}

/** Loads the keys of all the messages' files in one query; reading then needs no database. */
export async function createFileReader(
  { database, fileStorage, keys }: Dependencies,
  caller: Caller,
  messages: SharedMessage[],
): Promise<FileReader> {
  const fileIds = messages.flatMap(({ attachments }) => attachments.map(({ fileId }) => fileId))
  const rows = await database.runAs(caller, (transaction) =>
    transaction.select().from(files).where(inArray(files.id, fileIds)),
  )
  return async function* readFile(fileId) {
    const file = rows.find(({ id }) => id === fileId)
    if (!file) throw new ApiError('not_found')
    const decryptChunks = createFileDecryptor(keys, file)
    yield* decryptChunks(await fileStorage.readFile(file.storagePath))
  }
}

/** Reads one chunk before the response starts, so that a storage outage is still answered 503. */
export async function assertStorageAvailable(
  readFile: FileReader,
  messages: SharedMessage[],
): Promise<void> {
  const [attachment] = messages.flatMap(({ attachments }) => attachments)
  if (!attachment) return
  const chunks = readFile(attachment.fileId)
  await chunks.next()
  await chunks.return(undefined)
}

/** A name without a document's extension gets its type's, so that the file opens in a viewer. */
export function listAttachmentEntries(
  message: SharedMessage,
  directory: string,
  readFile: FileReader,
): (ZipEntry & { sha256: string })[] {
  const allocateName = createNameAllocator()
  return message.attachments.map(({ fileId, fileName, mimeType, sha256 }) => {
    const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? EXTENSIONS[mimeType]
    const name = allocateName(fileName.replace(EXTENSION_PATTERN, ''), extension)
    const modifiedAt = new Date(message.deliveredAt)
    return { path: `${directory}/${name}`, modifiedAt, content: readFile(fileId), sha256 }
  })
}
