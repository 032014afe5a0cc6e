import type { OpenApiGeneratorV3 } from '@asteasolutions/zod-to-openapi'
import { sample } from 'openapi-sampler'

export type OpenApiDocument = ReturnType<OpenApiGeneratorV3['generateDocument']>

type Body = { content?: Record<string, { schema: object; example?: unknown }> }
type Operation = { requestBody?: Body; responses: Record<number, Body> }

/** Gives each JSON request and success response an example composed of its fields' examples. */
export function addBodyExamples(document: OpenApiDocument): void {
  const operations = Object.values(document.paths).flatMap(
    (pathItem) => Object.values(pathItem) as Operation[],
  )
  for (const { requestBody, responses } of operations) {
    for (const body of [requestBody, responses[200]]) {
      const json = body?.content?.['application/json']
      if (json) json.example = sample(json.schema, {}, document)
    }
  }
}
