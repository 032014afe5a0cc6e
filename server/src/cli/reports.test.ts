import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { runAdminCommand } from '../../test/adminCommand.ts'
import { createMember } from '../../test/factories.ts'
import { dependencies, secrets } from '../../test/server.ts'
import { generateSecrets } from '../crypto/keys.ts'
import { usageEvents } from '../db/schema/index.ts'

describe('list-feedback', () => {
  test('prints the text and the address to answer, without the signing key', async () => {
    const { client, email } = await createMember()
    const text = 'Wie drucke ich einen Brief?'
    await client
      .post('/feedback')
      .send({ id: randomUUID(), category: 'question', text, appVersion: '1.0.0' })
      .expect(204)
    const { DATA_ENCRYPTION_KEY } = secrets

    const feedback = await runAdminCommand(['list-feedback'], { DATA_ENCRYPTION_KEY })

    expect(feedback).toMatchObject([{ text, contactEmail: email }])
  })

  test('names a wrong encryption key', async () => {
    await expect(runAdminCommand(['list-feedback'], generateSecrets())).rejects.toThrow(
      'DATA_ENCRYPTION_KEY differs',
    )
  })
})

describe('count-events', () => {
  test('counts from the start of the --since day in UTC', async () => {
    const event = { name: 'app_opened', appVersion: '1.0.0', platform: 'ios' }
    await dependencies.database.queryAsSystem((transaction) =>
      transaction.insert(usageEvents).values([
        { ...event, hour: new Date('2026-02-28T23:00Z'), eventCount: 5 },
        { ...event, hour: new Date('2026-03-01T00:00Z'), eventCount: 3 },
      ]),
    )

    const counts = await runAdminCommand(['count-events', '--since', '2026-03-01'])

    expect(counts).toEqual([{ ...event, eventCount: 3 }])
  })

  test('refuses a date in another format', async () => {
    await expect(runAdminCommand(['count-events', '--since', '1.3.2026'])).rejects.toThrow(
      'Expected YYYY-MM-DD',
    )
  })
})
