import { createFakePlatform } from '../../../dev/fakes'
import { createFolder } from '../../../dev/testing/factories'
import {
  connection,
  createPushEnabledData,
  postMessage,
  receiveMessage,
} from '../../../dev/testing/notifications'
import { queueMessage } from '../../../dev/testing/outbox'
import { startSignedIn, startSignedOut, type TestApp } from '../../../dev/testing/session'
import { enqueueMutations } from '../mutations/enqueueMutations'
import { stopApp } from '../startup'
import { runBackgroundSync } from './backgroundSync'

async function startOffline() {
  const app = await startSignedIn(createPushEnabledData())
  app.platform.controls.setConnected(false)
  return app
}

/** Runs the task in a new process, and returns the notifications shown when it resolves. */
async function launchBackgroundTask({ server, platform: { disk } }: TestApp) {
  stopApp()
  const platform = createFakePlatform({ fetch: server.fetch, disk })
  platform.controls.setForeground(false)
  platform.controls.setNotificationPermission('granted')
  await runBackgroundSync(platform)
  return platform.controls.listNotifications()
}

test('notifies of a message that arrived while the app was closed', async () => {
  const app = await startOffline()
  const { id } = postMessage(app)

  expect(await launchBackgroundTask(app)).toMatchObject([{ id }])
})

test('does not repeat a notification of an earlier process', async () => {
  const app = await startSignedIn(createPushEnabledData())
  await receiveMessage(app)

  expect(await launchBackgroundTask(app)).toEqual([])
})

test('sends pending mutations', async () => {
  const app = await startOffline()
  enqueueMutations([{ type: 'createFolder', folder: createFolder({ name: 'Steuer' }) }])

  await launchBackgroundTask(app)

  expect(app.server.state.folders).toMatchObject([{ name: 'Steuer' }])
})

test('sends the Outbox', async () => {
  const app = await startOffline()
  await queueMessage(app, { subject: 'Kündigung' })

  await launchBackgroundTask(app)

  expect([...app.server.state.messages.values()]).toMatchObject([{ subject: 'Kündigung' }])
})

test('notifies of a queued message whose connection was revoked', async () => {
  const app = await startOffline()
  await queueMessage(app)
  app.server.state.connections = [{ ...connection, status: 'revoked' }]

  expect(await launchBackgroundTask(app)).toMatchObject([{ target: { kind: 'outbox' } }])
})

test('sends no request while nobody is signed in', async () => {
  const app = await startSignedOut()

  await launchBackgroundTask(app)

  expect(app.server.requests).toEqual([])
})
