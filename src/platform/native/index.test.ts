import { scryptSync } from 'node:crypto'

import { BackgroundTaskResult } from 'expo-background-task'
import { Directory } from 'expo-file-system'
import { setNotificationHandler } from 'expo-notifications'
import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture'
import * as SplashScreen from 'expo-splash-screen'
import { defineTask } from 'expo-task-manager'
import BlobUtil from 'react-native-blob-util'

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('expo-screen-capture', () => ({ enableAppSwitcherProtectionAsync: jest.fn() }))
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }))
jest.mock('react-native-mmkv', () => ({}))
jest.mock('react-native-pdf', () => 'Pdf')
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'))

process.env.EXPO_PUBLIC_API_URL = 'https://api.example.org'
const { defineBackgroundSyncTask, nativePlatform } = jest.requireActual('.')

test('takes the API address from EXPO_PUBLIC_API_URL', () => {
  expect(nativePlatform.apiUrl).toBe('https://api.example.org')
})

test('blurs the iOS app switcher at full intensity from the start', () => {
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1)
})

test('keeps the splash screen visible at launch', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled()
  expect(SplashScreen.hide).not.toHaveBeenCalled()
})

test.each(['/mock/document/data', '/mock/document/mmkv'])(
  'creates %s and excludes it from iOS backups',
  (path) => {
    expect(new Directory(`file://${path}`).exists).toBe(true)
    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(path)
  },
)

test('shows notifications in the foreground', async () => {
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true })
})

test('derives the PIN hash with scrypt at a cost of 32,768', async () => {
  const salt = new Uint8Array(16).fill(1)
  const expected = scryptSync('481207', salt, 32, { N: 32_768, maxmem: 2 ** 26 })

  const hash = await nativePlatform.crypto.derivePinHash('481207', salt)

  expect([...hash]).toEqual([...expected])
})

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('offline'))],
])('reports the result %s of a background sync to the system', async (resultName, run) => {
  defineBackgroundSyncTask(run)
  const [, executeTask] = defineTask.mock.lastCall

  expect(await executeTask()).toBe(BackgroundTaskResult[resultName])
})
