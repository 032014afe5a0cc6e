import fs from 'node:fs/promises'

import { registerKeys } from '../src/crypto/registerKeys.ts'
import { migrateDatabase } from '../src/db/migrate.ts'
import { exitWithError } from '../src/exitWithError.ts'
import type { Mail } from '../src/mail/mailer.ts'
import { startServer } from '../src/server.ts'
import { createDevApp } from './app.ts'
import { DEV_DATABASE_URL, ensureDevDatabase } from './databases.ts'
import { createDevDependencies, DATA_DIRECTORY } from './dependencies.ts'
import { createFakeMailer } from './fakeMailer.ts'
import { DEV_PIN } from './members.ts'
import { ensureDemoOrganizations, inviteMember } from './organizations.ts'
import { createDemoMemberProvider, DEMO_EMAIL } from './seed/demoMember.ts'

const host = process.env.HOST || '127.0.0.1'
const port = Number(process.env.PORT || 4000)
const publicUrl = process.env.PUBLIC_URL || `http://${host}:${port}`

function printMail({ to, subject, text }: Mail): void {
  console.log(`Mail to ${to}: ${subject}\n${text.trim().replaceAll(/^/gm, '  | ')}`)
}

async function runDevServer(): Promise<void> {
  await ensureDevDatabase()
  await migrateDatabase(DEV_DATABASE_URL)
  await fs.mkdir(DATA_DIRECTORY, { recursive: true })

  const mailer = createFakeMailer(printMail)
  const dependencies = await createDevDependencies(mailer, publicUrl)
  // Stops before the seed writes to a database that belongs to other keys.
  await registerKeys(dependencies)
  const organizations = await ensureDemoOrganizations(dependencies)
  const ensureDemoMember = createDemoMemberProvider(dependencies, organizations, DATA_DIRECTORY)
  await ensureDemoMember()

  const server = await startServer(dependencies, {
    host,
    port,
    wrapApp: (app) => createDevApp({ dependencies, mailer, organizations, ensureDemoMember }, app),
  })

  console.log(`Demo member: ${DEMO_EMAIL}, PIN ${DEV_PIN}`)
  for (const { id, name, apiKey } of Object.values(organizations)) {
    const { code } = await inviteMember(dependencies, id)
    console.log(`${name.padEnd(24)} invitation code ${code}   API key ${apiKey}`)
  }
  console.log(`API ready on http://${host}:${server.port}`)
}

await runDevServer().catch(exitWithError)
