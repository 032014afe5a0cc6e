import { DatabaseConfigSchema, parseConfig } from '../config.ts'
import { migrateDatabase } from '../db/migrate.ts'
import { exitWithError } from '../exitWithError.ts'

try {
  await migrateDatabase(parseConfig(DatabaseConfigSchema, process.env).DATABASE_URL)
  console.log('The database is up to date.')
} catch (error) {
  exitWithError(error)
}
