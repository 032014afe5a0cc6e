import { randomUUID } from 'node:crypto'

import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { createConnection, type Parties } from '../../../test/factories.ts'
import { listAllItems } from '../../../test/pages.ts'
import { dependencies } from '../../../test/server.ts'
import { UnavailableError } from '../../unavailableError.ts'

function createItems({ memberReference }: Parties, itemCount: number, body = 'Guten Tag') {
  return Array.from({ length: itemCount }, (_value, index) => ({
    id: randomUUID(),
    memberReference,
    subject: `Teil ${index + 1}`,
    body,
  }))
}

function postBatch({ organization }: Parties, messages: unknown[]) {
  return organization.client.post('/org/v1/message-batches').send({ messages })
}

function failSecondTransaction() {
  const { runAs } = dependencies.database
  const spy = vi
    .spyOn(dependencies.database, 'runAs')
    .mockImplementationOnce(runAs)
    .mockRejectedValueOnce(new UnavailableError('database', new Error('Connection terminated')))
  onTestFinished(() => spy.mockRestore())
}

describe('POST /org/v1/message-batches', () => {
  test('returns a result for each item in order, and a refused item fails alone', async () => {
    const parties = await createConnection()
    const [first, invalid, unlinked, last] = createItems(parties, 4)

    const response = await postBatch(parties, [
      first,
      { ...invalid, subject: ' ' },
      { ...unlinked, memberReference: 'unknown' },
      last,
    ])

    expect(response.body.results).toMatchObject([
      { id: first.id, message: { subject: 'Teil 1', receipts: [{ kind: 'delivered' }] } },
      { id: invalid.id, error: { code: 'validation_failed', issues: [{ path: 'subject' }] } },
      { id: unlinked.id, error: { code: 'member_not_linked' } },
      { id: last.id, message: { subject: 'Teil 4' } },
    ])
  })

  test.each([
    [{ id: 'payslip-7' }, 'payslip-7'],
    [{ id: 7 }, null],
    [{}, null],
    [null, null],
  ])('returns a result for the item %j, which has no valid id', async (item, expectedId) => {
    const response = await postBatch(await createConnection(), [item])

    expect(response.body.results).toMatchObject([
      { id: expectedId, error: { code: 'validation_failed' } },
    ])
  })

  test("keeps the order of one recipient's messages", async () => {
    const parties = await createConnection()
    const items = createItems(parties, 20)

    await postBatch(parties, items)

    const response = await parties.member.client.get('/messages')
    expect(response.body.messages).toMatchObject(items.map(({ id }) => ({ id })))
  })

  test('returns the same results and duplicates nothing when repeated concurrently', async () => {
    const parties = await createConnection()
    const items = createItems(parties, 5)

    const [first, second] = await Promise.all([
      postBatch(parties, items),
      postBatch(parties, items),
    ])

    expect(second.body).toEqual(first.body)
    expect(await listAllItems(parties.organization, 'messages')).toMatchObject(items)
  })

  test('answers 503 with Retry-After when the database fails midway', async () => {
    const parties = await createConnection()
    failSecondTransaction()

    const response = await postBatch(parties, createItems(parties, 3))

    expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '5' } })
  })

  test('completes an interrupted batch in order when it is repeated', async () => {
    const parties = await createConnection()
    const items = createItems(parties, 3)
    failSecondTransaction()
    await postBatch(parties, items).expect(503)

    await postBatch(parties, items).expect(200)

    expect(await listAllItems(parties.organization, 'messages')).toMatchObject(items)
  })

  test("gives the retry delay of an item over the recipient's limit", async () => {
    const parties = await createConnection()

    const response = await postBatch(parties, createItems(parties, 61))

    expect(response.body.results.slice(59)).toMatchObject([
      { message: { subject: 'Teil 60' } },
      { error: { code: 'rate_limited', retryAfterSeconds: expect.any(Number) } },
    ])
  })

  test('refuses 101 items without delivering any', async () => {
    const parties = await createConnection()

    const response = await postBatch(parties, createItems(parties, 101))

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path: 'messages' }] } })
    expect(await listAllItems(parties.organization, 'messages')).toEqual([])
  })

  test('accepts more than 1 MB', async () => {
    const parties = await createConnection()

    const response = await postBatch(parties, createItems(parties, 20, '€'.repeat(20_000)))

    expect(response.body.results.filter((result) => result.message)).toHaveLength(20)
  })

  test('returns 413 for more than 10 MB', async () => {
    const parties = await createConnection()

    const response = await postBatch(parties, createItems(parties, 1, 'a'.repeat(10 * 1024 * 1024)))

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } })
  })
})
