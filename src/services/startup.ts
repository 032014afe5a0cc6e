import { getPlatform, setPlatform, type Platform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { loadPreferences } from '@/store/preferencesStore'
import { useSessionStore } from '@/store/sessionStore'

import { reportError } from './diagnostics/reportError'
import { startUsageEvents } from './diagnostics/usageEvents'
import { startLanguageSelection } from './language'
import { startInvitationLinks } from './organizations/invitationLinks'
import { startNotificationRouting } from './push/notificationRouting'
import { deactivateSession, restoreSession } from './session/session'

let startup: Promise<void> | null = null
let stopFunctions: Unsubscribe[] = []

/** Loads what the phone has stored. A failure, such as a locked keychain, can be retried. */
export async function loadStoredState(): Promise<void> {
  try {
    loadPreferences()
    // Decrypted copies remain when the app is killed while it shows or shares a file.
    await getPlatform().temporaryFiles.removeAllFiles()
    await restoreSession()
  } catch (error) {
    reportError(error)
    useSessionStore.setState({ status: 'failed' })
  }
}

/** Starts the services once per process, for the screens or for the background task. */
export function startApp(platform: Platform): Promise<void> {
  if (startup) return startup
  setPlatform(platform)
  stopFunctions = [
    startLanguageSelection(),
    startUsageEvents(),
    startInvitationLinks(),
    startNotificationRouting(),
  ]
  startup = loadStoredState()
  return startup
}

/** Leaves the services as the end of the process would, so that `startApp` can run again. */
export function stopApp(): void {
  stopFunctions.forEach((stop) => stop())
  stopFunctions = []
  deactivateSession('starting')
  startup = null
}
