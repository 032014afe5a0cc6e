import { eq, sql } from 'drizzle-orm'
import { Webhook } from 'standardwebhooks'
import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { createConnection, createOrganization } from '../../../test/factories.ts'
import { runDueJobs } from '../../../test/jobs.ts'
import { listAllItems } from '../../../test/pages.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import { loopbackWebhookClient, startWebhookEndpoint } from '../../../test/webhookEndpoint.ts'
import { organizations, webhooks } from '../../db/schema/index.ts'
import { startWorkerPool } from '../../jobs/workerPool.ts'
import { HOUR_MS, MINUTE_MS } from '../../time.ts'
import { unlockWebhookQueuesJob, webhookJobs } from './jobs.ts'

const POLL_OPTIONS = { timeout: 8_000 }

vi.spyOn(dependencies.webhookClient, 'postWebhook').mockImplementation(
  loopbackWebhookClient.postWebhook,
)

/** The webhook is deleted with its endpoint, so no later test posts to a closed port. */
async function createSubscriber(endpoint: { url: string }) {
  const organization = await createOrganization()
  const { client } = organization
  const response = await client.put('/org/v1/webhook').send({ url: endpoint.url }).expect(200)
  onTestFinished(async () => void (await client.delete('/org/v1/webhook')))
  return { organization, secret: response.body.secret }
}

describe('PUT /org/v1/webhook', () => {
  test.each([
    ['plain HTTP', 'http://hr.example.org/events'],
    ['credentials', 'https://user:password@hr.example.org/events'],
    ['no scheme', 'hr.example.org'],
    ['a NUL character', 'https://hr.example.org/a\0b'],
  ])('refuses a URL with %s', async (_description, url) => {
    const { client } = await createOrganization()

    const response = await client.put('/org/v1/webhook').send({ url })

    expect(response.status).toBe(400)
    expect(response.body.issues).toMatchObject([{ path: 'url' }])
  })

  test('stores the secret encrypted', async () => {
    const { secret } = await createSubscriber(await startWebhookEndpoint())

    const [row] = await dependencies.database.queryAsSystem((transaction) =>
      transaction.select().from(webhooks),
    )

    expect(row.encryptedSecret.includes(secret)).toBe(false)
  })

  test('sends a pending event to the new URL under the new secret', async () => {
    const { organization } = await createSubscriber(await startWebhookEndpoint())
    await createConnection({ organization })
    const { url, requests } = await startWebhookEndpoint()

    const response = await organization.client.put('/org/v1/webhook').send({ url })
    await runDueJobs()

    const payload = new Webhook(response.body.secret).verify(requests[0].body, requests[0].headers)
    expect(payload).toMatchObject({ type: 'connection.created' })
  })
})

describe('delivery', () => {
  test("posts the feed's event with a Standard Webhooks signature", async () => {
    const endpoint = await startWebhookEndpoint()
    const { organization, secret } = await createSubscriber(endpoint)
    await createConnection({ organization })

    await runDueJobs()

    const [event] = await listAllItems(organization, 'events')
    const [{ body, headers }] = endpoint.requests
    expect(new Webhook(secret).verify(body, headers)).toEqual({
      ...event,
      timestamp: event.createdAt,
    })
    expect(headers['webhook-id']).toBe(event.id)
  })

  test('posts no event that preceded the webhook', async () => {
    const { organization } = await createConnection()
    const { url, requests } = await startWebhookEndpoint()
    await organization.client.put('/org/v1/webhook').send({ url }).expect(200)

    await runDueJobs()

    expect(requests).toEqual([])
  })

  test('drops a pending event when the webhook is deleted', async () => {
    const endpoint = await startWebhookEndpoint()
    const { organization } = await createSubscriber(endpoint)
    await createConnection({ organization })

    await organization.client.delete('/org/v1/webhook').expect(204)
    await runDueJobs()

    expect(endpoint.requests).toEqual([])
  })

  test('posts nothing to a suspended organization', async () => {
    const endpoint = await startWebhookEndpoint()
    const { organization } = await createSubscriber(endpoint)
    await createConnection({ organization })
    await dependencies.database.queryAsSystem((transaction) =>
      transaction
        .update(organizations)
        .set({ suspendedAt: new Date() })
        .where(eq(organizations.id, organization.organizationId)),
    )

    await runDueJobs()

    expect(endpoint.requests).toEqual([])
  })
})

describe('worker pool', () => {
  /** Queues events for an endpoint that never answers, and waits for its first request. */
  async function blockWorker({ eventCount, concurrency }) {
    const jobs = webhookJobs.filter((job) => !job.schedule)
    onTestFinished(startWorkerPool(dependencies, { jobs, concurrency }).close)
    const endpoint = await startWebhookEndpoint(() => {})
    const { organization } = await createSubscriber(endpoint)
    await Promise.all(Array.from({ length: eventCount }, () => createConnection({ organization })))
    await expect.poll(() => endpoint.requests, POLL_OPTIONS).toHaveLength(1)
    return endpoint
  }

  test("posts another organization's event while an endpoint hangs", async () => {
    const hangingEndpoint = await blockWorker({ eventCount: 3, concurrency: 2 })
    const endpoint = await startWebhookEndpoint()
    const { organization } = await createSubscriber(endpoint)

    await createConnection({ organization })

    await expect.poll(() => endpoint.requests, POLL_OPTIONS).toHaveLength(1)
    expect(hangingEndpoint.requests).toHaveLength(1)
  })

  test('leaves the queue of a running delivery locked', async () => {
    await blockWorker({ eventCount: 1, concurrency: 1 })

    await unlockWebhookQueuesJob.run(dependencies)

    const { rowCount } = await dependencies.database.queryAsSystem((transaction) =>
      transaction.execute(sql`select from graphile_worker.jobs where locked_at is not null`),
    )
    expect(rowCount).toBe(1)
  })

  test('posts an event again when its worker has held the queue for over two minutes', async () => {
    const endpoint = await blockWorker({ eventCount: 1, concurrency: 2 })
    advanceClock(3 * MINUTE_MS)

    await unlockWebhookQueuesJob.run(dependencies)

    await expect.poll(() => endpoint.requests, POLL_OPTIONS).toHaveLength(2)
  })
})

describe('retries', () => {
  async function runJobsAfter(delayMs: number) {
    advanceClock(delayMs)
    await runDueJobs()
  }

  test('delivers the same event after two failures, and then stops', async () => {
    const endpoint = await startWebhookEndpoint((response, requestCount) =>
      response.writeHead(requestCount <= 2 ? 500 : 204).end(),
    )
    const { organization } = await createSubscriber(endpoint)
    await createConnection({ organization })

    for (let runCount = 0; runCount < 4; runCount++) await runJobsAfter(MINUTE_MS)

    const [{ id }] = await listAllItems(organization, 'events')
    expect(endpoint.requests.map(({ headers }) => headers['webhook-id'])).toEqual([id, id, id])
  })

  test.each([
    ['retries after 71 hours', 71, 2],
    ['gives up after 73 hours', 73, 1],
  ])('%s', async (_description, hourCount, expectedRequestCount) => {
    const endpoint = await startWebhookEndpoint((response) => response.writeHead(503).end())
    const { organization } = await createSubscriber(endpoint)
    await createConnection({ organization })
    await runDueJobs()

    await runJobsAfter(hourCount * HOUR_MS)

    expect(endpoint.requests).toHaveLength(expectedRequestCount)
  })
})
