import { pino } from 'pino'

import { parseServerConfig, type ServerConfig } from './config.ts'
import { deriveKeys } from './crypto/keys.ts'
import { openDatabase } from './db/database.ts'
import { assertMigrated } from './db/migrate.ts'
import type { Dependencies } from './dependencies.ts'
import { exitWithError } from './exitWithError.ts'
import { describeError } from './logger.ts'
import { createSmtpMailer } from './mail/smtpMailer.ts'
import { createWebhookClient } from './modules/webhooks/client.ts'
import { startServer } from './server.ts'
import { assertLegalDocuments, assertUsableStorage } from './startupChecks.ts'
import { createDirectoryStorage } from './storage/directoryStorage.ts'
import { createS3Storage } from './storage/s3Storage.ts'
import { SECOND_MS } from './time.ts'

/** Just below the 30 s after which a process manager commonly sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 28 * SECOND_MS

const logger = pino()

async function createDependencies(config: ServerConfig): Promise<Dependencies> {
  const { storage } = config
  return {
    settings: {
      databaseUrl: config.DATABASE_URL,
      publicUrl: config.PUBLIC_URL,
      legalDocumentsDirectory: config.LEGAL_DOCUMENTS_DIRECTORY,
      trustProxyHopCount: config.TRUST_PROXY_HOP_COUNT,
      recipientMessagesPerMinute: config.RECIPIENT_MESSAGES_PER_MINUTE,
    },
    keys: await deriveKeys(config),
    database: openDatabase(config.DATABASE_URL, logger),
    fileStorage:
      'directory' in storage
        ? createDirectoryStorage(storage.directory)
        : createS3Storage(storage.s3),
    mailer: createSmtpMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
    webhookClient: createWebhookClient(),
    logger,
    getCurrentTime: () => new Date(),
  }
}

/** The listeners stay, because npm forwards a signal that the process group already received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
}

async function runServer(): Promise<void> {
  const config = parseServerConfig(process.env)
  const dependencies = await createDependencies(config)
  await assertLegalDocuments(config.LEGAL_DOCUMENTS_DIRECTORY)
  await assertUsableStorage(dependencies.fileStorage, config.storage)
  await assertMigrated(config.DATABASE_URL)

  const stopSignal = waitForStopSignal()
  const server = await startServer(dependencies, { host: config.HOST, port: config.PORT })
  logger.info({ host: config.HOST, port: server.port }, 'listening')

  logger.info({ signal: await stopSignal }, 'shutting down')
  setTimeout(() => exitWithError(new Error('Shutdown timed out')), SHUTDOWN_TIMEOUT_MS).unref()
  await server.close()
  await dependencies.database.close()
}

// Node's own report would print the error's message, which can quote personal data.
process.on('uncaughtException', (error) => {
  logger.fatal({ error: describeError(error) }, 'uncaught exception')
  process.exit(1)
})

await runServer().catch(exitWithError)
