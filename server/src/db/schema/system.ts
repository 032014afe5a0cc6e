import { bigint, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'

import { platformEnum } from './auth.ts'
import { bytea, INSTANT } from './columns.ts'

/** Every Ed25519 public key that has signed receipts. `publicKey` is the JWK's `x`. */
export const signingKeys = pgTable('signing_keys', {
  keyId: text().primaryKey(),
  publicKey: text().notNull(),
  createdAt: timestamp(INSTANT).notNull(),
}).enableRLS()

export const keyFingerprints = pgTable('key_fingerprints', {
  keyName: text().primaryKey(),
  fingerprint: text().notNull(),
}).enableRLS()

export const rateLimits = pgTable('rate_limits', {
  /** An HMAC, because a subject can be an e-mail address or an IP address. */
  keyHash: bytea().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
}).enableRLS()

export const usageEvents = pgTable(
  'usage_events',
  {
    hour: timestamp(INSTANT).notNull(),
    name: text().notNull(),
    appVersion: text().notNull(),
    platform: platformEnum().notNull(),
    eventCount: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.hour, table.name, table.appVersion, table.platform] })],
).enableRLS()
