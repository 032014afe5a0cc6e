import { act, screen } from '@testing-library/react-native'

import { createConnection } from '../../../dev/testing/factories'
import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'
import { pressButton } from '../../../dev/testing/userActions'

async function openScanner(permissionAnswer: 'granted' | 'denied' = 'granted') {
  const { platform } = await startSignedIn({ connections: [createConnection()] })
  platform.controls.setPermissionAnswer(permissionAnswer)
  await renderScreen('Compose')
  await pressButton('Scan')
  return platform.controls
}

test('links to the system settings when the camera is denied', async () => {
  const controls = await openScanner('denied')

  await pressButton('Open settings')

  expect(controls.listOpenedUrls()).toEqual(['app-settings:'])
})

test('shows the camera on returning from the settings with the permission', async () => {
  const controls = await openScanner('denied')
  await screen.findByText('Allow the camera to scan')

  await act(async () => {
    controls.setForeground(false)
    controls.setCameraPermission('granted')
    controls.setForeground(true)
  })

  expect(await screen.findByText('Fit the page inside the frame')).toBeVisible()
})

test('asks before it discards scanned pages', async () => {
  await openScanner()
  await pressButton('Scan this page')
  await screen.findByText('1 page')

  await pressButton('Close')

  expect(await screen.findByText('Discard the scanned page?')).toBeOnTheScreen()
})
