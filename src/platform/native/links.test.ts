import { addEventListener } from 'expo-linking'

import { links } from './links'

let mockLastUrl = null

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: () => {} })),
  getLinkingURL: () => mockLastUrl,
  clearInitialURL: () => (mockLastUrl = null),
}))

const INVITATION_URL = 'siegelpost://link/K7M4P9XW2HQD'

test('reports the URL that launched the app', () => {
  mockLastUrl = INVITATION_URL
  const handler = jest.fn()

  links.onOpen(handler)

  expect(handler.mock.calls).toEqual([[INVITATION_URL]])
})

test('reports a URL once, even after subscribing again', () => {
  const handler = jest.fn()
  const unsubscribe = links.onOpen(handler)
  const [, emitEvent] = addEventListener.mock.lastCall
  mockLastUrl = INVITATION_URL
  emitEvent({ url: INVITATION_URL })

  unsubscribe()
  links.onOpen(handler)

  expect(handler.mock.calls).toEqual([[INVITATION_URL]])
})
