import { randomUUID } from 'node:crypto'

import { act, screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { createErrorResponse } from '../../../dev/testing/fakeApi/responses'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'
import { pressButton } from '../../../dev/testing/userActions'

function createSession(deviceName: string, isCurrent: boolean) {
  const time = '2027-01-04T09:00:00.000Z'
  return { id: randomUUID(), deviceName, isCurrent, createdAt: time, lastUsedAt: time }
}

async function startWithTwoDevices() {
  const app = await startSignedIn()
  const sessions = [createSession('Pixel 10', true), createSession('iPhone 17', false)]
  app.server.addHandlers(http.get('*/auth/sessions', () => HttpResponse.json({ sessions })))
  return app
}

test('removes a device whose session has already ended', async () => {
  const { server } = await startWithTwoDevices()
  server.addHandlers(
    http.delete('*/auth/sessions/:id', () => createErrorResponse(404, 'not_found')),
  )
  await renderScreen('Devices')

  await pressButton('Sign out iPhone 17')
  await pressButton('Sign out')

  expect(await screen.findByText('No other device is signed in.')).toBeVisible()
})

test('loads the devices on retry', async () => {
  const { platform } = await startWithTwoDevices()
  platform.controls.setConnected(false)
  await renderScreen('Devices')
  await screen.findByText('Your devices could not be loaded')
  await act(async () => platform.controls.setConnected(true))

  await pressButton('Try again')

  expect(await screen.findByText('iPhone 17')).toBeVisible()
})
