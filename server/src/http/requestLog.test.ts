import { once } from 'node:events'
import http from 'node:http'

import { expect, onTestFinished, test, vi } from 'vitest'

import { createClient } from '../../test/client.ts'
import { createMember, createOrganization } from '../../test/factories.ts'
import { dependencies, logLines, serverUrl } from '../../test/server.ts'

const WAIT_OPTIONS = { timeout: 10_000 }

async function waitForLogEntry(text: string) {
  return JSON.parse(
    await vi.waitUntil(() => logLines.find((line) => line.includes(text)), WAIT_OPTIONS),
  )
}

test('logs the route pattern, status and duration under the X-Request-Id', async () => {
  const response = await createClient().get(`/messages/${crypto.randomUUID()}`)

  expect(await waitForLogEntry(response.headers['x-request-id'])).toMatchObject({
    method: 'GET',
    route: '/messages/:id',
    status: 401,
    durationMs: expect.any(Number),
  })
})

test.each(['/org/v1/messages?memberReference=P-10442', '/org/v1/messages/P-10442', '/P-10442'])(
  'logs neither the API key nor the URL %s',
  async (url) => {
    const { client, apiKey } = await createOrganization()

    const response = await client.get(url)

    await waitForLogEntry(response.headers['x-request-id'])
    expect(logLines.join()).not.toContain('P-10442')
    expect(logLines.join()).not.toContain(apiKey)
  },
)

test('logs an upload that the client abandons as 499, and not as a failure', async () => {
  const { accessToken } = await createMember()
  const writeSpy = vi.spyOn(dependencies.fileStorage, 'writeFile')
  onTestFinished(() => writeSpy.mockRestore())
  const headers = { authorization: `Bearer ${accessToken}`, 'x-content-sha256': 'a'.repeat(64) }
  const request = http.request(`${serverUrl}/files`, { method: 'POST', headers })
  request.write('%PDF-1.7')
  await vi.waitUntil(() => writeSpy.mock.calls.length, WAIT_OPTIONS)

  await once(request.destroy(), 'error')

  await vi.waitUntil(() => writeSpy.mock.settledResults[0]?.type === 'rejected', WAIT_OPTIONS)
  expect(await waitForLogEntry('"route":"/files"')).toMatchObject({ status: 499 })
  expect(logLines.join()).not.toContain('request failed')
})
