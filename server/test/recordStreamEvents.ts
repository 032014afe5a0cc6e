import { onTestFinished } from 'vitest'

import { startStreamHub } from '../src/modules/push/streamHub.ts'
import { dependencies } from './server.ts'

/** Returns an array that receives the type of each event published for the profile from now on. */
export async function recordStreamEvents(profileId: string) {
  const eventTypes: string[] = []
  const streamHub = await startStreamHub(dependencies)
  streamHub.subscribe(profileId, {
    onEvent: ({ type }) => eventTypes.push(type),
    onClose: () => {},
  })
  onTestFinished(() => streamHub.close())
  return eventTypes
}
