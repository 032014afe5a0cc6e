import { setImmediate as waitUntilIdle } from 'node:timers/promises'

import { flushOutbox } from '@/services/outbox/outboxScheduler'
import { requestSync } from '@/services/sync/syncScheduler'
import { useSessionStore } from '@/store/sessionStore'

import { createConnection } from '../factories'
import { createFakeApi, type FakeApi } from '../fakeApi'
import { createErrorResponse } from '../fakeApi/responses'
import { signIn } from '../session'
import { startCrashingPhone } from './crashingPhone'
import { createFaultyNetwork, type FaultPlan } from './faultyNetwork'
import { createMember } from './member'

function deleteUnattachedFiles({ state }: FakeApi) {
  const attachments = [...state.messages.values()].flatMap((message) => message.attachments)
  for (const id of state.files.keys()) {
    if (!attachments.some(({ fileId }) => fileId === id)) state.files.delete(id)
  }
}

/** Runs the real services on a crashing phone behind a faulty network. Needs Jest's fake timers. */
export async function startSimulation(faultPlan: FaultPlan) {
  const connection = createConnection()
  const server = createFakeApi({ connections: [connection] })
  const network = createFaultyNetwork(server, faultPlan)
  let isSessionRevoked = false
  let isConnected = true
  const phone = await startCrashingPhone(async (url, init) =>
    isSessionRevoked ? createErrorResponse(401, 'invalid_token') : network.fetch(url, init),
  )
  const member = createMember(connection.organizationId, phone.hasCrashed)
  const getApp = () => ({ server, platform: phone.platform })

  function setConnected(value: boolean) {
    isConnected = value
    phone.platform.controls.setConnected(value)
  }

  /** Restarts a crashed process and signs in after an ended session. */
  async function reopenApp() {
    while (phone.hasCrashed() || useSessionStore.getState().status !== 'signedIn') {
      await waitUntilIdle()
      if (phone.hasCrashed()) {
        await phone.restartProcess({ isConnected })
      } else {
        isSessionRevoked = false
        await signIn(getApp())
      }
    }
  }

  const events = {
    sendOneFile: () => member.sendMessage(getApp(), 1),
    sendThreeFiles: () => member.sendMessage(getApp(), 3),
    editAndSend: () => member.editFirstUnsentMessage(true),
    editAndClose: () => member.editFirstUnsentMessage(false),
    sendDrafts: member.sendDrafts,
    retryFailedItems: member.retryFailedItems,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    advance5Seconds: () => jest.advanceTimersByTime(5_000),
    advance2Minutes: () => jest.advanceTimersByTime(120_000),
    releaseDelayed: network.releaseDelayed,
    startSync: () => void requestSync(),
    revokeSession: () => void (isSessionRevoked = true),
    expireUploads: () => deleteUnattachedFiles(server),
    restartProcess: () => phone.restartProcess({ isConnected }),
  }

  /** Ends all faults, and lets the member send and retry whatever the Sent tab still offers. */
  async function runToCompletion() {
    phone.crashAfterWrites(Infinity)
    isSessionRevoked = false
    network.clearFaults()
    network.releaseDelayed()
    setConnected(true)
    await waitUntilIdle()
    await reopenApp()
    await requestSync()
    member.discardIncompleteDrafts()
    member.sendDrafts()
    member.retryFailedItems()
    await flushOutbox()
    await waitUntilIdle()
  }

  await reopenApp()
  return { server, phone, member, events, reopenApp, waitUntilIdle, runToCompletion }
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>
