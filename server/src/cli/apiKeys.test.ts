import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import { runAdminCommand } from '../../test/adminCommand.ts'
import { createClient } from '../../test/client.ts'
import { createOrganization } from '../../test/factories.ts'

async function getStatus(apiKey: string) {
  const response = await createClient(apiKey).get('/org/v1/connections')
  return response.status
}

test('accepts both keys after a second is issued', async () => {
  const { organizationId, apiKey: oldKey } = await createOrganization()

  const { apiKey: newKey } = await runAdminCommand(['issue-api-key', organizationId])

  expect([await getStatus(oldKey), await getStatus(newKey)]).toEqual([200, 200])
})

test('refuses only the revoked key', async () => {
  const { organizationId, apiKey: oldKey } = await createOrganization()
  const { apiKey: newKey } = await runAdminCommand(['issue-api-key', organizationId])
  const [oldest] = await runAdminCommand(['list-api-keys', organizationId])

  await runAdminCommand(['revoke-api-key', oldest.id])

  expect([await getStatus(oldKey), await getStatus(newKey)]).toEqual([401, 200])
})

test('lists keys without their secret or hash', async () => {
  const { organizationId } = await createOrganization()

  const apiKeys = await runAdminCommand(['list-api-keys', organizationId])

  expect(apiKeys).toEqual([
    { id: expect.any(String), organizationId, createdAt: expect.any(String) },
  ])
})

test.each(['issue-api-key', 'list-api-keys', 'revoke-api-key'])(
  '%s names an unknown id',
  async (command) => {
    const id = randomUUID()

    await expect(runAdminCommand([command, id])).rejects.toThrow(`has the id ${id}`)
  },
)
