import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import http from 'node:http'

import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { createConnection, createMember, createPdfBytes } from '../test/factories.ts'
import { startInstance } from '../test/instances.ts'
import { openPushStream } from '../test/pushStream.ts'
import { dependencies } from '../test/server.ts'
import { computeSha256 } from './crypto/hashes.ts'
import { enqueueJob } from './jobs/queue.ts'
import { noticeJobs } from './modules/notices/jobs.ts'
import { webhookJobs } from './modules/webhooks/jobs.ts'

describe('two instances on one database', () => {
  test('a message posted to one reaches a stream on the other', async () => {
    const [sender, receiver] = [await startInstance(), await startInstance()]
    const { member, organization, memberReference } = await createConnection()
    const stream = await openPushStream(member, receiver.url)

    await sender
      .createClient(organization.apiKey)
      .post('/org/v1/messages')
      .send({ id: randomUUID(), memberReference, subject: 'Bescheid', body: 'Guten Tag' })
      .expect(200)

    await expect.poll(stream.getText).toContain('event: sync')
  })

  test('a rate limit counts the attempts on both', async () => {
    const [first, second] = [await startInstance(), await startInstance()]
    const email = `${randomUUID()}@example.org`
    for (const instance of [first, second, first, second, first]) {
      await instance.createClient().post('/auth/code').send({ email }).expect(200)
    }

    const response = await second.createClient().post('/auth/code').send({ email })

    expect(response.status).toBe(429)
  })
})

describe('close', () => {
  test('finishes a running upload', async () => {
    const instance = await startInstance()
    const bytes = createPdfBytes()
    const request = http.request(`${instance.url}/files`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${(await createMember()).accessToken}`,
        'X-Content-SHA256': computeSha256(bytes).toString('hex'),
        Expect: '100-continue',
      },
    })
    await once(request, 'continue')

    void instance.close()
    const [response] = await once(request.end(bytes), 'response')

    expect(response.statusCode).toBe(200)
  })

  test('ends open streams without cutting them off', async () => {
    const instance = await startInstance()
    const stream = await openPushStream(await createMember(), instance.url)

    await instance.close()

    expect(await stream.ended).toBe(true)
  })
})

test('runs other jobs while every webhook worker is blocked', async () => {
  const [[webhookJob], [otherJob]] = [webhookJobs, noticeJobs]
  const addJob = (job, payload) =>
    dependencies.database.runAsSystem((transaction) => enqueueJob(transaction, job, payload))
  await startInstance()
  const testFinished = new Promise<void>((resolve) => onTestFinished(() => resolve()))
  const runWebhookJob = vi.spyOn(webhookJob, 'run').mockReturnValue(testFinished)
  const runOtherJob = vi.spyOn(otherJob, 'run').mockResolvedValue()
  onTestFinished(() => void vi.restoreAllMocks())
  await Promise.all(Array.from({ length: 32 }, () => addJob(webhookJob, {})))
  await expect.poll(() => runWebhookJob).toHaveBeenCalledTimes(32)

  await addJob(otherJob, { id: 'other' })

  await expect.poll(() => runOtherJob).toHaveBeenCalledWith(expect.anything(), { id: 'other' })
})
