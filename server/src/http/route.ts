import type { Request, Response } from 'express'
import type { z } from 'zod'

import type { OrganizationCaller } from '../db/database.ts'
import type { Dependencies } from '../dependencies.ts'
import { authenticateMember, type MemberSession } from '../modules/auth/authenticateMember.ts'
import { authenticateOrganization } from '../modules/organizations/authenticateOrganization.ts'
import type { StreamHub } from '../modules/push/streamHub.ts'
import type { ErrorCode } from './errorCatalog.ts'
import { getBearerToken, readJsonBody } from './requestInput.ts'
import { parseInput } from './validation.ts'

export const ORGANIZATION_PATH_PREFIX = '/org/v1'

export type HttpDependencies = Dependencies & { streamHub: StreamHub }

/** What a route accepts and returns. Validation, handler types and OpenAPI follow from it. */
type Contract<
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
  Result = unknown,
> = {
  operationId: string
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** In Express syntax, such as `/messages/:id`. */
  path: string
  summary: string
  description?: string
  params?: z.ZodType<Params>
  query?: z.ZodType<Query>
  /** Header names are lowercase. */
  headers?: z.ZodType<Headers>
  body?: z.ZodType<Body>
  /** `batch` raises the JSON size limit; `binary` leaves the body for the handler to stream. */
  bodyKind?: 'batch' | 'binary'
  /** The JSON of a 200. With neither this nor `responseMediaTypes`, the route answers 204. */
  response?: z.ZodType<Result>
  /** The handler writes a 200 of one of these types itself. */
  responseMediaTypes?: string[]
  /** Codes beyond those for authentication, validation and outages. */
  errors?: ErrorCode[]
}

type Declaration<Caller, Params, Query, Headers, Body, Result> = Contract<
  Params,
  Query,
  Headers,
  Body,
  Result
> & {
  /** A returned Buffer is the JSON of `response`, already serialized. */
  handle: (input: {
    dependencies: HttpDependencies
    caller: Caller
    params: Params
    query: Query
    headers: Headers
    body: Body
    request: Request
    response: Response
  }) => Promise<NoInfer<Result> | Buffer> | NoInfer<Result>
}

export type Route = Contract & {
  access: 'public' | 'member' | 'organization'
  serve: (dependencies: HttpDependencies, request: Request, response: Response) => Promise<void>
}

export type RouteDefiner<Caller> = <
  Params = void,
  Query = void,
  Headers = void,
  Body = void,
  Result = void,
>(
  declaration: Declaration<Caller, Params, Query, Headers, Body, Result>,
) => Route

/** An input without a schema has the type `void`. */
function parseDeclaredInput<Output>(schema: z.ZodType<Output> | undefined, value: unknown): Output {
  return schema ? parseInput(schema, value) : (undefined as Output)
}

function createRouteDefiner<Caller>(
  access: Route['access'],
  authenticate: (dependencies: Dependencies, request: Request) => Promise<Caller>,
): RouteDefiner<Caller> {
  return ({ handle, ...contract }) => ({
    ...contract,
    access,
    path: access === 'organization' ? ORGANIZATION_PATH_PREFIX + contract.path : contract.path,
    serve: async (dependencies, request, response) => {
      const caller = await authenticate(dependencies, request)
      const json = contract.body && (await readJsonBody(request, response, contract.bodyKind))
      const result = await handle({
        dependencies,
        caller,
        params: parseDeclaredInput(contract.params, request.params),
        query: parseDeclaredInput(contract.query, request.query),
        headers: parseDeclaredInput(contract.headers, request.headers),
        body: parseDeclaredInput(contract.body, json),
        request,
        response,
      })
      if (Buffer.isBuffer(result)) response.type('json').send(result)
      else if (contract.response) response.json(result)
      else if (!contract.responseMediaTypes) response.status(204).end()
    },
  })
}

export const definePublicRoute = createRouteDefiner('public', () => Promise.resolve())

export const defineMemberRoute: RouteDefiner<MemberSession> = createRouteDefiner(
  'member',
  (dependencies, request) => authenticateMember(dependencies, getBearerToken(request)),
)

/** The declared `path` is relative to `/org/v1`. */
export const defineOrganizationRoute: RouteDefiner<OrganizationCaller> = createRouteDefiner(
  'organization',
  (dependencies, request) => authenticateOrganization(dependencies, getBearerToken(request)),
)
