import type { ComponentType } from 'react'

import type { Biometrics } from './biometrics'
import type { Camera } from './camera'
import type { CryptoProvider } from './crypto'
import type { FileStoreProvider, TemporaryFiles } from './files'
import type { FileTransfer } from './fileTransfer'
import type { ImageEditor } from './imageEditor'
import type { PdfBuilder, PdfViewProps } from './pdf'
import type { Pickers } from './pickers'
import type { BackgroundScheduler, PushService } from './push'
import type { KeyValueStorageProvider, SecureStorage } from './storage'
import type { AppLifecycle, DeviceInfo, Haptics, Links, NetworkStatus, Sharing } from './system'

/** Every device capability that the app uses. The entry point supplies the implementation. */
export type Platform = {
  /** The server's origin, without a trailing slash. */
  apiUrl: string
  /** Must support streamed response bodies. */
  fetch: (url: string, init: RequestInit) => Promise<Response>
  device: DeviceInfo
  secureStorage: SecureStorage
  keyValueStorage: KeyValueStorageProvider
  crypto: CryptoProvider
  fileStores: FileStoreProvider
  temporaryFiles: TemporaryFiles
  fileTransfer: FileTransfer
  pickers: Pickers
  camera: Camera
  imageEditor: ImageEditor
  pdfBuilder: PdfBuilder
  PdfView: ComponentType<PdfViewProps>
  sharing: Sharing
  pushService: PushService
  backgroundScheduler: BackgroundScheduler
  network: NetworkStatus
  lifecycle: AppLifecycle
  links: Links
  biometrics: Biometrics
  haptics: Haptics
}

let currentPlatform: Platform | null = null

export function setPlatform(platform: Platform): void {
  currentPlatform = platform
}

export function getPlatform(): Platform {
  if (!currentPlatform) throw new Error('getPlatform() was called before setPlatform()')
  return currentPlatform
}
