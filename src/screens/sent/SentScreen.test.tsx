import { screen, userEvent } from '@testing-library/react-native'

import { flushOutbox } from '@/services/outbox/outboxScheduler'

import { createConnection } from '../../../dev/testing/factories'
import { createErrorResponse } from '../../../dev/testing/fakeApi/responses'
import {
  loseNextMessageResponse,
  overridePost,
  queueMessage,
  writeDraft,
} from '../../../dev/testing/outbox'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'

const mailbox = { connections: [createConnection()] }

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }))
}

async function startWithRefusedItem() {
  const app = await startSignedIn(mailbox)
  const restoreRoute = overridePost(app, '/files', () =>
    createErrorResponse(413, 'upload_quota_exceeded', 'Too many unsent files.'),
  )
  const itemId = await queueMessage(app)
  await flushOutbox()
  restoreRoute()
  return { app, itemId }
}

test('opens a draft from its row', async () => {
  await writeDraft(await startSignedIn(mailbox))
  await renderScreen('Tabs', { screen: 'Sent' })

  await pressButton('To Havelwerk GmbH, Krankmeldung, Draft')

  expect(await screen.findByText('Formular.pdf')).toBeVisible()
})

test('counts Outbox items on the tab, but no drafts', async () => {
  const { app } = await startWithRefusedItem()
  await writeDraft(app)

  await renderScreen('Tabs', { screen: 'Sent' })

  expect(await screen.findByRole('tab', { name: 'Sent, 1 not sent yet' })).toBeVisible()
})

test("shows the server's reason on a failed item", async () => {
  await startWithRefusedItem()

  await renderScreen('Tabs', { screen: 'Sent' })

  expect(await screen.findByText('Too many unsent files.')).toBeOnTheScreen()
})

test('lists a message once after a successful retry', async () => {
  await startWithRefusedItem()
  await renderScreen('Tabs', { screen: 'Sent' })

  await pressButton('Try again')

  expect(await screen.findByText('Delivered')).toBeOnTheScreen()
  expect(screen.getAllByText('Krankmeldung')).toHaveLength(1)
})

test('warns before discarding an item that may have arrived', async () => {
  const app = await startSignedIn(mailbox)
  loseNextMessageResponse(app)
  await queueMessage(app)
  await flushOutbox()
  app.platform.controls.setConnected(false)
  await renderScreen('Tabs', { screen: 'Sent' })

  await pressButton('Discard')

  expect(await screen.findByText(/may already have arrived/)).toBeOnTheScreen()
})

test('opens an item in Compose for editing', async () => {
  const { itemId } = await startWithRefusedItem()
  await renderScreen('OutboxItem', { itemId })

  await pressButton('Edit')

  expect(await screen.findByDisplayValue('Krankmeldung')).toBeVisible()
})

test('confirms the delivery of the open item', async () => {
  const { itemId } = await startWithRefusedItem()
  await renderScreen('OutboxItem', { itemId })

  await pressButton('Try again')

  expect(await screen.findByText('Your letter was delivered')).toBeVisible()
})
