import path from 'node:path'

import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Logger, runMigrations } from 'graphile-worker'
import pg from 'pg'

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations')

/** Applies pending migrations. Concurrent calls on one database run one after the other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl })
  await client.connect()
  try {
    await client.query("select pg_advisory_lock(hashtext('siegelpost_migrations'))")
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) })
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY })
  } finally {
    await client.end()
  }
}
