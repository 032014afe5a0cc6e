import { sql, type SQL } from 'drizzle-orm'

import type { Caller } from '../src/db/database.ts'
import { dependencies } from './server.ts'

/** Runs one statement without row-level security and returns its rows. */
export async function queryAsSystem(statement: SQL) {
  const result = await dependencies.database.queryAsSystem((transaction) =>
    transaction.execute(statement),
  )
  return result.rows
}

/** Runs one statement under the caller's database role and returns its rows. */
export async function queryAs(caller: Caller, statement: string) {
  const result = await dependencies.database.runAs(caller, (transaction) =>
    transaction.execute(sql.raw(statement)),
  )
  return result.rows
}
