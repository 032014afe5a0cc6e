import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'

import { prepareQuery } from '../../src/db/prepareQuery.ts'
import { profiles } from '../../src/db/schema/index.ts'
import { insertAttachments } from '../../src/modules/messages/attachments.ts'
import { queryAs, queryAsSystem } from '../database.ts'
import { dependencies, serverUrl } from '../server.ts'
import { createPopulatedAccounts } from './accounts.ts'

const INSUFFICIENT_PRIVILEGE = { cause: { code: '42501' } }

// The tests only read, or fail to write. Each party also has a partner that the other must not see.
const own = await createPopulatedAccounts()
const foreign = await createPopulatedAccounts()
await createPopulatedAccounts({ member: own.member })
await createPopulatedAccounts({ organization: own.organization })
for (const { organization } of [own, foreign]) {
  const url = serverUrl.replace('http:', 'https:')
  await organization.client.put('/org/v1/webhook').send({ url }).expect(200)
}

const isMemberRow = `profile_id = '${own.member.profileId}'`
const isOrganizationRow = `organization_id = '${own.organization.organizationId}'`

/** The condition for a caller's own rows. A table that is absent here must be unreadable. */
const OWN_ROW_CONDITIONS = {
  member: {
    attachments: isMemberRow,
    auth_users: isMemberRow,
    connections: isMemberRow,
    feedback: isMemberRow,
    files: `${isMemberRow} or id in (select file_id from attachments where ${isMemberRow})`,
    folders: isMemberRow,
    messages: isMemberRow,
    organizations: `id in (select organization_id from connections where ${isMemberRow})`,
    profiles: `id = '${own.member.profileId}'`,
    push_tokens: isMemberRow,
    receipts: isMemberRow,
    sessions: isMemberRow,
  },
  organization: {
    attachments: isOrganizationRow,
    connections: isOrganizationRow,
    files: `${isOrganizationRow} or id in (select file_id from attachments where ${isOrganizationRow})`,
    invitations: isOrganizationRow,
    messages: isOrganizationRow,
    organization_events: isOrganizationRow,
    organizations: `id = '${own.organization.organizationId}'`,
    receipts: isOrganizationRow,
    webhooks: isOrganizationRow,
  },
}

const tables = await queryAsSystem(
  sql`select tablename as name, rowsecurity from pg_tables where schemaname = 'public'`,
)
const tableNames = tables.map(({ name }) => String(name))

async function listGrantedColumns(role: string, tableName: string, privilege: string) {
  const rows = await queryAsSystem(sql`
    select attname from pg_attribute
    where attrelid = ${tableName}::regclass and attnum > 0
      and has_column_privilege(${`siegelpost_${role}`}, attrelid, attnum, ${privilege})
    order by attname`)
  return rows.map(({ attname }) => attname)
}

test('every table has row-level security', () => {
  expect(tables.filter((table) => !table.rowsecurity)).toEqual([])
})

describe.each(['member', 'organization'] as const)('the %s role', (role) => {
  const conditions = OWN_ROW_CONDITIONS[role]

  test.each(Object.entries(conditions))(
    'reads only its own rows of %s',
    async (tableName, condition) => {
      const columns = await listGrantedColumns(role, tableName, 'select')
      const statement = `select ${columns.join()} from ${tableName}`
      const allRows = await queryAsSystem(sql.raw(statement))
      const ownRows = await queryAsSystem(sql.raw(`${statement} where ${condition}`))

      const visibleRows = await queryAs(own[role], statement)

      expect(new Set(visibleRows)).toEqual(new Set(ownRows))
      expect(visibleRows.length).toBeGreaterThan(0)
      expect(visibleRows.length).toBeLessThan(allRows.length)
    },
  )

  test.each([...tableNames.filter((name) => !(name in conditions)), 'graphile_worker.jobs'])(
    'cannot read %s',
    async (tableName) => {
      await expect(queryAs(own[role], `select from ${tableName}`)).rejects.toMatchObject(
        INSUFFICIENT_PRIVILEGE,
      )
    },
  )

  test.each([
    "update messages set encrypted_content = ''",
    'update messages set delivered_at = now()',
    'update messages set reply_due_on = null',
    'update receipts set at = now()',
    'delete from messages',
    'delete from attachments',
    'delete from files',
    'delete from receipts',
    'delete from connections',
  ])('cannot %s', async (statement) => {
    await expect(queryAs(own[role], statement)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE)
  })

  test.each(['attachments', 'files', 'receipts'])(
    'can update no column of %s',
    async (tableName) => {
      expect(await listGrantedColumns(role, tableName, 'update')).toEqual([])
    },
  )

  test("cannot insert a message in the other party's name", async () => {
    const statement = `
      insert into messages (id, profile_id, organization_id, connection_id, direction,
        encrypted_content, delivered_at, change_sequence)
      select gen_random_uuid(), profile_id, organization_id, connection_id, direction, '', now(), 1
      from messages where id = '${role === 'member' ? own.inboundId : own.outboundId}'`

    await expect(queryAs(own[role], statement)).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE)
  })

  test('cannot attach a file that it cannot read', async () => {
    const row = {
      id: randomUUID(),
      profileId: own.member.profileId,
      organizationId: own.organization.organizationId,
      messageId: own.outboundId,
      fileId: foreign.memberAttachment.fileId,
    }

    const insertion = dependencies.database.runAs(own[role], (transaction) =>
      insertAttachments(transaction, [row]),
    )

    await expect(insertion).rejects.toMatchObject({ code: 'file_not_found' })
  })
})

test.each(['folder_id', 'deleted_by_member', 'reply_dismissed'])(
  'the organization role cannot read messages.%s',
  async (columnName) => {
    await expect(
      queryAs(own.organization, `select ${columnName} from messages`),
    ).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE)
  },
)

test("the member role cannot file a message in another member's folder", async () => {
  const statement = `update messages set folder_id = '${foreign.folderId}'`

  await expect(queryAs(own.member, statement)).rejects.toMatchObject({
    cause: { constraint: 'messages_folder' },
  })
})

test("limits a pipelined query without a WHERE clause to the member's rows", async () => {
  const { profileId } = own.member
  const profilesQuery = prepareQuery((transaction) =>
    transaction.select({ id: profiles.id }).from(profiles).prepare('all_profiles'),
  )

  const rows = await dependencies.database.queryAs({ role: 'member', profileId }, profilesQuery, {})

  expect(rows).toEqual([{ id: profileId }])
})
