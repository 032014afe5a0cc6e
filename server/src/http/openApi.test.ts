import { describe, expect, test } from 'vitest'

import { routes } from '../routes.ts'
import { createOpenApiDocument } from './openApi.ts'

const document = createOpenApiDocument(routes)
const operations = Object.values(document.paths).flatMap((pathItem) => Object.values(pathItem))

function getJsonExample(body) {
  return body?.content?.['application/json']?.example
}

describe.each(routes)('$operationId', (route) => {
  const operation = operations.find(({ operationId }) => operationId === route.operationId)

  test('has a summary, and its error codes with an example', () => {
    const errorResponses = Object.entries(operation.responses)
      .filter(([status]) => Number(status) >= 400)
      .map(([, response]) => response)
    const descriptions = errorResponses.map(({ description }) => description).join()

    expect(operation.summary).toMatch(/\w/)
    expect(errorResponses.map(getJsonExample)).not.toContain(undefined)
    for (const code of [...(route.errors ?? []), 'service_unavailable']) {
      expect(descriptions).toContain(`\`${code}\``)
    }
  })

  const jsonBodies = [
    { name: 'request', schema: route.body, example: getJsonExample(operation.requestBody) },
    { name: 'response', schema: route.response, example: getJsonExample(operation.responses[200]) },
  ].filter(({ schema }) => schema)

  test.each(jsonBodies)('has a valid $name example without placeholders', ({ schema, example }) => {
    expect(schema.safeParse(example).error).toBeUndefined()
    // The sampler writes "string" for a field whose schema lacks `meta({ example })`.
    expect(JSON.stringify(example)).not.toContain('"string')
  })
})
