import { z } from 'zod'

import { i18n } from '@/i18n'
import { cacheByLocale } from '@/i18n/localeCache'
import { getPlatform } from '@/platform'
import type { Folder, Message } from '@/sdk/generated/client'
import { createFolderBodyNameMax } from '@/sdk/generated/schemas'
import { useMailboxStore } from '@/store/mailboxStore'
import { getProfileStorage } from '@/store/profileStorage'

import { TextFieldSchema } from '../formFields'
import { enqueueMutations } from '../mutations/enqueueMutations'

export type FolderForm = { name: string }

const getCollator = cacheByLocale(
  (locale) => new Intl.Collator(locale, { numeric: true, sensitivity: 'accent' }),
)

function isNameAvailable(name: string, ownFolderId?: string): boolean {
  return useMailboxStore
    .getState()
    .folders.every(
      (folder) => folder.id === ownFolderId || getCollator().compare(folder.name, name) !== 0,
    )
}

/** `renamedFolderId` names the folder that may keep its own name. */
export function createFolderFormSchema(
  renamedFolderId?: string,
): z.ZodType<FolderForm, FolderForm> {
  return z.object({
    name: TextFieldSchema.min(1, { error: () => i18n.t('archive.nameRequired') })
      .max(createFolderBodyNameMax, {
        error: () => i18n.t('archive.nameTooLong', { limit: createFolderBodyNameMax }),
      })
      .refine((name) => isNameAvailable(name, renamedFolderId), {
        error: () => i18n.t('archive.nameInUse'),
      }),
  })
}

export function sortFolders(folders: Folder[]): Folder[] {
  return [...folders].sort((first, second) => getCollator().compare(first.name, second.name))
}

/** Returns the message count by folder id. An empty folder has no entry. */
export function countMessagesByFolder(messages: Message[]): Map<string, number> {
  const counts = new Map<string, number>()
  for (const { folderId } of messages) {
    if (folderId) counts.set(folderId, (counts.get(folderId) ?? 0) + 1)
  }
  return counts
}

export function createFolder(name: string): Folder {
  const folder = {
    id: getPlatform().crypto.createUuid(),
    profileId: getProfileStorage().profileId,
    name,
    createdAt: new Date().toISOString(),
  }
  enqueueMutations([{ type: 'createFolder', folder }])
  return folder
}

export function renameFolder(folderId: string, name: string): void {
  enqueueMutations([{ type: 'renameFolder', folderId, name }])
}

/** The folder's messages stay in the archive. */
export function deleteFolder(folderId: string): void {
  enqueueMutations([{ type: 'deleteFolder', folderId }])
}
