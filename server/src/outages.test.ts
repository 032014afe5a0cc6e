import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'

import { describe, expect, onTestFinished, test } from 'vitest'

import { createMember, uploadFile } from '../test/factories.ts'
import { openProxiedDatabase, startInstance } from '../test/instances.ts'
import { openPushStream } from '../test/pushStream.ts'
import { storageDirectory } from '../test/server.ts'
import { TEST_S3_OPTIONS } from '../test/s3.ts'
import { startSmtpSink } from '../test/smtpSink.ts'
import { startTcpProxy } from '../test/tcpProxy.ts'
import { createSmtpMailer } from './mail/smtpMailer.ts'
import { createDirectoryStorage } from './storage/directoryStorage.ts'
import { createS3Storage } from './storage/s3Storage.ts'

async function createUploadSender(fileStorage) {
  const instance = await startInstance({ fileStorage })
  const member = await createMember()
  return () => uploadFile({ ...member, client: instance.createClient(member.accessToken) })
}

async function startDatabaseOutage() {
  const { proxy, ...overrides } = await openProxiedDatabase()
  const instance = await startInstance(overrides)
  const client = instance.createClient((await createMember()).accessToken)
  proxy.disconnect()
  return { sendRequest: () => client.get('/messages'), endOutage: proxy.restore }
}

async function startDirectoryOutage() {
  const directory = path.join(storageDirectory, randomUUID())
  const sendRequest = await createUploadSender(createDirectoryStorage(directory))
  return { sendRequest, endOutage: () => fs.mkdir(directory) }
}

async function startS3Outage() {
  const proxy = await startTcpProxy(TEST_S3_OPTIONS.endpoint)
  const sendRequest = await createUploadSender(
    createS3Storage({ ...TEST_S3_OPTIONS, endpoint: proxy.url }),
  )
  proxy.disconnect()
  return { sendRequest, endOutage: proxy.restore }
}

async function startSmtpOutage() {
  const smtpSink = await startSmtpSink()
  onTestFinished(smtpSink.close)
  const proxy = await startTcpProxy(smtpSink.url)
  const mailer = createSmtpMailer({ smtpUrl: proxy.url, from: 'post@siegelpost.example' })
  const client = (await startInstance({ mailer })).createClient()
  proxy.disconnect()
  return {
    sendRequest: () => client.post('/auth/code').send({ email: `${randomUUID()}@example.org` }),
    endOutage: proxy.restore,
  }
}

function defineOutageTests(startOutage) {
  test('answers 503 with Retry-After', async () => {
    const { sendRequest } = await startOutage()

    const response = await sendRequest()

    expect(response.status).toBe(503)
    expect(response.headers['retry-after']).toBe('5')
  })

  test('recovers without a restart', async () => {
    const { sendRequest, endOutage } = await startOutage()
    await sendRequest().expect(503)

    await endOutage()

    expect((await sendRequest()).status).toBe(200)
  })
}

describe('an outage of PostgreSQL', () => {
  defineOutageTests(startDatabaseOutage)

  test('ends with a sync event on the streams that stayed open', async () => {
    const { proxy, settings } = await openProxiedDatabase()
    const instance = await startInstance({ settings })
    const stream = await openPushStream(await createMember(), instance.url)

    proxy.disconnect()
    proxy.restore()

    await expect.poll(stream.getText).toContain('event: sync')
  })
})

describe('an outage of the storage directory', () => defineOutageTests(startDirectoryOutage))

describe.skipIf(!TEST_S3_OPTIONS.endpoint)('an outage of S3', () =>
  defineOutageTests(startS3Outage),
)

describe('an outage of SMTP', () => defineOutageTests(startSmtpOutage))
