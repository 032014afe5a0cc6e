import type { MemberCaller } from '../../db/database.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import type { Locale } from '../../locale.ts'
import type { ZipEntry } from '../../zip/writeZip.ts'
import { JWKS_PATH } from '../evidence/layout.ts'
import { assertStorageAvailable, formatJson } from '../evidence/messageEntries.ts'
import { listFolders } from '../folders/service.ts'
import { getJwks } from '../receipts/service.ts'
import { createArchiveLayout, getArchiveFileName, PERSONAL_DATA_PATH } from './layout.ts'
import { listMessageIds, loadMessageBatch, type MessageBatch } from './messageBatches.ts'
import { getPersonalData } from './personalData.ts'

const BATCH_SIZE = 50

/** `entries` loads one batch of messages at a time, and holds no connection between batches. */
export async function prepareArchive(
  dependencies: Dependencies,
  caller: MemberCaller,
  { folderId, locale }: { folderId?: string; locale: Locale },
): Promise<{ fileName: string; entries: AsyncIterable<ZipEntry> }> {
  const exportedAt = dependencies.getCurrentTime()
  const folders = await listFolders(dependencies, caller)
  const folder = folders.find(({ id }) => id === folderId)
  if (folderId && !folder) throw new ApiError('not_found')

  const layout = createArchiveLayout(folder ? [folder] : folders, locale)
  const rootContents = new Map(layout.folderPaths.map((path) => [path, '']))
  rootContents.set(JWKS_PATH, formatJson(await getJwks(dependencies)))
  // A single folder is exported for someone else, such as a tax adviser.
  if (!folder) {
    rootContents.set(PERSONAL_DATA_PATH, formatJson(await getPersonalData(dependencies, caller)))
  }

  const messageIds = await listMessageIds(dependencies, caller, folderId)
  const loadBatch = (startIndex: number): Promise<MessageBatch> =>
    loadMessageBatch(dependencies, caller, messageIds.slice(startIndex, startIndex + BATCH_SIZE))
  const firstBatch = await loadBatch(0)
  await assertStorageAvailable(firstBatch.readFile, firstBatch.messages)

  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    for (const [path, content] of rootContents) yield { path, content, modifiedAt: exportedAt }
    for (let startIndex = 0; startIndex < messageIds.length; startIndex += BATCH_SIZE) {
      const { messages, readFile } = startIndex === 0 ? firstBatch : await loadBatch(startIndex)
      for (const message of messages) yield* layout.createMessageEntries(message, readFile)
    }
  }

  return { fileName: getArchiveFileName(exportedAt, locale, folder), entries: generateEntries() }
}
