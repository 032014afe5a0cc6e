import type { RootStackParamList } from '@/navigation/routes'
import { getPlatform } from '@/platform'
import type { SignInResult } from '@/sdk/generated/client'
import { startSessionWithPin } from '@/services/auth/signIn'
import { deactivateSession } from '@/services/session/session'
import { startApp } from '@/services/startup'
import { requestSync } from '@/services/sync/syncScheduler'
import { usePendingRouteStore } from '@/store/pendingRouteStore'

export type DevSession = SignInResult & { pin: string }

type PendingRouteState = ReturnType<typeof usePendingRouteStore.getState>

/** Shortcuts into the app's services, for the dev panel and the browser tests. */
export const appControls = {
  /** Replaces the current session, if any, without the sign-in screens. */
  async signIn({ pin, ...signInResult }: DevSession): Promise<void> {
    await startApp(getPlatform())
    deactivateSession('starting')
    await startSessionWithPin(signInResult, pin)
  },

  requestSync,

  /** Opens any signed-in screen by the path that links and notifications take. */
  openScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): void {
    usePendingRouteStore.setState({ route: { name, params } } as PendingRouteState)
  },
}
