// Importing this module gives the test file its own database, file storage and listening server.
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs/promises'
import type { AddressInfo } from 'node:net'
import os from 'node:os'
import path from 'node:path'

import { pino } from 'pino'
import { afterAll, inject } from 'vitest'

import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databases.ts'
import { createFakeMailer } from '../dev/fakeMailer.ts'
import { createApp } from '../src/app.ts'
import { deriveKeys, generateSecrets } from '../src/crypto/keys.ts'
import { registerKeys } from '../src/crypto/registerKeys.ts'
import { openDatabase } from '../src/db/database.ts'
import type { Dependencies } from '../src/dependencies.ts'
import { startStreamHub } from '../src/modules/push/streamHub.ts'
import { createWebhookClient } from '../src/modules/webhooks/client.ts'
import { createDirectoryStorage } from '../src/storage/directoryStorage.ts'

const databaseName = `siegelpost_test_${randomBytes(6).toString('hex')}`
await createDatabase(databaseName, inject('templateDatabaseName'))
const databaseUrl = getDatabaseUrl(databaseName)

export const storageDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'siegelpost-test-'))
export const mailer = createFakeMailer()
export const logLines: string[] = []
const logger = pino({}, { write: (line) => logLines.push(line) })

let clockOffsetMs = 0

/** Moves the server's clock forward for the rest of the test file. */
export function advanceClock(durationMs: number) {
  clockOffsetMs += durationMs
}

export const secrets = generateSecrets()

export const dependencies: Dependencies = {
  settings: {
    databaseUrl,
    publicUrl: 'https://siegelpost.example',
    legalDocumentsDirectory: path.join(import.meta.dirname, '../dev/legal'),
    trustProxyHopCount: 1,
    recipientMessagesPerMinute: 60,
  },
  keys: await deriveKeys(secrets),
  database: openDatabase(databaseUrl, logger),
  fileStorage: createDirectoryStorage(storageDirectory),
  mailer,
  webhookClient: createWebhookClient(),
  logger,
  getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
}
await registerKeys(dependencies)

const streamHub = await startStreamHub(dependencies)
const httpServer = createApp({ ...dependencies, streamHub }).listen(0, '127.0.0.1')
await once(httpServer, 'listening')

export const serverUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`

afterAll(async () => {
  httpServer.close().closeAllConnections()
  await streamHub.close()
  await dependencies.database.close()
  await dropDatabase(databaseName)
  await fs.rm(storageDirectory, { recursive: true })
})
