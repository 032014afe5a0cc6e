import { http } from 'msw'

import { useMailboxStore } from '@/store/mailboxStore'

import { createConnection } from '../../../dev/testing/factories'
import { createErrorResponse, createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import { startSignedIn } from '../../../dev/testing/session'
import { redeemInvitation } from './linking'

const connection = createConnection()
const invitation = { code: 'K7M4P9XW2HQD', organization: connection.organization }

test('finds the connection when the response to its creation is lost', async () => {
  const { server } = await startSignedIn()
  server.addHandlers(
    http.post('*/connections', () => {
      server.state.connections = [connection]
      return createHtmlResponse(502)
    }),
  )

  await redeemInvitation(invitation)

  expect(useMailboxStore.getState().connections).toEqual([connection])
})

test('rejects a code that another member has redeemed since the preview', async () => {
  const { server } = await startSignedIn()
  server.addHandlers(
    http.post('*/connections', () => createErrorResponse(404, 'invalid_invitation')),
  )

  await expect(redeemInvitation(invitation)).rejects.toMatchObject({ code: 'invalid_invitation' })
})
