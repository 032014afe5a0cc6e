import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { openProxiedDatabase } from '../../test/instances.ts'
import { dependencies } from '../../test/server.ts'
import { UnavailableError } from '../unavailableError.ts'
import type { Transaction } from './database.ts'

async function selectOne(transaction: Transaction) {
  const { rows } = await transaction.execute(sql`select 1 as value`)
  return rows[0].value
}

test.each(['disconnect', 'stall'] as const)(
  'reports the database as unavailable after a %s within a transaction',
  async (failure) => {
    const { database, proxy } = await openProxiedDatabase()

    const result = database.runAsSystem((transaction) => {
      proxy[failure]()
      return selectOne(transaction)
    })

    await expect(result).rejects.toThrow(UnavailableError)
  },
)

test('reports the database as unavailable when it terminates the connection', async () => {
  const result = dependencies.database.runAsSystem((transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
  )

  await expect(result).rejects.toThrow(UnavailableError)
})

test('replaces a connection that stopped answering', async () => {
  const { database, proxy } = await openProxiedDatabase()
  await database.queryAsSystem(selectOne)
  proxy.stall()
  await expect(database.queryAsSystem(selectOne)).rejects.toThrow(UnavailableError)

  proxy.restore()

  expect(await database.queryAsSystem(selectOne)).toBe(1)
})

test('rejects a transaction that caught the error of a failed statement', async () => {
  const result = dependencies.database.runAsSystem(async (transaction) => {
    await transaction.execute(sql`select 1 / 0`).catch(() => {})
  })

  await expect(result).rejects.toThrow('A failed statement aborted the transaction')
})
