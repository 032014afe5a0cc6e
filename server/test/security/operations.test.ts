import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { createClient } from '../client.ts'
import { createPopulatedAccounts } from './accounts.ts'
import { OPERATION_FIXTURES, type OperationInput } from './operationFixtures.ts'

const PUBLIC_OPERATION_IDS = [
  'checkHealth',
  'createChallenge',
  'createSession',
  'getJwks',
  'getLegalDocument',
  'getLinkPage',
  'recordUsageEvents',
  'refreshSession',
  'requestPinReset',
]

/** Operations whose id cannot name a private resource of another account. */
const EXEMPT_OPERATION_IDS = [
  // A challenge belongs to whoever knows its mailed code.
  'changeEmail',
  // The id is new, and unique only within the caller's profile.
  'createFolder',
  'sendFeedback',
  // Any member sees a logo, before confirming a connection.
  'getOrganizationLogo',
]

const { body: document } = await createClient().get('/openapi.json').expect(200)
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    role: path.startsWith('/org/') ? 'organization' : 'member',
  })),
)
const protectedOperations = operations.filter(
  ({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId),
)
// Every request of these accounts is refused, so the tests can share them.
const otherAccounts = await createPopulatedAccounts()

function containsUuid(node: unknown): boolean {
  if (typeof node !== 'object' || node === null) return false
  if (node.$ref) return containsUuid(document.components.schemas[node.$ref.split('/').at(-1)])
  return node.format === 'uuid' || Object.values(node).some(containsUuid)
}

function sendRequest(
  client,
  { method, path },
  { id = randomUUID(), query = {}, body }: OperationInput = {},
) {
  return client[method](path.replace(/{\w+}/g, id)).query(query).send(body)
}

/** A batch answers 200 and reports the error of each item. */
function getErrorCode({ body }) {
  return body.results ? body.results[0].error?.code : body.code
}

test('exactly the listed operations are public', () => {
  const publicOperations = operations.filter(({ security }) => security.length === 0)

  expect(publicOperations.map(({ operationId }) => operationId).toSorted()).toEqual(
    PUBLIC_OPERATION_IDS,
  )
})

test('every operation that takes an id has a fixture or an exemption', () => {
  const idsWithoutFixture = protectedOperations
    .filter(
      ({ path, parameters, requestBody }) =>
        path.includes('{') || containsUuid([parameters, requestBody]),
    )
    .map(({ operationId }) => operationId)
    .filter((operationId) => !(operationId in OPERATION_FIXTURES))

  expect(idsWithoutFixture.toSorted()).toEqual(EXEMPT_OPERATION_IDS.toSorted())
})

describe.each(protectedOperations)('$operationId', (operation) => {
  const otherRole = operation.role === 'member' ? 'organization' : 'member'

  test.each([
    ['without a token', createClient()],
    [`with the token of the ${otherRole} role`, otherAccounts[otherRole].client],
  ])('returns 401 %s', async (_description, client) => {
    const response = await sendRequest(client, operation)

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_token' } })
  })

  test.each(OPERATION_FIXTURES[operation.operationId] ?? [])(
    'finds the resource of fixture %# only for its owner',
    async (createInput) => {
      const owner = await createPopulatedAccounts()
      const sendAs = (caller) =>
        sendRequest(caller[operation.role].client, operation, createInput(owner, caller))

      const otherResponse = await sendAs(otherAccounts)
      const ownerResponse = await sendAs(owner)

      expect(getErrorCode(otherResponse)).toBeOneOf([
        'not_found',
        'file_not_found',
        'member_not_linked',
        'invalid_invitation',
      ])
      expect(getErrorCode(ownerResponse)).toBeUndefined()
    },
  )
})
