import type { ExpoConfig } from 'expo/config'

const APPLICATION_ID = 'de.siegelpost.app'
/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1
const BRAND_COLOR = '#002887'
const DARK_BRAND_COLOR = '#0f1f4a'

const ENGLISH_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'Siegelpost uses the camera to scan documents and invitation codes.',
  NSFaceIDUsageDescription: 'Siegelpost uses Face ID to unlock your mailbox.',
  NSPhotoLibraryUsageDescription: 'Siegelpost attaches the photos you choose to your letter.',
  NSPhotoLibraryAddUsageDescription: 'Siegelpost saves the attachment you chose to your photos.',
}

const GERMAN_USAGE_DESCRIPTIONS: typeof ENGLISH_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription:
    'Siegelpost nutzt die Kamera, um Dokumente und Einladungscodes zu scannen.',
  NSFaceIDUsageDescription: 'Siegelpost nutzt Face ID, um Ihr Postfach zu entsperren.',
  NSPhotoLibraryUsageDescription:
    'Siegelpost hängt die Fotos, die Sie auswählen, an Ihren Brief an.',
  NSPhotoLibraryAddUsageDescription: 'Siegelpost sichert den gewählten Anhang in Ihren Fotos.',
}

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  // expo-screen-capture registers a callback at startup that throws without it on Android 14+.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  // WorkManager needs these two for background sync.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
]

/** Declared by Expo's template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher-specific badges. Android derives the app's badge from its notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

const config: ExpoConfig = {
  name: 'Siegelpost',
  slug: 'siegelpost',
  scheme: 'siegelpost',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: { de: { ios: GERMAN_USAGE_DESCRIPTIONS }, en: { ios: ENGLISH_USAGE_DESCRIPTIONS } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      ...ENGLISH_USAGE_DESCRIPTIONS,
      CFBundleAllowMixedLocalizations: true,
      // A development build reaches Metro and the API over HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees the changes of all others.
    './plugins/withoutVendorServices.ts',
    '@config-plugins/react-native-pdf',
    'expo-background-task',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 288,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    'react-native-quick-crypto',
  ],
}

export default config
