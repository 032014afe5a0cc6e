import { expect, test } from 'vitest'

import { createOrganization } from '../../test/factories.ts'
import { serverUrl } from '../../test/server.ts'

const INVITATION_JSON = '{"memberReference":"Müller"}'

async function postRawBody(body: string | Buffer, contentType = 'application/json') {
  const { apiKey } = await createOrganization()
  const headers = { authorization: `Bearer ${apiKey}`, 'content-type': contentType }
  const response = await fetch(`${serverUrl}/org/v1/invitations`, { method: 'POST', headers, body })
  return { status: response.status, body: await response.json() }
}

test.each([
  ['exactly 1 MB', INVITATION_JSON.padEnd(1_048_575)],
  ['a byte order mark', `\uFEFF${INVITATION_JSON}`],
])('accepts JSON with %s', async (_description, json) => {
  const response = await postRawBody(json)

  expect(response.body.memberReference).toBe('Müller')
})

test('returns 413 for JSON one byte over 1 MB', async () => {
  const response = await postRawBody(INVITATION_JSON.padEnd(1_048_576))

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } })
})

test.each(['{"memberReference":', 'null', '[]', ''])(
  'returns 400 for the body %j',
  async (body) => {
    const response = await postRawBody(body)

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } })
  },
)

test('refuses Latin-1 instead of replacing its umlauts', async () => {
  const response = await postRawBody(Buffer.from(INVITATION_JSON, 'latin1'))

  expect(response.status).toBe(400)
  expect(response.body.issues[0].message).toBe('Expected the body to be encoded as UTF-8')
})

test('names the expected Content-Type', async () => {
  const response = await postRawBody(INVITATION_JSON, 'application/x-www-form-urlencoded')

  expect(response.status).toBe(400)
  expect(response.body.issues[0].message).toContain('Content-Type: application/json')
})
