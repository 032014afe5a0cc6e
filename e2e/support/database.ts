import { Client } from 'pg'

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/siegelpost_dev'

export async function queryDatabase(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString: databaseUrl })
  await client.connect()
  const { rows } = await client.query(text, values).finally(() => client.end())
  return rows
}
