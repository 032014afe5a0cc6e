import {
  OpenApiGeneratorV3,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi'
import type { z } from 'zod'

import { ErrorBodySchema, getErrorStatus } from './apiError.ts'
import { ERROR_CATALOG, type ErrorCode } from './errorCatalog.ts'
import { addBodyExamples, type OpenApiDocument } from './openApiExamples.ts'
import type { Route } from './route.ts'

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const
const RETRYABLE_CODES: ErrorCode[] = ['rate_limited', 'service_unavailable']
const RETRY_HEADERS = {
  'Retry-After': { description: 'Seconds to wait.', schema: { type: 'integer' } },
} as const
const TAGS = { public: 'Public', member: 'Member', organization: 'Organization' }

function listErrorCodes(route: Route): ErrorCode[] {
  const codes = new Set(route.errors)
  if (route.params ?? route.query ?? route.headers ?? route.body) codes.add('validation_failed')
  if (route.body) codes.add('payload_too_large')
  if (route.access !== 'public') codes.add('invalid_token')
  if (route.access === 'organization') codes.add('rate_limited')
  return [...codes.add('service_unavailable')]
}

function describeErrors(route: Route): Record<number, ResponseConfig> {
  const responses: Record<number, ResponseConfig> = {}
  for (const code of listErrorCodes(route)) {
    const status = getErrorStatus(code, route.access !== 'public')
    const earlierLines = responses[status]?.description ?? ''
    const { description } = ERROR_CATALOG[code]
    responses[status] = {
      description: `${earlierLines}- \`${code}\`: ${description}\n`,
      headers: RETRYABLE_CODES.includes(code) ? RETRY_HEADERS : undefined,
      content: {
        'application/json': { schema: ErrorBodySchema, example: { code, message: description } },
      },
    }
  }
  return responses
}

function describeSuccess({ response, responseMediaTypes }: Route): Record<number, ResponseConfig> {
  if (response) {
    return {
      200: { description: 'Success', content: { 'application/json': { schema: response } } },
    }
  }
  if (responseMediaTypes) {
    const content = Object.fromEntries(responseMediaTypes.map((type) => [type, BINARY_CONTENT]))
    return { 200: { description: 'Success', content } }
  }
  return { 204: { description: 'Success' } }
}

function describeRequest(route: Route): RouteConfig['request'] {
  const request: RouteConfig['request'] = {
    params: route.params as z.ZodObject | undefined,
    query: route.query as z.ZodObject | undefined,
    headers: route.headers as z.ZodObject | undefined,
  }
  if (route.body) {
    request.body = { required: true, content: { 'application/json': { schema: route.body } } }
  }
  if (route.bodyKind === 'binary') {
    request.body = { required: true, content: { 'application/octet-stream': BINARY_CONTENT } }
  }
  return request
}

export function createOpenApiDocument(routes: Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry()
  registry.registerComponent('securitySchemes', 'member', {
    type: 'http',
    scheme: 'bearer',
    description: 'The accessToken of a session.',
  })
  registry.registerComponent('securitySchemes', 'organization', {
    type: 'http',
    scheme: 'bearer',
    description: "An organization's API key.",
  })
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      description: route.description,
      tags: [TAGS[route.access]],
      security: route.access === 'public' ? [] : [{ [route.access]: [] }],
      request: describeRequest(route),
      responses: { ...describeSuccess(route), ...describeErrors(route) },
    })
  }
  const document = new OpenApiGeneratorV3(registry.definitions).generateDocument({
    openapi: '3.0.3',
    info: {
      title: 'Siegelpost API',
      version: '1.0.0',
      description: 'Letters between members and organizations, with signed receipts.',
    },
    servers: [{ url: '/' }],
    tags: [
      { name: TAGS.organization, description: 'For senders, authenticated by API key.' },
      { name: TAGS.member, description: 'For the app, authenticated by access token.' },
      { name: TAGS.public, description: 'Needs no token.' },
    ],
  })
  addBodyExamples(document)
  return document
}
