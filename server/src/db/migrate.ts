import path from 'node:path'

import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Logger, runMigrations } from 'graphile-worker'
import pg from 'pg'

import { CONNECT_TIMEOUT_MS } from './connection.ts'

const MIGRATION_CONFIG = { migrationsFolder: path.join(import.meta.dirname, '../../migrations') }
const UNDEFINED_TABLE_CODE = '42P01'

/** The connection has no query timeout, since a migration may rewrite a large table. */
async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    })
    await client.connect()
    return client
  } catch (cause) {
    throw new Error('Cannot connect to DATABASE_URL', { cause })
  }
}

/** Applies pending migrations. Concurrent calls on one database run one after the other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl)
  try {
    await client.query("select pg_advisory_lock(hashtext('siegelpost_migrations'))")
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) })
    await migrate(drizzle({ client }), MIGRATION_CONFIG)
  } finally {
    await client.end()
  }
}

/** Returns the creation time of the newest applied migration, or 0 when there is none. */
async function getSchemaVersion(client: pg.Client): Promise<number> {
  try {
    const { rows } = await client.query<{ version: string | null }>(
      'select max(created_at) as version from drizzle.__drizzle_migrations',
    )
    return Number(rows[0]?.version ?? 0)
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) return 0
    throw error
  }
}

/** Accepts a newer schema, so that an old instance can restart during an upgrade. */
export async function assertMigrated(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl)
  const schemaVersion = await getSchemaVersion(client).finally(() => client.end())
  const migrations = readMigrationFiles(MIGRATION_CONFIG)
  if (migrations.some((migration) => migration.folderMillis > schemaVersion)) {
    throw new Error('The database at DATABASE_URL has pending migrations; run "npm run db:migrate"')
  }
}
