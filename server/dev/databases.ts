import pg from 'pg'

import { CONNECT_TIMEOUT_MS } from '../src/db/connection.ts'

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/siegelpost_dev'

export const DEV_DATABASE_NAME = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1))

/** Returns the address of another database on the development server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL)
  url.pathname = databaseName
  return url.href
}

async function runMaintenanceStatement(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  })
  await client.connect().catch((cause: unknown) => {
    throw new Error('Cannot connect to PostgreSQL; start it or set DATABASE_URL', { cause })
  })
  return client.query(statement).finally(() => client.end())
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const template = pg.escapeIdentifier(templateName)
  await runMaintenanceStatement(
    `create database ${pg.escapeIdentifier(databaseName)} template ${template} encoding 'UTF8'`,
  )
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)}`)
}

export async function renameDatabase(databaseName: string, newName: string): Promise<void> {
  await runMaintenanceStatement(
    `alter database ${pg.escapeIdentifier(databaseName)} rename to ${pg.escapeIdentifier(newName)}`,
  )
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceStatement(
    `select from pg_database where datname = ${pg.escapeLiteral(databaseName)}`,
  )
  return rowCount === 1
}

export async function ensureDevDatabase(): Promise<void> {
  if (!(await hasDatabase(DEV_DATABASE_NAME))) await createDatabase(DEV_DATABASE_NAME)
}
