import { createConnection, createMessage } from '../../../dev/testing/factories'
import { startSignedIn, type TestApp } from '../../../dev/testing/session'
import { markMessageRead } from '../messages/actions'
import { stopApp } from '../startup'
import { requestSync } from './syncScheduler'

const connection = createConnection()
const unreadMessage = createMessage(connection)
const newMessage = createMessage(connection)

async function countWrittenBytes(messageCount: number, applyChange: (app: TestApp) => void) {
  const otherMessages = Array.from({ length: messageCount }, () => createMessage(connection))
  const app = await startSignedIn({
    connections: [connection],
    messages: [unreadMessage, ...otherMessages],
  })
  const { getWrittenByteCount } = app.platform.controls
  const initialByteCount = getWrittenByteCount()
  applyChange(app)
  await requestSync()
  stopApp()
  return getWrittenByteCount() - initialByteCount
}

test.each([
  ['marking a message read', () => markMessageRead(unreadMessage.id)],
  ['a one-message delta', ({ server }: TestApp) => server.state.saveMessage(newMessage)],
])('%s writes as many bytes with 900 messages as with 100', async (_name, applyChange) => {
  const smallMailboxByteCount = await countWrittenBytes(100, applyChange)
  const largeMailboxByteCount = await countWrittenBytes(900, applyChange)

  expect(smallMailboxByteCount).toBeGreaterThan(0)
  expect(largeMailboxByteCount).toBe(smallMailboxByteCount)
})
