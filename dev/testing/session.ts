import { http } from 'msw'

import { api } from '@/sdk/api'
import { SessionEndedError } from '@/sdk/errors'
import type { Tokens } from '@/sdk/generated/client'
import { startSessionWithPin } from '@/services/auth/signIn'
import { startApp, stopApp } from '@/services/startup'
import { requestSync } from '@/services/sync/syncScheduler'
import { usePendingRouteStore } from '@/store/pendingRouteStore'
import { useToastStore } from '@/store/toastStore'

import { createFakePlatform, type FakePlatform } from '../fakes'
import { DEV_PIN } from '../testLogin'
import { createFakeApi, type FakeApi } from './fakeApi'
import { createTokens } from './fakeApi/accountHandlers'
import { createErrorResponse } from './fakeApi/responses'
import type { FakeApiData } from './fakeApi/state'

export type TestApp = { server: FakeApi; platform: FakePlatform }

// Not an `afterEach`, which could run before Testing Library has unmounted the screens.
function resetApp() {
  stopApp()
  useToastStore.setState({ toast: null })
  usePendingRouteStore.setState({ route: null })
}
beforeEach(resetApp)
afterAll(resetApp)

export async function startSignedOut(data: FakeApiData = {}): Promise<TestApp> {
  const server = createFakeApi(data)
  const platform = createFakePlatform({ fetch: server.fetch })
  await startApp(platform)
  return { server, platform }
}

/** Signs the fake API's member in and waits for the first sync. */
export async function signIn({ server }: TestApp, tokens: Partial<Tokens> = {}) {
  await startSessionWithPin(
    { ...createTokens(), ...tokens, profile: server.state.profile },
    DEV_PIN,
  )
  await requestSync()
}

export async function startSignedIn(data: FakeApiData = {}): Promise<TestApp> {
  const app = await startSignedOut(data)
  await signIn(app)
  return app
}

/** Ends the process and starts it again on the same storage. */
export async function restartApp(
  { server, platform: { disk } }: TestApp,
  { isConnected = true } = {},
): Promise<TestApp> {
  stopApp()
  const platform = createFakePlatform({ fetch: server.fetch, disk })
  platform.controls.setConnected(isConnected)
  await startApp(platform)
  return { server, platform }
}

/** Makes the server refuse both tokens once, and waits until the app has ended the session. */
export async function expireSession({ server }: TestApp) {
  const refuseToken = () => createErrorResponse(401, 'invalid_token')
  server.addHandlers(
    http.get('*/auth/sessions', refuseToken, { once: true }),
    http.post('*/auth/refresh', refuseToken, { once: true }),
  )
  await expect(api.listSessions()).rejects.toThrow(SessionEndedError)
}
