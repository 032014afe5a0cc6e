import type { Message } from '@/sdk/generated/client'
import { flushNotifications } from '@/services/push/localNotifications'
import { requestSync } from '@/services/sync/syncScheduler'

import { createConnection, createMessage, createProfile } from './factories'
import type { TestApp } from './session'

export const connection = createConnection({ name: 'Havelwerk GmbH' })

/** The fake API's data for a linked member who has notifications on. */
export function createPushEnabledData(messages: Message[] = []) {
  return { profile: createProfile({ pushEnabled: true }), connections: [connection], messages }
}

/** Stores a new message on the server only. */
export function postMessage({ server }: TestApp, overrides: Partial<Message> = {}) {
  const message = createMessage(connection, overrides)
  server.state.saveMessage(message)
  return message
}

export async function receiveMessage(app: TestApp, overrides: Partial<Message> = {}) {
  const message = postMessage(app, overrides)
  await requestSync()
  await flushNotifications()
  return message
}

export async function listNotifications({ platform }: Pick<TestApp, 'platform'>) {
  await flushNotifications()
  return platform.controls.listNotifications()
}
