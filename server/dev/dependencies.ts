import path from 'node:path'

import { pino } from 'pino'

import { deriveKeys, type Secrets } from '../src/crypto/keys.ts'
import { openDatabase } from '../src/db/database.ts'
import type { Dependencies } from '../src/dependencies.ts'
import type { Mailer } from '../src/mail/mailer.ts'
import { createWebhookClient } from '../src/modules/webhooks/client.ts'
import { createDirectoryStorage } from '../src/storage/directoryStorage.ts'
import { DEV_DATABASE_NAME, DEV_DATABASE_URL } from './databases.ts'

export const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data', DEV_DATABASE_NAME)

/** Both keys are all zeros, so that every clone can open the same development database. */
export const DEV_SECRETS: Secrets = {
  DATA_ENCRYPTION_KEY: 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=',
  RECEIPT_SIGNING_KEY: 'MC4CAQAwBQYDK2VwBCIEIAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA',
}

export async function createDevDependencies(
  mailer: Mailer,
  publicUrl: string,
): Promise<Dependencies> {
  const logger = pino({ level: 'warn', base: null })
  return {
    settings: {
      databaseUrl: DEV_DATABASE_URL,
      publicUrl,
      legalDocumentsDirectory: path.join(import.meta.dirname, 'legal'),
      // Each browser test sends its own X-Forwarded-For, so that tests share no rate limit.
      trustProxyHopCount: 1,
      recipientMessagesPerMinute: 60,
    },
    keys: await deriveKeys(DEV_SECRETS),
    database: openDatabase(DEV_DATABASE_URL, logger),
    fileStorage: createDirectoryStorage(DATA_DIRECTORY),
    mailer,
    webhookClient: createWebhookClient({ allowIPAddressList: ['127.0.0.1', '::1'] }),
    logger,
    getCurrentTime: () => new Date(),
  }
}
