import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { runAdminCommand } from '../../test/adminCommand.ts'
import { createClient } from '../../test/client.ts'
import { queryAsSystem } from '../../test/database.ts'
import { createMember } from '../../test/factories.ts'

test('refuses access tokens and refresh tokens afterwards', async () => {
  const { client, refreshToken } = await createMember()

  await runAdminCommand(['revoke-all-sessions'])

  expect((await client.get('/profile')).status).toBe(401)
  expect((await createClient().post('/auth/refresh').send({ refreshToken })).status).toBe(401)
})

test('revokes more sessions than fit in one batch', async () => {
  const { profileId } = await createMember()
  await queryAsSystem(sql`
    insert into sessions (id, profile_id, refresh_token_hash, created_at, last_used_at, expires_at)
    select gen_random_uuid(), ${profileId}, int4send(index), now(), now(), now()
    from generate_series(1, 1000) as index`)

  expect(await runAdminCommand(['revoke-all-sessions'])).toEqual({ revokedSessionCount: 1001 })
})
