import { fetch } from 'expo/fetch'

import type { Platform } from '..'
import { parseApiUrl } from './apiUrl'
import { enableAppSwitcherProtection } from './appSwitcherProtection'
import { backgroundScheduler } from './backgroundScheduler'
import { excludeDataFromBackup } from './backupExclusion'
import { biometrics } from './biometrics'
import { camera } from './camera'
import { cryptoProvider } from './cryptoProvider'
import { device } from './device'
import { fileStores } from './fileStores'
import { fileTransfer } from './fileTransfer'
import { haptics } from './haptics'
import { imageEditor } from './imageEditor'
import { keyValueStorage } from './keyValueStorage'
import { keepSplashScreen, lifecycle } from './lifecycle'
import { links } from './links'
import { createNetworkStatus } from './network'
import { pdfBuilder } from './pdfBuilder'
import { PdfView } from './PdfView'
import { pickers } from './pickers'
import { enableForegroundNotifications, pushService } from './pushService'
import { secureStorage } from './secureStorage'
import { sharing } from './sharing'
import { temporaryFiles } from './temporaryFiles'

export { defineBackgroundSyncTask } from './backgroundScheduler'

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ })

// These run on import, so that they are in effect before the first render.
keepSplashScreen()
enableAppSwitcherProtection()
enableForegroundNotifications()
void excludeDataFromBackup()

export const nativePlatform: Platform = {
  apiUrl,
  fetch,
  device,
  secureStorage,
  keyValueStorage,
  crypto: cryptoProvider,
  fileStores,
  temporaryFiles,
  fileTransfer,
  pickers,
  camera,
  imageEditor,
  pdfBuilder,
  PdfView,
  sharing,
  pushService,
  backgroundScheduler,
  network: createNetworkStatus(apiUrl),
  lifecycle,
  links,
  biometrics,
  haptics,
}
