import { i18n } from '@/i18n'
import { UnreachableError } from '@/sdk/errors'
import { deletionRequestedStore } from '@/store/accountDeletionStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

import { eraseDeletedAccount } from '../session/session'
import { requestSync } from '../sync/syncScheduler'
import { getErrorText } from '../toasts'
import { sendDeletionRequest } from './deletionRequest'

/**
 * Deletes the account on the server, then on this phone. Rejects with `SessionEndedError` when the
 * server's refusal of the session has already signed the member out.
 */
export async function deleteAccount(): Promise<void> {
  const storage = getProfileStorage()
  try {
    await sendDeletionRequest()
  } catch (error) {
    // The sync shows whether the account still exists.
    if (deletionRequestedStore.getValue()) await requestSync()
    assertStorageIsOpen(storage)
    throw error
  }
  await eraseDeletedAccount(storage.profileId)
}

/** Explains a rejection of `deleteAccount`. It says that nothing was deleted only if that is known. */
export function getDeletionErrorText(error: unknown): string {
  if (!(error instanceof UnreachableError)) return getErrorText(error)
  return deletionRequestedStore.getValue()
    ? i18n.t('settings.deleteUnconfirmed')
    : i18n.t('settings.deleteOffline')
}
