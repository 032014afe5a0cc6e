import { pino } from 'pino'

import { DatabaseConfigSchema, parseConfig } from '../config.ts'
import { openDatabase } from '../db/database.ts'
import { assertMigrated } from '../db/migrate.ts'
import type { AdminDependencies } from '../dependencies.ts'

/** Runs `work` on the database at `DATABASE_URL` and prints its result as JSON. */
export async function runDatabaseCommand(
  work: (dependencies: AdminDependencies) => Promise<unknown>,
): Promise<void> {
  const { DATABASE_URL } = parseConfig(DatabaseConfigSchema, process.env)
  await assertMigrated(DATABASE_URL)
  const database = openDatabase(DATABASE_URL, pino({ enabled: false }))
  try {
    const result = await work({ database, getCurrentTime: () => new Date() })
    console.log(JSON.stringify(result, null, 2))
  } finally {
    await database.close()
  }
}
