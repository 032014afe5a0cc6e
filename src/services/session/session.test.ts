import { randomUUID } from 'node:crypto'

import { http, HttpResponse } from 'msw'

import { api } from '@/sdk/api'
import { SessionEndedError } from '@/sdk/errors'
import { useMailboxStore } from '@/store/mailboxStore'
import { listPendingMutations } from '@/store/mutationStore'
import { getProfileStorage } from '@/store/profileStorage'
import { useSessionStore } from '@/store/sessionStore'

import {
  createConnection,
  createFolder,
  createMessage,
  createPdfBytes,
  createProfile,
} from '../../../dev/testing/factories'
import { EXPIRED_TOKEN } from '../../../dev/testing/fakeApi/accountHandlers'
import { createErrorResponse, createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import {
  expireSession,
  restartApp,
  signIn,
  startSignedIn,
  startSignedOut,
  type TestApp,
} from '../../../dev/testing/session'
import { enqueueMutations } from '../mutations/enqueueMutations'
import { eraseSession, signOut } from './session'

const getStatus = () => useSessionStore.getState().status

function queueFolderCreation({ server }: TestApp) {
  server.addHandlers(http.post('*/folders', () => createErrorResponse(503, 'service_unavailable')))
  enqueueMutations([{ type: 'createFolder', folder: createFolder({ name: 'Steuer' }) }])
}

describe('an expired access token', () => {
  test('is refreshed once for concurrent requests', async () => {
    const app = await startSignedOut()

    await signIn(app, { accessToken: EXPIRED_TOKEN })

    expect(app.server.listRequests('POST /auth/refresh')).toHaveLength(1)
  })

  test.each([
    ['a network failure', () => HttpResponse.error()],
    ["a proxy's 401", () => createHtmlResponse(401)],
  ])('signs nobody out when the refresh meets %s', async (_description, resolver) => {
    const app = await startSignedOut()
    app.server.addHandlers(http.post('*/auth/refresh', resolver))

    await signIn(app, { accessToken: EXPIRED_TOKEN })

    expect(getStatus()).toBe('signedIn')
  })
})

describe('a refused refresh token', () => {
  test('ends the session', async () => {
    const app = await startSignedOut()

    await signIn(app, { accessToken: EXPIRED_TOKEN, refreshToken: EXPIRED_TOKEN })

    expect(getStatus()).toBe('expired')
  })

  test('erases the cached records', async () => {
    const connection = createConnection()
    const app = await startSignedIn({
      connections: [connection],
      messages: [createMessage(connection)],
    })
    const { records } = getProfileStorage()

    await expireSession(app)

    expect(records.listKeys()).toEqual([])
  })

  test('erases downloaded files but not unsent ones', async () => {
    const app = await startSignedIn()
    const { files } = getProfileStorage()
    const uri = app.platform.temporaryFiles.addFile(createPdfBytes())
    await files.importFile('cache.first', uri)
    await files.importFile('unsent.second', uri)

    await expireSession(app)

    expect(await files.listFiles()).toMatchObject([{ key: 'unsent.second' }])
  })

  test("keeps pending mutations for the member's next sign-in", async () => {
    const app = await startSignedIn()
    queueFolderCreation(app)
    await expireSession(app)

    await signIn(app)

    expect(useMailboxStore.getState().folders).toMatchObject([{ name: 'Steuer' }])
  })

  test('hides pending mutations from another member', async () => {
    const app = await startSignedIn()
    queueFolderCreation(app)
    await expireSession(app)
    app.server.state.profile = createProfile({ id: randomUUID() })

    await signIn(app)

    expect(listPendingMutations()).toEqual([])
  })
})

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const { server } = await startSignedIn()

    await signOut()

    expect(server.listRequests('DELETE /auth/session')).toHaveLength(1)
  })

  test('erases unsent data', async () => {
    const app = await startSignedIn()
    queueFolderCreation(app)

    await signOut()
    await signIn(app)

    expect(listPendingMutations()).toEqual([])
  })

  test('works offline and lasts over a restart', async () => {
    const app = await startSignedIn()
    app.platform.controls.setConnected(false)

    await signOut()
    await restartApp(app)

    expect(getStatus()).toBe('signedOut')
  })

  test('discards a response that arrives afterwards', async () => {
    const { server } = await startSignedIn()
    server.addHandlers(
      http.get('*/folders', async () => {
        await eraseSession(server.state.profile.id)
        return HttpResponse.json({ folders: [] })
      }),
    )

    await expect(api.listFolders()).rejects.toThrow(SessionEndedError)
  })
})

test('asks for a new sign-in when the system has invalidated the storage keys', async () => {
  const app = await startSignedIn()
  await app.platform.secureStorage.removeItem(`keys.${app.server.state.profile.id}`)

  await restartApp(app)

  expect(getStatus()).toBe('expired')
})
