import { i18n } from '@/i18n'
import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { api } from '@/sdk/api'
import { closeAuthorization, openAuthorization } from '@/sdk/authorization'
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  type Credentials,
} from '@/sdk/credentials'
import type { SignInResult } from '@/sdk/generated/client'
import { queryClient } from '@/sdk/queryClient'
import { deletionRequestedStore } from '@/store/accountDeletionStore'
import { getProfileStorage, profileStorageStore, type ProfileStorage } from '@/store/profileStorage'
import { useSessionStore } from '@/store/sessionStore'
import { syncedProfileStore } from '@/store/syncedStores'

import { startDeletionCheck } from '../account/deletionRequest'
import { startDownloadCleanup } from '../attachments/downloadCleanup'
import { reportError } from '../diagnostics/reportError'
import { startAppLock } from '../lock/appLock'
import { startOutbox } from '../outbox/outboxScheduler'
import { clearNotifications, startNotifications } from '../push/notifications'
import { startSync } from '../sync/syncScheduler'
import { showToast } from '../toasts'
import { deleteCachedData, deleteProfileData, openProfileStorage } from './profileData'

let stopFunctions: Unsubscribe[] = []

function activateSession(credentials: Credentials, { isRestored }: { isRestored: boolean }): void {
  const storage = getProfileStorage()
  openAuthorization(credentials, () =>
    deletionRequestedStore.getValue()
      ? eraseDeletedAccount(storage.profileId)
      : expireSession(storage),
  )
  stopFunctions = [
    startAppLock({ isInitiallyLocked: isRestored }),
    startSync(),
    startOutbox(),
    startNotifications({ isNewSession: !isRestored }),
    startDeletionCheck(),
    startDownloadCleanup(),
  ]
  useSessionStore.setState({ status: 'signedIn' })
}

/** Stops the session's work and drops its data from memory. Nothing stored is changed. */
export function deactivateSession(status: 'starting' | 'signedOut' | 'expired'): void {
  useSessionStore.setState({ status })
  stopFunctions.forEach((stop) => stop())
  stopFunctions = []
  closeAuthorization()
  profileStorageStore.setState({ storage: null })
  queryClient.clear()
}

async function expireSession(storage: ProfileStorage): Promise<void> {
  deactivateSession('expired')
  await removeCredentials()
  await deleteCachedData(storage)
  await getPlatform().temporaryFiles.removeAllFiles()
  await clearNotifications()
}

/** Opens the stored session, locked. It needs no network. */
export async function restoreSession(): Promise<void> {
  const credentials = await loadCredentials()
  if (!credentials) return deactivateSession('signedOut')

  const storage = await openProfileStorage(credentials.profileId)
  profileStorageStore.setState({ storage })
  // The records are gone, and with them the local PIN: only a new sign-in proves the owner.
  if (!syncedProfileStore.getValue()) return expireSession(storage)
  activateSession(credentials, { isRestored: true })
}

/** `prepareStorage` saves what must exist before the session counts as stored. */
export async function startSession(
  { profile, ...tokens }: SignInResult,
  prepareStorage?: () => Promise<void>,
): Promise<void> {
  const storage = await openProfileStorage(profile.id)
  // An interrupted erasure could have left a feed cursor without its messages.
  await deleteCachedData(storage)
  profileStorageStore.setState({ storage })
  syncedProfileStore.saveValue(profile)
  await prepareStorage?.()
  activateSession(await saveCredentials(profile.id, tokens), { isRestored: false })
}

/** Ends the session on this phone and erases all of the profile's data, unsent letters included. */
export async function eraseSession(profileId: string): Promise<void> {
  deactivateSession('signedOut')
  await removeCredentials()
  await deleteProfileData(profileId)
  await getPlatform().temporaryFiles.removeAllFiles()
  await clearNotifications()
}

export async function eraseDeletedAccount(profileId: string): Promise<void> {
  await eraseSession(profileId)
  showToast({ type: 'success', text: i18n.t('settings.accountDeleted') })
}

/** Works offline too: the server's session then lingers, but its tokens no longer exist. */
export async function signOut(): Promise<void> {
  const { profileId } = getProfileStorage()
  await api.deleteCurrentSession().catch(reportError)
  await eraseSession(profileId)
}
