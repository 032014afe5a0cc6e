import { act, screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { createConnection } from '../../../dev/testing/factories'
import { renderApp, renderScreen } from '../../../dev/testing/renderScreen'
import { signIn, startSignedIn, startSignedOut } from '../../../dev/testing/session'
import { pressButton } from '../../../dev/testing/userActions'

const CONFIRMATION_TEXT = 'Code K7M4 P9XW 2HQD is valid'
const previewHandler = http.post('*/invitations/preview', () =>
  HttpResponse.json({ organization: createConnection().organization }),
)

test('shows the confirmation of a deep link without connecting', async () => {
  const app = await startSignedIn()
  app.server.addHandlers(previewHandler)
  await renderApp(app)

  await act(async () => app.platform.controls.openLink('siegelpost://link/K7M4P9XW2HQD'))

  expect(await screen.findByText(CONFIRMATION_TEXT)).toBeVisible()
  expect(app.server.listRequests('POST /connections')).toEqual([])
})

test('keeps a deep link until the member has signed in', async () => {
  const app = await startSignedOut()
  app.server.addHandlers(previewHandler)
  app.platform.controls.openLink('siegelpost://link/K7M4P9XW2HQD')
  await renderApp(app)

  await act(() => signIn(app))

  expect(await screen.findByText(CONFIRMATION_TEXT)).toBeVisible()
})

test('keeps scanning after a QR code that is no invitation', async () => {
  const { server, platform } = await startSignedIn()
  server.addHandlers(previewHandler)
  platform.controls.setQrText('https://example.org/menu')
  await renderScreen('LinkOrganization')
  await pressButton('Scan QR code')
  await screen.findByText('This is not an invitation code')

  await act(async () => platform.controls.setQrText('https://siegelpost.example/link#K7M4P9XW2HQD'))

  expect(await screen.findByText(CONFIRMATION_TEXT)).toBeVisible()
})
