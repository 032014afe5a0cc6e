import { sql } from 'drizzle-orm'
import pg from 'pg'
import { expect, onTestFinished, test, vi } from 'vitest'

import { createConnection } from '../../../test/factories.ts'
import { dependencies } from '../../../test/server.ts'

const { member, organization, connectionId } = await createConnection()
const { memberReference: unusedReference } = await createConnection({ organization })

await dependencies.database.runAsSystem(async (transaction) => {
  await transaction.execute(sql`
    insert into messages (id, profile_id, organization_id, connection_id, direction,
      encrypted_content, delivered_at, read_at, change_sequence)
    select gen_random_uuid(), ${member.profileId}, ${organization.organizationId}, ${connectionId},
      (case when n % 10 = 0 then 'outbound' else 'inbound' end)::direction,
      '', now() - n * interval '1 minute', case when n % 3 > 0 then now() end, n
    from generate_series(1, 30000) as n`)
  await transaction.execute(sql`analyze`)
})

/** Captures the route's page query and explains it under the organization's role. */
async function explainPageQuery(query: object) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query')
  await organization.client.get('/org/v1/messages').query({ ...query, limit: 10 })
  const [{ text }, values] = querySpy.mock.calls.find(([call]) =>
    call.text?.includes('from "messages"'),
  )
  querySpy.mockRestore()

  const client = new pg.Client(dependencies.settings.databaseUrl)
  await client.connect()
  onTestFinished(() => client.end())
  await client.query(
    `set role siegelpost_organization; set app.organization_id = '${organization.organizationId}'`,
  )
  const { rows } = await client.query(`explain ${text}`, values)
  return rows.map((row) => row['QUERY PLAN']).join('\n')
}

test.each([
  ['messages_organization_id_delivered_at_id_index', {}],
  ['messages_outbound', { direction: 'outbound' }],
  ['messages_unread', { status: 'delivered' }],
  ['messages_read', { status: 'read' }],
  ['messages_outbound_unread', { direction: 'outbound', status: 'delivered' }],
  ['messages_connection_id_delivered_at_index', { memberReference: unusedReference }],
])('reads a page through %s', async (indexName, query) => {
  const plan = await explainPageQuery(query)

  expect(plan).toContain(` ${indexName} `)
  expect(plan).not.toContain('Seq Scan on messages')
})
