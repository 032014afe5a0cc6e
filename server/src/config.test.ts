import { generateKeyPairSync } from 'node:crypto'

import { expect, test } from 'vitest'

import { parseServerConfig } from './config.ts'
import { generateSecrets } from './crypto/keys.ts'

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://siegelpost:secret@127.0.0.1/siegelpost',
  PUBLIC_URL: 'https://post.example',
  SMTP_URL: 'smtps://siegelpost:secret@mail.example',
  MAIL_FROM: 'Siegelpost <post@post.example>',
  LEGAL_DOCUMENTS_DIRECTORY: '/etc/siegelpost/legal',
  ...generateSecrets(),
}
const VALID_ENV = { ...REQUIRED_ENV, STORAGE_DIRECTORY: '/var/lib/siegelpost' }
const S3_ENV = {
  S3_ENDPOINT: 'https://s3.example',
  S3_REGION: 'de-1',
  S3_BUCKET: 'letters',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
}
const X25519_KEY = generateKeyPairSync('x25519').privateKey.export({ format: 'der', type: 'pkcs8' })

test('treats empty optional variables as unset', () => {
  const config = parseServerConfig({ ...VALID_ENV, PORT: '', HOST: ' ', S3_ENDPOINT: '' })

  expect(config).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    TRUST_PROXY_HOP_COUNT: 0,
    RECIPIENT_MESSAGES_PER_MINUTE: 60,
  })
})

test('removes the trailing slash of PUBLIC_URL', () => {
  const config = parseServerConfig({ ...VALID_ENV, PUBLIC_URL: 'https://post.example/' })

  expect(config.PUBLIC_URL).toBe('https://post.example')
})

test.each(Object.keys(REQUIRED_ENV))('names %s when it is missing', (name) => {
  expect(() => parseServerConfig({ ...VALID_ENV, [name]: undefined })).toThrow(
    new Error(`${name} is not set`),
  )
})

test.each([
  ['DATABASE_URL', 'mysql://secret', 'must be a postgres:// URL'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['PUBLIC_URL', 'post.example', 'must be an https:// or http:// URL'],
  ['SMTP_URL', 'mail.example:587', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Siegelpost', 'must be an address or "Name <address>"'],
  ['TRUST_PROXY_HOP_COUNT', '-1', 'must be an integer from 0 to 10'],
  ['DATA_ENCRYPTION_KEY', 'c2hvcnQ=', 'must be 32 bytes in base64, as generate-keys prints it'],
  [
    'RECEIPT_SIGNING_KEY',
    X25519_KEY.toString('base64'),
    'must be an Ed25519 key, as generate-keys prints it',
  ],
])('names an invalid %s without quoting it', (name, value, expectedProblem) => {
  expect(() => parseServerConfig({ ...VALID_ENV, [name]: value })).toThrow(
    new Error(`${name} ${expectedProblem}`),
  )
})

test('selects S3 when its variables are set', () => {
  const { storage } = parseServerConfig({ ...REQUIRED_ENV, ...S3_ENV })

  expect(storage).toMatchObject({ s3: { endpoint: 'https://s3.example', bucket: 'letters' } })
})

test('names a missing S3 variable', () => {
  const env = { ...REQUIRED_ENV, ...S3_ENV, S3_BUCKET: undefined }

  expect(() => parseServerConfig(env)).toThrow('S3_BUCKET is not set')
})

test.each([
  ['no storage', REQUIRED_ENV],
  ['two storages', { ...VALID_ENV, ...S3_ENV }],
])('refuses %s', (_description, env) => {
  expect(() => parseServerConfig(env)).toThrow('Exactly one of STORAGE_DIRECTORY and S3_ENDPOINT')
})
