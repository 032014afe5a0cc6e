import { z } from 'zod'

import { parseSigningKey } from './crypto/keys.ts'
import type { S3Options } from './storage/s3Storage.ts'

const DATA_ENCRYPTION_KEY_BYTES = 32
const MAIL_FROM_PATTERN = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/

function isEncryptionKey(value: string): boolean {
  const key = Buffer.from(value, 'base64')
  return key.length === DATA_ENCRYPTION_KEY_BYTES && key.toString('base64') === value
}

function isSigningKey(value: string): boolean {
  try {
    return parseSigningKey(value).asymmetricKeyType === 'ed25519'
  } catch {
    return false
  }
}

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  return z.coerce
    .number({ error: `must be an integer from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max)
}

export const DatabaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
})

export const EncryptionConfigSchema = z.object({
  DATA_ENCRYPTION_KEY: z
    .string()
    .refine(isEncryptionKey, 'must be 32 bytes in base64, as generate-keys prints it'),
})

const ServerConfigSchema = z.object({
  ...DatabaseConfigSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// or http:// URL' })
    .regex(/^[^?#]*$/, 'must have no query or fragment')
    .transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().regex(MAIL_FROM_PATTERN, 'must be an address or "Name <address>"'),
  LEGAL_DOCUMENTS_DIRECTORY: z.string(),
  TRUST_PROXY_HOP_COUNT: createIntegerSchema(0, 10).default(0),
  RECIPIENT_MESSAGES_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(60),
  ...EncryptionConfigSchema.shape,
  RECEIPT_SIGNING_KEY: z
    .string()
    .refine(isSigningKey, 'must be an Ed25519 key, as generate-keys prints it'),
})

const S3ConfigSchema = z
  .object({
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an https:// or http:// URL' }),
    S3_REGION: z.string(),
    S3_BUCKET: z.string(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .transform((variables) => ({
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    bucket: variables.S3_BUCKET,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  }))

export type StorageConfig = { directory: string } | { s3: S3Options }
export type ServerConfig = z.infer<typeof ServerConfigSchema> & { storage: StorageConfig }

/** Throws one line that names each missing or invalid variable, and quotes no value. */
export function parseConfig<Config>(schema: z.ZodType<Config>, env: NodeJS.ProcessEnv): Config {
  const trimmedEntries = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ])
  const result = schema.safeParse(Object.fromEntries(trimmedEntries))
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.')
    return env[name]?.trim() ? `${name} ${message}` : `${name} is not set`
  })
  throw new Error([...new Set(problems)].join('; '))
}

function parseStorageConfig(env: NodeJS.ProcessEnv): StorageConfig {
  const directory = env.STORAGE_DIRECTORY?.trim()
  if (Boolean(directory) === Boolean(env.S3_ENDPOINT?.trim())) {
    throw new Error('Exactly one of STORAGE_DIRECTORY and S3_ENDPOINT must be set')
  }
  return directory ? { directory } : { s3: parseConfig(S3ConfigSchema, env) }
}

export function parseServerConfig(env: NodeJS.ProcessEnv): ServerConfig {
  return { ...parseConfig(ServerConfigSchema, env), storage: parseStorageConfig(env) }
}
