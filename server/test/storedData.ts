import { readdirSync } from 'node:fs'

import { sql } from 'drizzle-orm'

import { dependencies, storageDirectory } from './server.ts'

/** Returns the names of all tables, the job queue's included, with a row that contains `text`. */
export function findTablesContaining(text: string) {
  return dependencies.database.runAsSystem(async (transaction) => {
    const { rows: tables } = await transaction.execute<{ schemaname: string; tablename: string }>(
      sql`select * from pg_tables where schemaname in ('public', 'graphile_worker') order by tablename`,
    )
    const tableNames: string[] = []
    for (const { schemaname, tablename } of tables) {
      const { rows } = await transaction.execute(sql`
        select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as table_row
        where strpos(table_row::text, ${text}) > 0`)
      if (rows.length > 0) tableNames.push(tablename)
    }
    return tableNames
  })
}

export function isFileStored(fileId: string) {
  const storagePaths = readdirSync(storageDirectory, { recursive: true, encoding: 'utf8' })
  return storagePaths.some((storagePath) => storagePath.includes(fileId))
}
