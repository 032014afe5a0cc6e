import { randomUUID } from 'node:crypto'

import { expect, onTestFinished, test, vi } from 'vitest'

import { createClient } from '../../test/client.ts'
import { createMember, createOrganization } from '../../test/factories.ts'
import { dependencies, logLines } from '../../test/server.ts'
import { UnavailableError } from '../unavailableError.ts'

async function requestWithDatabaseError(error: Error) {
  const { client } = await createOrganization()
  const spy = vi.spyOn(dependencies.database, 'runAs').mockRejectedValue(error)
  onTestFinished(() => spy.mockRestore())
  return client.get('/org/v1/events')
}

test.each([
  ['de-AT, en;q=0.8', 'Bitte melden Sie sich erneut an.'],
  ['fr, de;q=0.5', 'Bitte melden Sie sich erneut an.'],
  ['en-GB, de;q=0.8', 'Please sign in again.'],
  ['fr', 'Please sign in again.'],
  ['', 'Please sign in again.'],
])("words a member's error for Accept-Language %j", async (language, message) => {
  const response = await createClient().get('/profile').set('Accept-Language', language)

  expect(response.body).toEqual({ code: 'invalid_token', message })
})

test("words an organization's error in technical English", async () => {
  const response = await createClient().get('/org/v1/events').set('Accept-Language', 'de')

  expect(response.body.message).toBe('The bearer token is missing, expired or revoked.')
})

test('names the authentication scheme with a 401', async () => {
  const response = await createClient().get('/profile')

  expect(response).toMatchObject({ status: 401, headers: { 'www-authenticate': 'Bearer' } })
})

test.each([
  ["a member's token on an organization route", createMember, '/org/v1/messages'],
  ['an API key on a member route', createOrganization, '/messages'],
])('returns invalid_token for %s', async (_description, createCaller, path) => {
  const { client } = await createCaller()

  const response = await client.get(path)

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_token' } })
})

test('lists each invalid field with its dotted path', async () => {
  const { client } = await createOrganization()
  const attachments = [{ fileId: randomUUID(), fileName: '' }]

  const response = await client
    .post('/org/v1/messages')
    .send({ id: randomUUID(), memberReference: 'P-1', attachments })

  expect(response.body).toEqual({
    code: 'validation_failed',
    message: 'The request is malformed; see issues.',
    issues: [
      { path: 'subject', message: expect.any(String) },
      { path: 'attachments.0.fileName', message: expect.any(String) },
    ],
  })
})

test.each(['/unknown', '/org/v1/unknown', '/docs/unknown'])(
  'returns not_found for %s',
  async (path) => {
    const response = await createClient().get(path)

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } })
  },
)

test('returns 400 for invalid percent-encoding', async () => {
  const { client } = await createMember()

  const response = await client.get('/messages/%E4')

  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } })
})

test('answers an outage with 503 and Retry-After', async () => {
  const response = await requestWithDatabaseError(new UnavailableError('database', undefined))

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } })
  expect(response.headers['retry-after']).toBe('5')
})

test("answers 500 for a library's error that has a 4xx status", async () => {
  const response = await requestWithDatabaseError(Object.assign(new Error(), { status: 403 }))

  expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } })
})

test("keeps an unexpected error's message out of the response and the log", async () => {
  const response = await requestWithDatabaseError(new Error('params:\nerika@example.org'))

  expect(logLines.join()).toContain('request failed')
  expect(logLines.join() + response.text).not.toContain('erika@example.org')
})
