import { randomBytes } from 'node:crypto'
import path from 'node:path'

import { afterAll, describe, expect, onTestFinished, test } from 'vitest'

import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.ts'
import { startScript } from '../test/script.ts'
import { dependencies, secrets, storageDirectory } from '../test/server.ts'
import { startSmtpSink } from '../test/smtpSink.ts'
import { startTcpProxy } from '../test/tcpProxy.ts'
import { generateSecrets } from './crypto/keys.ts'

const smtpSink = await startSmtpSink()
afterAll(smtpSink.close)

function startMain(overrides = {}) {
  return startScript(['src/main.ts'], {
    DATABASE_URL: dependencies.settings.databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://siegelpost.example',
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'post@siegelpost.example',
    STORAGE_DIRECTORY: storageDirectory,
    LEGAL_DOCUMENTS_DIRECTORY: dependencies.settings.legalDocumentsDirectory,
    ...secrets,
    ...overrides,
  })
}

async function createEmptyDatabase() {
  const databaseName = `siegelpost_test_${randomBytes(6).toString('hex')}`
  await createDatabase(databaseName)
  onTestFinished(() => dropDatabase(databaseName))
  return getDatabaseUrl(databaseName)
}

test('starts on a database that db:migrate prepared, and exits with 0 on SIGTERM', async () => {
  const env = { DATABASE_URL: await createEmptyDatabase() }
  await startScript(['src/cli/migrate.ts'], env).result
  const { child, output, result } = startMain(env)
  await expect.poll(() => output.stdout).toContain('"msg":"listening"')

  child.kill('SIGTERM')

  expect(await result).toMatchObject({ exitCode: 0, stderr: '' })
})

describe('startup stops with one line', () => {
  test.each([
    [
      'a missing secret',
      { RECEIPT_SIGNING_KEY: undefined },
      /^error: RECEIPT_SIGNING_KEY is not set\n$/,
    ],
    [
      'a missing legal document',
      { LEGAL_DOCUMENTS_DIRECTORY: storageDirectory },
      /^error: LEGAL_DOCUMENTS_DIRECTORY lacks a document: .*terms\.en\.md'\n$/,
    ],
    [
      'a missing storage directory',
      { STORAGE_DIRECTORY: path.join(storageDirectory, 'missing') },
      /^error: STORAGE_DIRECTORY is not usable: .*ENOENT.*\n$/,
    ],
    [
      'a wrong encryption key',
      generateSecrets(),
      /^error: DATA_ENCRYPTION_KEY differs from the key that this database is encrypted with\n$/,
    ],
  ])('for %s', async (_description, env, expectedLine) => {
    const result = await startMain(env).result

    expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(expectedLine) })
  })

  test('for an unmigrated database', async () => {
    const { stderr } = await startMain({ DATABASE_URL: await createEmptyDatabase() }).result

    expect(stderr).toBe(
      'error: The database at DATABASE_URL has pending migrations; run "npm run db:migrate"\n',
    )
  })

  test('without the password for an unreachable database', async () => {
    const proxy = await startTcpProxy(dependencies.settings.databaseUrl)
    proxy.disconnect()
    const url = new URL(proxy.url)
    url.password = 'database-secret'

    const { stderr } = await startMain({ DATABASE_URL: url.href }).result

    expect(stderr).toMatch(/^error: Cannot connect to DATABASE_URL: .*\n$/)
    expect(stderr).not.toContain('database-secret')
  })
})
