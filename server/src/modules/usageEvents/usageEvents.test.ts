import { sql } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import { queryAsSystem } from '../../../test/database.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import { HOUR_MS, MINUTE_MS } from '../../time.ts'
import { countUsageEvents } from './service.ts'

const APP_OPENED = { name: 'app_opened', appVersion: '1.0.0', platform: 'ios' }
const SIGNED_IN = { ...APP_OPENED, name: 'signed_in' }

function postEvents(events: object[]) {
  return createClient().post('/events').send({ events })
}

function countCurrentEvents() {
  return countUsageEvents(dependencies, dependencies.getCurrentTime())
}

// Each test starts ten minutes into an hour of its own.
beforeEach(() => {
  advanceClock(HOUR_MS - (dependencies.getCurrentTime().getTime() % HOUR_MS) + 10 * MINUTE_MS)
})

test('counts events by name, version and platform', async () => {
  await postEvents([APP_OPENED, SIGNED_IN, APP_OPENED]).expect(204)

  expect(await countCurrentEvents()).toEqual([
    { ...APP_OPENED, eventCount: 2 },
    { ...SIGNED_IN, eventCount: 1 },
  ])
})

test('loses no count under concurrent requests in opposite order', async () => {
  const requests = Array.from({ length: 10 }, () => [
    postEvents([APP_OPENED, SIGNED_IN]),
    postEvents([SIGNED_IN, APP_OPENED]),
  ])

  await Promise.all(requests.flat())

  expect(await countCurrentEvents()).toMatchObject([{ eventCount: 20 }, { eventCount: 20 }])
})

test('sums only the hours since the given time', async () => {
  await postEvents([APP_OPENED])
  advanceClock(HOUR_MS)
  const since = dependencies.getCurrentTime()
  await postEvents([APP_OPENED])
  advanceClock(HOUR_MS)
  await postEvents([APP_OPENED])

  expect(await countUsageEvents(dependencies, since)).toEqual([{ ...APP_OPENED, eventCount: 2 }])
})

test('stores only the event, its count and the full hour', async () => {
  await postEvents([{ ...APP_OPENED, appVersion: '2.3.4' }])

  const rows = await queryAsSystem(sql`select * from usage_events where app_version = '2.3.4'`)
  expect(Object.keys(rows[0])).toEqual(['hour', 'name', 'app_version', 'platform', 'event_count'])
  expect(new Date(rows[0].hour).toISOString()).toMatch(/:00:00\.000Z$/)
})

test.each([0, 100])('accepts %i events', async (eventCount) => {
  const response = await postEvents(Array(eventCount).fill(APP_OPENED))

  expect(response.status).toBe(204)
})

test.each([
  ['an unknown name', [{ ...APP_OPENED, name: 'erika_signed_in' }]],
  ['an unknown field', [{ ...APP_OPENED, deviceId: 'A1' }]],
  ['free text in the version', [{ ...APP_OPENED, appVersion: '1.0.0-erika' }]],
  ['101 events', Array(101).fill(APP_OPENED)],
])('refuses %s', async (_description, events) => {
  const response = await postEvents(events)

  expect(response.body.code).toBe('validation_failed')
})

test('returns 429 once an hour has 5,000 different counters', async () => {
  for (let major = 0; major < 50; major++) {
    await postEvents(
      Array.from({ length: 100 }, (_, minor) => ({
        ...APP_OPENED,
        appVersion: `${major}.${minor}`,
      })),
    )
  }

  const response = await postEvents([SIGNED_IN])

  expect(response.status).toBe(429)
})
