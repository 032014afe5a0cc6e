import { createConnection, createMessage } from '../../../dev/testing/factories'
import { listOrganizationSummaries } from './summaries'

test('counts the messages of a revoked and a new connection to one organization together', () => {
  const revokedConnection = createConnection({ status: 'revoked' })
  const connection = createConnection({ organizationId: revokedConnection.organizationId })
  const messages = [createMessage(revokedConnection), createMessage(connection)]

  const summaries = listOrganizationSummaries([revokedConnection, connection], messages)

  expect(summaries).toEqual([{ connection, messageCount: 2 }])
})
