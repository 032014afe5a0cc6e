import { http, HttpResponse } from 'msw'

import { SessionEndedError, UnreachableError } from '@/sdk/errors'
import { draftStore } from '@/store/draftStore'
import { useSessionStore } from '@/store/sessionStore'
import { useToastStore } from '@/store/toastStore'

import { createConnection } from '../../../dev/testing/factories'
import {
  createEmptyResponse,
  createErrorResponse,
  createHtmlResponse,
} from '../../../dev/testing/fakeApi/responses'
import { writeDraft } from '../../../dev/testing/outbox'
import {
  expireSession,
  restartApp,
  signIn,
  startSignedIn,
  type TestApp,
} from '../../../dev/testing/session'
import { requestSync } from '../sync/syncScheduler'
import { deleteAccount, getDeletionErrorText } from './deleteAccount'

async function startWithDraft() {
  const app = await startSignedIn({ connections: [createConnection()] })
  await writeDraft(app)
  return app
}

function revokeSessions({ server }: TestApp) {
  server.addHandlers(http.all('*', () => createErrorResponse(401, 'invalid_token')))
}

/** Deletes the account on the fake server, and answers with `createResponse`. */
function acceptDeletion(app: TestApp, createResponse: () => Response) {
  app.server.addHandlers(
    http.delete('*/account', () => {
      revokeSessions(app)
      return createResponse()
    }),
  )
}

function dropConnection({ platform }: TestApp) {
  platform.controls.setConnected(false)
  return HttpResponse.error()
}

function expectAccountErased({ platform: { disk } }: TestApp) {
  expect(useSessionStore.getState().status).toBe('signedOut')
  expect([...disk.secrets.keys(), ...disk.keyValues.keys(), ...disk.files.keys()]).toEqual([])
  expect(useToastStore.getState().toast?.text).toBe('Your account has been deleted')
}

test("erases the phone's data after the server's confirmation", async () => {
  const app = await startWithDraft()
  acceptDeletion(app, createEmptyResponse)

  await deleteAccount()

  expectAccountErased(app)
})

test("erases the phone's data when the confirmation is lost", async () => {
  const app = await startWithDraft()
  acceptDeletion(app, () => createHtmlResponse(502))

  await expect(deleteAccount()).rejects.toThrow(SessionEndedError)

  expectAccountErased(app)
})

test("erases the phone's data at the next start when the network is lost too", async () => {
  const app = await startWithDraft()
  acceptDeletion(app, () => dropConnection(app))
  await expect(deleteAccount()).rejects.toThrow(UnreachableError)

  await restartApp(app)
  await requestSync()

  expectAccountErased(app)
})

test('says that the outcome is unknown when the network is lost during the request', async () => {
  const app = await startWithDraft()
  acceptDeletion(app, () => dropConnection(app))

  expect(await deleteAccount().catch(getDeletionErrorText)).toMatch('deletion is not confirmed')
})

test('says that nothing was deleted when the account outlives a failed request', async () => {
  const { server } = await startWithDraft()
  server.addHandlers(http.delete('*/account', () => createHtmlResponse(502)))

  expect(await deleteAccount().catch(getDeletionErrorText)).toMatch('nothing has been deleted')
})

test('does not queue a deletion that is requested offline', async () => {
  const { server, platform } = await startWithDraft()
  platform.controls.setConnected(false)
  await expect(deleteAccount()).rejects.toThrow(UnreachableError)

  platform.controls.setConnected(true)
  await requestSync()

  expect(server.listRequests('DELETE /account')).toEqual([])
})

test('keeps drafts when the session expires after a failed request', async () => {
  const app = await startWithDraft()
  app.server.addHandlers(http.delete('*/account', () => createHtmlResponse(502)))
  await expect(deleteAccount()).rejects.toThrow(UnreachableError)

  await expireSession(app)
  await signIn(app)

  expect(draftStore.listRecords()).toHaveLength(1)
})

test('does not take an already revoked session for a deleted account', async () => {
  const app = await startWithDraft()
  revokeSessions(app)

  await expect(deleteAccount()).rejects.toThrow(SessionEndedError)

  expect(useSessionStore.getState().status).toBe('expired')
})
