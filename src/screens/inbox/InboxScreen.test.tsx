import { act, screen, userEvent } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'
import { RefreshControl } from 'react-native'

import * as messageChips from '@/components/messages/messageChips'
import { markMessageRead } from '@/services/messages/actions'
import { startSession } from '@/services/session/session'
import { requestSync } from '@/services/sync/syncScheduler'

import { createAttachment, createConnection, createMessage } from '../../../dev/testing/factories'
import { createTokens } from '../../../dev/testing/fakeApi/accountHandlers'
import { createErrorResponse } from '../../../dev/testing/fakeApi/responses'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { signIn, startSignedIn, startSignedOut } from '../../../dev/testing/session'

const employer = createConnection({ name: 'Havelwerk GmbH' })
const insurer = createConnection({ name: 'Nordlicht' })
const connections = [employer, insurer]
const readAt = '2026-03-05T10:00:00.000Z'
const unreadMessage = createMessage(employer, {
  subject: 'Abrechnung',
  sentAt: new Date('2026-03-04T08:12').toISOString(),
  attachments: [createAttachment(), createAttachment()],
})
const messages = [
  unreadMessage,
  createMessage(employer, { subject: 'Notfallkontakt', readAt, replyDueOn: '2026-04-01' }),
  createMessage(insurer, { subject: 'Beitrag', readAt }),
  createMessage(insurer, { subject: 'Kündigung', direction: 'outbound' }),
]

async function renderInbox() {
  const app = await startSignedIn({ connections, messages })
  const navigation = await renderScreen('Tabs')
  await screen.findByText('Abrechnung')
  return { ...app, navigation }
}

afterEach(() => jest.restoreAllMocks())

test('describes a row in one sentence', async () => {
  await renderInbox()

  expect(
    screen.getByRole('button', {
      name: 'Unread, From Havelwerk GmbH, Abrechnung, 4 March 2026, 08:12, 2 attachments',
    }),
  ).toBeVisible()
})

test.each([
  ['Unread · 1', /Abrechnung/],
  ['To answer · 1', /Notfallkontakt/],
])('filters by "%s"', async (name, expectedSubject) => {
  await renderInbox()

  await userEvent.press(screen.getByRole('radio', { name }))

  expect(screen.getByTestId('message-row')).toHaveTextContent(expectedSubject)
})

test("shows only an organization's inbound messages", async () => {
  await renderInbox()
  await userEvent.press(screen.getByRole('button', { name: 'Organization: All' }))

  await userEvent.press(await screen.findByRole('radio', { name: /Nordlicht/ }))

  expect(screen.getByTestId('message-row')).toHaveTextContent(/Beitrag/)
})

test('loads a new message on pull to refresh', async () => {
  const { server } = await renderInbox()
  server.state.saveMessage(createMessage(employer, { subject: 'Urlaub' }))

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

  expect(await screen.findByText('Urlaub')).toBeVisible()
})

test('renders only the row of a changed message again', async () => {
  await renderInbox()
  const rowRenders = jest.spyOn(messageChips, 'listRowChips')

  await act(async () => {
    markMessageRead(unreadMessage.id)
    await requestSync()
  })

  expect(new Set(rowRenders.mock.calls.map(([{ subject }]) => subject))).toEqual(
    new Set(['Abrechnung']),
  )
})

test('names the linked organizations while there is no message', async () => {
  await startSignedIn({ connections })

  await renderScreen('Tabs')

  expect(
    await screen.findByText('Letters from Havelwerk GmbH and Nordlicht will appear here.'),
  ).toBeVisible()
})

test('shows the progress of the first sync', async () => {
  const { server } = await startSignedOut({ connections })
  const firstPage = { messages, deletedMessageIds: [], cursor: '4', hasMore: true }
  server.addHandlers(
    http.get('*/messages', () => HttpResponse.json(firstPage), { once: true }),
    http.get('*/messages', () => new Promise(() => {})),
    http.get('*/account/storage', () => HttpResponse.json({ usedBytes: 0, messageCount: 1200 })),
  )
  await startSession({ ...createTokens(), profile: server.state.profile })

  await renderScreen('Tabs')

  expect(await screen.findByText('4 of 1,200')).toBeVisible()
})

test('retries a failed first sync', async () => {
  const app = await startSignedOut({ connections, messages })
  let isFailing = true
  app.server.addHandlers(
    http.get('*/messages', () =>
      isFailing ? createErrorResponse(500, 'internal_error') : undefined,
    ),
  )
  await signIn(app)
  await renderScreen('Tabs')
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  isFailing = false

  await userEvent.press(retryButton)

  expect(await screen.findByText('Abrechnung')).toBeVisible()
})
