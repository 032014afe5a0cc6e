import { EventEmitter } from 'node:events'

import { Platform } from 'react-native'

import { pushService } from './pushService'

let mockSystem

function mockSubscribe(eventName, listener) {
  mockSystem.events.on(eventName, listener)
  return { remove: () => mockSystem.events.off(eventName, listener) }
}

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('./secureStorage', () => ({
  secureStorage: {
    getItem: async (name) => mockSystem.keychain.get(name) ?? null,
    setItem: async (name, value) => void mockSystem.keychain.set(name, value),
  },
}))
// This mock has no token functions, so a call to a vendor's push service would throw.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: async () => (mockSystem.permission = mockSystem.promptResult),
  setNotificationChannelAsync: async (id) => mockSystem.channelIds.add(id),
  scheduleNotificationAsync: async (request) => {
    mockSystem.notifications.set(request.identifier, { request })
    mockSystem.events.emit('notification', { request })
  },
  setBadgeCountAsync: async (count) => {
    if (mockSystem.isAndroid && count === 0) mockSystem.notifications.clear()
    mockSystem.badgeCount = count
  },
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationReceivedListener: (listener) => mockSubscribe('notification', listener),
  addNotificationResponseReceivedListener: (listener) => mockSubscribe('response', listener),
}))

const PAYLOAD = { messageId: 'message-1', organizationName: 'Nordwerk GmbH' }
const MESSAGE_TARGET = { kind: 'message', payload: PAYLOAD }

function showNotification(target) {
  return pushService.showNotification({ id: 'id-1', title: 'Title', body: 'Body', target })
}

function pressNotification() {
  mockSystem.lastResponse = { notification: mockSystem.notifications.get('id-1') }
  mockSystem.events.emit('response', mockSystem.lastResponse)
}

function switchToAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android')
  mockSystem.isAndroid = true
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  mockSystem = {
    events: new EventEmitter(),
    keychain: new Map(),
    notifications: new Map(),
    channelIds: new Set(),
    permission: { status: 'undetermined', canAskAgain: true },
    promptResult: { status: 'granted', canAskAgain: true },
    lastResponse: null,
  }
})

test('registers with the same random installation id every time', async () => {
  const token = await pushService.register()

  expect(token).toMatch(/^[0-9a-f-]{36}$/)
  expect(await pushService.register()).toBe(token)
})

test('returns no token when the permission is declined', async () => {
  mockSystem.promptResult = { status: 'denied', canAskAgain: false }

  expect(await pushService.register()).toBeNull()
})

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (permission, expected) => {
  mockSystem.permission = permission

  expect(await pushService.getPermission()).toBe(expected)
})

test('reports only message notifications to onMessage', async () => {
  const handler = jest.fn()
  pushService.onMessage(handler)

  await showNotification({ kind: 'outbox' })
  await showNotification(MESSAGE_TARGET)

  expect(handler.mock.calls).toEqual([[PAYLOAD]])
})

test('reports the press that launched the app', async () => {
  await showNotification(MESSAGE_TARGET)
  pressNotification()
  const handler = jest.fn()

  pushService.onNotificationPress(handler)

  expect(handler.mock.calls).toEqual([[MESSAGE_TARGET]])
})

test('reports a press once, even after subscribing again', async () => {
  const handler = jest.fn()
  const unsubscribe = pushService.onNotificationPress(handler)
  await showNotification({ kind: 'outbox' })
  pressNotification()

  unsubscribe()
  pushService.onNotificationPress(handler)

  expect(handler.mock.calls).toEqual([[{ kind: 'outbox' }]])
})

test('posts to an existing channel on Android', async () => {
  switchToAndroid()

  await showNotification(MESSAGE_TARGET)

  const { trigger } = mockSystem.notifications.get('id-1').request
  expect([...mockSystem.channelIds]).toEqual([trigger.channelId])
})

test('sets the badge on iOS', async () => {
  await pushService.setBadgeCount(3)

  expect(mockSystem.badgeCount).toBe(3)
})

test('keeps an Outbox notification on Android when the unread count becomes 0', async () => {
  switchToAndroid()
  await showNotification({ kind: 'outbox' })

  await pushService.setBadgeCount(0)

  expect(mockSystem.notifications.size).toBe(1)
})
