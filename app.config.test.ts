import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'

import { darkColors, lightColors } from '@/config/colors'

import appConfig from './app.config'
import packageJson from './package.json'

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
)
const { android, ios } = config._internal.modResults
const { manifest } = android.manifest
const [application] = manifest.application

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
]

function listNames(elements, { isRemoved }) {
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort()
}

function getMetadata(name) {
  return application['meta-data'].find(({ $ }) => $['android:name'] === name).$['android:value']
}

test('requests only the Android permissions that the app uses', () => {
  expect(listNames(manifest['uses-permission'], { isRemoved: false })).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ])
})

test.each(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE'])(
  "removes %s from the libraries' manifests",
  (permission) => {
    expect(listNames(manifest['uses-permission'], { isRemoved: true })).toContain(permission)
  },
)

test('declares only the iOS usage descriptions that the app needs', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))

  // expo-dev-client adds the local network entry and strips it from release builds.
  expect(new Set(keys)).toEqual(new Set([...USAGE_KEYS, 'NSLocalNetworkUsageDescription']))
})

test.each(USAGE_KEYS)('has its own English and German text for %s', (key) => {
  const { de, en } = config.locales

  expect(ios.infoPlist[key]).toBe(en.ios[key])
  expect(de.ios[key]).toMatch(/^Siegelpost /)
  expect(de.ios[key]).not.toBe(en.ios[key])
})

test("excludes the app's data from Android backups and device transfers", () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  })
})

test('allows no cleartext traffic to the internet', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined()
})

test("removes the components that upload Google's diagnostics", () => {
  const components = [...application.service, ...application.receiver]

  expect(listNames(components, { isRemoved: true })).toEqual([
    'AlarmManagerSchedulerBroadcastReceiver',
    'JobInfoSchedulerService',
    'TransportBackendDiscovery',
  ])
})

test.each([
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
])('turns %s off', (name) => {
  expect(getMetadata(name)).toBe('false')
})

test('has no iOS entitlement, for push or anything else', () => {
  expect(ios.entitlements).toEqual({})
})

test('fetches no over-the-air updates', () => {
  expect(packageJson.dependencies).not.toHaveProperty('expo-updates')
  expect(getMetadata('expo.modules.updates.ENABLED')).toBe('false')
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false)
})

test('opens siegelpost: links on both systems', () => {
  const intentData = application.activity[0]['intent-filter'].flatMap(({ data }) => data ?? [])

  expect(intentData).toContainEqual({ $: { 'android:scheme': 'siegelpost' } })
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('siegelpost')
})

test('lets iOS run the background sync', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing')
})

test("uses the theme's header colours for the splash screen", () => {
  const [, splash] = appConfig.plugins.find(([name]) => name === 'expo-splash-screen')

  expect(splash.backgroundColor).toBe(lightColors.header)
  expect(splash.dark.backgroundColor).toBe(darkColors.header)
})

test('names only images that exist', () => {
  const imagePaths = JSON.stringify(appConfig).match(/\.\/assets\/[\w-]+\.png/g)

  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([])
})
