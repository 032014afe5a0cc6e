import { act, screen } from '@testing-library/react-native'

import { revokeConnection } from '@/services/organizations/linking'
import { requestSync } from '@/services/sync/syncScheduler'
import { useMailboxStore } from '@/store/mailboxStore'

import { createMessage } from '../../../dev/testing/factories'
import { startWithAttachment } from '../../../dev/testing/reading'
import { renderApp, renderScreen } from '../../../dev/testing/renderScreen'
import { restartApp } from '../../../dev/testing/session'
import { enterPin, pressButton } from '../../../dev/testing/userActions'
import { DEV_PIN } from '../../../dev/testLogin'

async function pressNotificationWhileLocked() {
  const app = await startWithAttachment({ body: 'Anbei Ihre Abrechnung.' })
  const lockedApp = await restartApp(app)
  await renderApp(lockedApp)
  const payload = { messageId: app.message.id, organizationName: 'Havelwerk GmbH' }
  await act(async () => lockedApp.platform.controls.pressNotification({ kind: 'message', payload }))
}

test('shows markup in the body as text', async () => {
  const { message } = await startWithAttachment({ body: '<b>100 %</b> _netto_' })

  await renderScreen('Message', { messageId: message.id })

  expect(await screen.findByText('<b>100 %</b> _netto_')).toBeVisible()
})

test('offers no reply on a revoked connection', async () => {
  const { connection, message } = await startWithAttachment()
  revokeConnection(connection.id)

  await renderScreen('Message', { messageId: message.id })

  expect(await screen.findByText(/You can read this letter, but not reply/)).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull()
})

test('says offline that an attachment is not downloaded', async () => {
  const { platform, message } = await startWithAttachment()
  platform.controls.setConnected(false)

  await renderScreen('Message', { messageId: message.id })

  expect(await screen.findByLabelText('Brief.pdf, 1 KB, Not downloaded')).toBeVisible()
})

test('downloads the attachments for offline use', async () => {
  const { message } = await startWithAttachment()
  await renderScreen('Message', { messageId: message.id })

  await pressButton('More actions')
  await pressButton('Download for offline use')

  expect(await screen.findByLabelText('Brief.pdf, 1 KB, Verified')).toBeVisible()
})

test('replaces the due date once the member marks the reply as done', async () => {
  const { message } = await startWithAttachment({ replyDueOn: '2099-01-31' })
  await renderScreen('Message', { messageId: message.id })

  await pressButton('Mark as done')

  expect(await screen.findByText('Marked as done')).toBeVisible()
})

test('leads from a message to its reply', async () => {
  const { server, connection, message } = await startWithAttachment()
  server.state.saveMessage(
    createMessage(connection, { direction: 'outbound', inReplyToId: message.id, body: 'Danke!' }),
  )
  await requestSync()
  await renderScreen('Message', { messageId: message.id })

  await pressButton(/Your reply/)

  expect(await screen.findByText('Danke!')).toBeVisible()
})

test('keeps a message unread while its notification waits behind the app lock', async () => {
  await pressNotificationWhileLocked()

  expect(useMailboxStore.getState().messages).toMatchObject([{ readAt: null }])
})

test("opens a notification's message after the unlock", async () => {
  await pressNotificationWhileLocked()

  await enterPin(DEV_PIN)

  expect(await screen.findByText('Anbei Ihre Abrechnung.')).toBeVisible()
})
