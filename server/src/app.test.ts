import { expect, test } from 'vitest'

import { createClient } from '../test/client.ts'
import { createAttachment, createMember } from '../test/factories.ts'

test('forbids caching of JSON, errors and files', async () => {
  const member = await createMember()
  const { fileId } = await createAttachment(member)
  const paths = ['/profile', '/messages/unknown', `/files/${fileId}`]

  const responses = await Promise.all(paths.map((path) => member.client.get(path)))

  const headerValues = responses.map(({ headers }) => headers['cache-control'])
  expect(headerValues).toEqual(['no-store', 'no-store', 'no-store'])
})

test('serves the OpenAPI document without a token', async () => {
  const response = await createClient().get('/openapi.json')

  expect(response.body.paths).toHaveProperty(['/org/v1/messages', 'post'])
})

test('serves Swagger UI with all of its assets from the same origin', async () => {
  const page = await createClient().get('/docs').redirects(1)

  const assetPaths = [...page.text.matchAll(/(?:src|href)="([^"]+)"/g)].map((match) => match[1])
  expect(assetPaths).toContain('./swagger-ui-bundle.js')
  for (const assetPath of assetPaths) {
    expect(assetPath).toMatch(/^\.\//)
    await createClient().get(`/docs/${assetPath}`).expect(200)
  }
})
