import { getPlatform } from '@/platform'
import { CancelledError } from '@/sdk/errors'
import { useLockStore } from '@/store/lockStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

import { runWithSystemUi } from '../lock/systemUi'
import type { ShareableMimeType } from './fileNames'
import { decryptStoredFile, removeTemporaryFile, type StoredDocument } from './storedFiles'

export type TemporaryFile = { uri: string; mimeType: ShareableMimeType }

function waitUntilUnlocked(): Promise<void> {
  return new Promise((resolve) => {
    if (!useLockStore.getState().isLocked) return resolve()
    const unsubscribe = useLockStore.subscribe(({ isLocked }) => {
      if (isLocked) return
      unsubscribe()
      resolve()
    })
  })
}

/** Keeps the file. The sheet would show above the app lock, so it waits for the unlock. */
export async function openShareSheet(
  { uri, mimeType }: TemporaryFile,
  signal?: AbortSignal,
): Promise<void> {
  const storage = getProfileStorage()
  await waitUntilUnlocked()
  assertStorageIsOpen(storage)
  if (signal?.aborted) throw new CancelledError()
  await runWithSystemUi(() => getPlatform().sharing.shareFile(uri, mimeType))
}

/** An Android app can read the file after the sheet has closed, so there the next launch removes it. */
export function releaseSharedFile({ uri }: TemporaryFile): void {
  if (getPlatform().device.os === 'ios') removeTemporaryFile(uri)
}

export async function shareTemporaryFile(file: TemporaryFile, signal?: AbortSignal): Promise<void> {
  try {
    await openShareSheet(file, signal)
  } catch (error) {
    removeTemporaryFile(file.uri)
    throw error
  }
  releaseSharedFile(file)
}

/** Shares a decrypted copy under the file's own name. */
export async function shareStoredFile(file: StoredDocument, signal?: AbortSignal): Promise<void> {
  const { uri } = await decryptStoredFile(file)
  await shareTemporaryFile({ uri, mimeType: file.mimeType }, signal)
}
