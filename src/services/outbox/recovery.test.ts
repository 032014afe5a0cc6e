import { randomUUID } from 'node:crypto'

import { draftStore } from '@/store/draftStore'
import { listOutboxItems } from '@/store/outboxStore'

import { createConnection, createProfile } from '../../../dev/testing/factories'
import {
  createPdfFile,
  listStoredKeys,
  openEmptyDraft,
  queueMessage,
  stallUpload,
  writeDraft,
} from '../../../dev/testing/outbox'
import { expireSession, restartApp, signIn, startSignedIn } from '../../../dev/testing/session'
import { queueDraft } from './outboxActions'
import { flushOutbox } from './outboxScheduler'

const mailbox = { connections: [createConnection()] }

async function startWithStalledSecondUpload() {
  const app = await startSignedIn(mailbox)
  const secondUpload = stallUpload(app, 2)
  await queueMessage(app, { files: [createPdfFile('a.pdf'), createPdfFile('b.pdf')] })
  await secondUpload
  return app
}

test('resumes after a kill without uploading the finished file again', async () => {
  const app = await startWithStalledSecondUpload()

  await restartApp(app)
  await flushOutbox()

  expect(app.server.state.messages.size).toBe(1)
  expect(app.server.state.files.size).toBe(2)
})

test('sends the item when the member signs in again after an expired session', async () => {
  const app = await startWithStalledSecondUpload()
  await expireSession(app)

  await signIn(app)
  await flushOutbox()

  expect(app.server.state.messages.size).toBe(1)
})

test('neither shows nor sends the item to another member', async () => {
  const app = await startWithStalledSecondUpload()
  await expireSession(app)
  app.server.state.profile = createProfile({ id: randomUUID() })

  await signIn(app)
  await flushOutbox()

  expect(listOutboxItems()).toEqual([])
  expect(app.server.state.messages.size).toBe(0)
})

test('keeps only the Outbox item after a kill between queueing and removing the draft', async () => {
  const app = await startSignedIn(mailbox)
  app.platform.controls.setConnected(false)
  const draftId = await writeDraft(app)
  const drafts = draftStore.listRecords()
  queueDraft(draftId)
  draftStore.saveRecords(drafts)

  await restartApp(app, { isConnected: false })

  expect(draftStore.listRecords()).toEqual([])
  expect(listOutboxItems()).toHaveLength(1)
})

test('keeps a draft with its file', async () => {
  const app = await startSignedIn(mailbox)
  await writeDraft(app, { body: 'Anbei' })

  await restartApp(app)

  expect(draftStore.listRecords()).toMatchObject([{ body: 'Anbei' }])
  expect(await listStoredKeys()).toHaveLength(1)
})

test('removes a draft that was opened and left untouched', async () => {
  const app = await startSignedIn(mailbox)
  openEmptyDraft()

  await restartApp(app)

  expect(draftStore.listRecords()).toEqual([])
})

test('removes a file that no record names', async () => {
  const app = await startSignedIn(mailbox)
  draftStore.removeRecords([await writeDraft(app)])

  await restartApp(app)

  expect(await listStoredKeys()).toEqual([])
})
