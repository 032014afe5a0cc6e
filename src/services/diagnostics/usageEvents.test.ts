import { savePreferences } from '@/store/preferencesStore'

import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { runWithSystemUi } from '../lock/systemUi'
import { trackEvent } from './usageEvents'

test('sends only name, version and platform when the app leaves the foreground', async () => {
  const { server, platform } = await startSignedIn()
  trackEvent('message_opened')

  platform.controls.setForeground(false)

  expect(server.listRequests('POST /events')[0]?.body).toEqual({
    events: [
      { name: 'message_opened', appVersion: '1.0.0', platform: 'ios' },
      { name: 'app_opened', appVersion: '1.0.0', platform: 'ios' },
    ],
  })
})

test('sends no token', async () => {
  const { server, platform } = await startSignedIn()

  platform.controls.setForeground(false)

  expect(server.listRequests('POST /events')[0]?.headers.has('Authorization')).toBe(false)
})

test('sends nothing while a picker covers the app', async () => {
  const { server, platform } = await startSignedIn()

  await runWithSystemUi(async () => platform.controls.setForeground(false))

  expect(server.listRequests('POST /events')).toEqual([])
})

test('drops the events tracked before the member switched them off', async () => {
  const { server, platform } = await startSignedIn()
  trackEvent('message_opened')
  savePreferences({ isDiagnosticsEnabled: false })

  platform.controls.setForeground(false)

  expect(server.listRequests('POST /events')).toEqual([])
})

test('stays switched off after a restart', async () => {
  const app = await startSignedIn()
  savePreferences({ isDiagnosticsEnabled: false })
  const { server, platform } = await restartApp(app)

  platform.controls.setForeground(false)

  expect(server.listRequests('POST /events')).toEqual([])
})
