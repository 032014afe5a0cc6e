import { formatIsoDate } from '../../berlinTime.ts'
import type { Locale } from '../../locale.ts'
import { createNameAllocator, toSafeName, type NameAllocator } from '../../zip/entryNames.ts'
import type { ZipEntry } from '../../zip/writeZip.ts'
import { BODY_PATH, JWKS_PATH } from '../evidence/layout.ts'
import {
  formatJson,
  getDeliveryClaims,
  getMessageLabel,
  listAttachmentEntries,
  type FileReader,
} from '../evidence/messageEntries.ts'
import type { Folder } from '../folders/schemas.ts'
import type { MessageWithReceipts } from '../messages/schemas.ts'

export const PERSONAL_DATA_PATH = 'personal-data.json'
const MESSAGE_FILE_NAME = 'letter.json'

const NAMES: Record<Locale, { archive: string; noFolder: string }> = {
  en: { archive: 'Archive', noFolder: 'No folder' },
  de: { archive: 'Archiv', noFolder: 'Ohne Ordner' },
}

type Directory = { path: string; allocateName: NameAllocator }

export type ArchiveLayout = {
  folderPaths: string[]
  /** Allocates the message's directory, so call it once per message. */
  createMessageEntries: (message: MessageWithReceipts, readFile: FileReader) => ZipEntry[]
}

export function getArchiveFileName(exportedAt: Date, locale: Locale, folder?: Folder): string {
  const scope = folder?.name ?? NAMES[locale].archive
  return toSafeName(`${formatIsoDate(exportedAt)} Siegelpost - ${scope}`, '.zip')
}

export function createArchiveLayout(folders: Folder[], locale: Locale): ArchiveLayout {
  const allocateRootName = createNameAllocator()
  for (const reservedName of [JWKS_PATH, PERSONAL_DATA_PATH]) allocateRootName(reservedName)

  const createDirectory = (name: string): Directory => ({
    path: `${allocateRootName(name)}/`,
    allocateName: createNameAllocator(),
  })
  const directoriesByFolderId = new Map<string | null, Directory>(
    folders.map(({ id, name }) => [id, createDirectory(name)]),
  )
  const defaultDirectory = createDirectory(NAMES[locale].noFolder)

  return {
    folderPaths: [...directoriesByFolderId.values()].map(({ path }) => path),
    createMessageEntries: (message, readFile) => {
      const parent = directoriesByFolderId.get(message.folderId) ?? defaultDirectory
      const label = getMessageLabel(getDeliveryClaims(message.receipts))
      const directory = parent.path + parent.allocateName(label)
      const modifiedAt = new Date(message.deliveredAt)
      return [
        { path: `${directory}/${BODY_PATH}`, modifiedAt, content: message.body },
        { path: `${directory}/${MESSAGE_FILE_NAME}`, modifiedAt, content: formatJson(message) },
        ...listAttachmentEntries(message, directory, readFile),
      ]
    },
  }
}
