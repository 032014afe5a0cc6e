import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { queryAsSystem } from '../../../test/database.ts'
import {
  createConnection,
  createInboundMessage,
  createOrganization,
  createOutboundMessage,
} from '../../../test/factories.ts'
import { runDueJobs } from '../../../test/jobs.ts'
import { listMailSubjects } from '../../../test/notices.ts'
import { dependencies } from '../../../test/server.ts'
import { scheduleOrganizationNoticesJob } from './organizationNotice.ts'

async function createParties() {
  const contactEmail = `${randomUUID()}@example.org`
  const organization = await createOrganization({ contactEmail })
  return { contactEmail, ...(await createConnection({ organization })) }
}

async function runDailyJob() {
  await scheduleOrganizationNoticesJob.run(dependencies)
  await runDueJobs()
}

test('sends one notice for several unread replies', async () => {
  const parties = await createParties()
  await createOutboundMessage(parties)
  await createOutboundMessage(parties)

  await runDailyJob()

  expect(listMailSubjects(parties.contactEmail)).toEqual([
    'Ungelesene Post für Ihre Organisation bei Siegelpost',
  ])
})

test('repeats the notice until the reply is read', async () => {
  const parties = await createParties()
  const message = await createOutboundMessage(parties)

  await runDailyJob()
  await runDailyJob()
  await parties.organization.client.post(`/org/v1/messages/${message.id}/read`)
  await runDailyJob()

  expect(listMailSubjects(parties.contactEmail)).toHaveLength(2)
})

test("ignores the organization's own unread messages", async () => {
  const parties = await createParties()
  await createInboundMessage(parties)

  await runDailyJob()

  expect(listMailSubjects(parties.contactEmail)).toEqual([])
})

test('skips a suspended organization', async () => {
  const parties = await createParties()
  await createOutboundMessage(parties)
  await queryAsSystem(
    sql`update organizations set suspended_at = now() where id = ${parties.organization.organizationId}`,
  )

  await runDailyJob()

  expect(listMailSubjects(parties.contactEmail)).toEqual([])
})
