import { once } from 'node:events'
import type { ServerResponse } from 'node:http'
import https from 'node:https'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

import { generate } from 'selfsigned'
import { onTestFinished } from 'vitest'

import { createWebhookClient } from '../src/modules/webhooks/client.ts'

const DNS_NAME_TYPE = 2
const IP_ADDRESS_TYPE = 7

const certificate = await generate([{ name: 'commonName', value: 'localhost' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [
    {
      name: 'subjectAltName',
      altNames: [
        { type: DNS_NAME_TYPE, value: 'localhost' },
        { type: IP_ADDRESS_TYPE, ip: '127.0.0.1' },
      ],
    },
  ],
})

/** Allows loopback and trusts the certificate of `startWebhookEndpoint`. */
export const loopbackWebhookClient = createWebhookClient({
  allowIPAddressList: ['127.0.0.1'],
  ca: certificate.cert,
})

type Responder = (response: ServerResponse, requestCount: number) => unknown

/** Listens on loopback until the current test ends, and records each request. */
export async function startWebhookEndpoint(respond: Responder = (response) => response.end()) {
  const requests: { headers: Record<string, string>; body: string }[] = []
  const tlsOptions = { key: certificate.private, cert: certificate.cert }
  const server = https.createServer(tlsOptions, async (request, response) => {
    requests.push({ headers: request.headers as Record<string, string>, body: await text(request) })
    respond(response, requests.length)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  return { url: `https://127.0.0.1:${(server.address() as AddressInfo).port}/events`, requests }
}
