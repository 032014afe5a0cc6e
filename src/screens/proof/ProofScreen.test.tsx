import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import type { Message } from '@/sdk/generated/client'
import { loadEvidence } from '@/services/receipts/loadEvidence'

import { startWithAttachment } from '../../../dev/testing/reading'
import { signDelivery } from '../../../dev/testing/receipts'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { restartApp } from '../../../dev/testing/session'

async function startWithReceipt(signedFields: Partial<Message> = {}) {
  const app = await startWithAttachment()
  const { receipt, publicKey } = signDelivery({ ...app.message, ...signedFields })
  app.server.state.receipts.push(receipt)
  app.server.addHandlers(http.get('*/jwks.json', () => HttpResponse.json({ keys: [publicKey] })))
  return app
}

test('checks loaded evidence after an offline restart', async () => {
  const app = await startWithReceipt()
  await loadEvidence(app.message.id)
  await restartApp(app, { isConnected: false })

  await renderScreen('Proof', { messageId: app.message.id })

  expect(await screen.findByText('Seal verified')).toBeVisible()
})

test('says which part of the message differs from its receipt', async () => {
  const { message } = await startWithReceipt({ body: 'Ein anderer Text' })

  await renderScreen('Proof', { messageId: message.id })

  expect(await screen.findByText('The text differs.')).toBeVisible()
})
