import type { Keys } from './crypto/keys.ts'
import type { Database } from './db/database.ts'
import type { Logger } from './logger.ts'
import type { Mailer } from './mail/mailer.ts'
import type { WebhookClient } from './modules/webhooks/client.ts'
import type { FileStorage } from './storage/fileStorage.ts'

export type Settings = {
  databaseUrl: string
  /** Without a trailing slash. */
  publicUrl: string
  legalDocumentsDirectory: string
  trustProxyHopCount: number
  recipientMessagesPerMinute: number
}

/** Everything that services, jobs and commands need from outside. An entry point supplies it. */
export type Dependencies = {
  settings: Settings
  keys: Keys
  database: Database
  fileStorage: FileStorage
  mailer: Mailer
  webhookClient: WebhookClient
  logger: Logger
  getCurrentTime: () => Date
}

/** What most admin commands need. `DATABASE_URL` alone provides it. */
export type AdminDependencies = Pick<Dependencies, 'database' | 'getCurrentTime'>
