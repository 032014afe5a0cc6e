import { randomBytes } from 'node:crypto'

import type { TestProject } from 'vitest/node'

import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.ts'
import { migrateDatabase } from '../src/db/migrate.ts'

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string
  }
}

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `siegelpost_test_${randomBytes(6).toString('hex')}`
  await createDatabase(databaseName)
  await migrateDatabase(getDatabaseUrl(databaseName))
  project.provide('templateDatabaseName', databaseName)
  return () => dropDatabase(databaseName)
}
