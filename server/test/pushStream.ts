import { once } from 'node:events'
import http from 'node:http'

import { onTestFinished } from 'vitest'

import type { Member } from './factories.ts'
import { serverUrl } from './server.ts'

/** Opens `GET /push/stream` until the test ends, and collects what arrives. */
export async function openPushStream({ accessToken }: { accessToken: string }, url = serverUrl) {
  const request = http.get(`${url}/push/stream`, {
    headers: { Authorization: `Bearer ${accessToken}`, 'Accept-Encoding': 'gzip' },
  })
  onTestFinished(() => void request.destroy())
  const [response] = await once(request, 'response')
  let text = ''
  response.setEncoding('utf8').on('data', (chunk: string) => (text += chunk))
  return {
    headers: response.headers,
    ended: new Promise((resolve) => response.once('end', () => resolve(true))),
    getText: () => text,
    waitForText: async (expectedText: string) => {
      while (!text.includes(expectedText)) await once(response, 'data')
      return text
    },
  }
}

export function registerPushToken({ client }: Pick<Member, 'client'>, token = 'installation-id') {
  return client.put('/push-token').send({ token, platform: 'ios' }).expect(204)
}

export function setPushEnabled({ client, email }: Member, pushEnabled: boolean) {
  const profile = { displayName: 'Erika Mustermann', contactEmail: email, locale: 'en' }
  return client
    .put('/profile')
    .send({ ...profile, pushEnabled })
    .expect(200)
}
