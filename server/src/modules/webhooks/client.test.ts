import { expect, onTestFinished, test, vi } from 'vitest'

import { loopbackWebhookClient, startWebhookEndpoint } from '../../../test/webhookEndpoint.ts'
import { createWebhookClient, type WebhookClient } from './client.ts'

function postWebhook(client: WebhookClient, url: string) {
  return client.postWebhook({ url, headers: {}, body: '{}' })
}

test.each([
  ['a loopback address', '127.0.0.1'],
  ['a host name that resolves to loopback', 'localhost'],
  ['an IPv4-mapped loopback address', '[::ffff:127.0.0.1]'],
])('refuses %s by default', async (_description, host) => {
  const endpoint = await startWebhookEndpoint()

  const result = postWebhook(createWebhookClient(), endpoint.url.replace('127.0.0.1', host))

  await expect(result).rejects.toThrow('private IP address')
  expect(endpoint.requests).toEqual([])
})

test('refuses an untrusted certificate', async () => {
  const endpoint = await startWebhookEndpoint()
  const client = createWebhookClient({ allowIPAddressList: ['127.0.0.1'] })

  const result = postWebhook(client, endpoint.url)

  await expect(result).rejects.toMatchObject({ code: 'DEPTH_ZERO_SELF_SIGNED_CERT' })
})

test('does not follow a redirect', async () => {
  const target = await startWebhookEndpoint()
  const endpoint = await startWebhookEndpoint((response) =>
    response.writeHead(307, { location: target.url }).end(),
  )

  const status = await postWebhook(loopbackWebhookClient, endpoint.url)

  expect(status).toBe(307)
  expect(target.requests).toEqual([])
})

test('aborts an unanswered request at the 10 second timeout', async () => {
  const timeoutController = new AbortController()
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal)
  onTestFinished(() => timeoutSpy.mockRestore())
  const endpoint = await startWebhookEndpoint(() => timeoutController.abort())

  const result = postWebhook(loopbackWebhookClient, endpoint.url)

  await expect(result).rejects.toMatchObject({ name: 'AbortError' })
  expect(timeoutSpy).toHaveBeenCalledWith(10_000)
})

test('does not wait for the response body', async () => {
  const endpoint = await startWebhookEndpoint((response) => response.write('unfinished'))

  expect(await postWebhook(loopbackWebhookClient, endpoint.url)).toBe(200)
})
