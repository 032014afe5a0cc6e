export type Unsubscribe = () => void

export type DeviceInfo = {
  os: 'ios' | 'android'
  /** The model name, shown in the list of signed-in devices. */
  modelName: string
  appVersion: string
  /** ISO 639-1 codes in order of preference. */
  languageCodes: string[]
}

export type NetworkStatus = {
  /** Reports the current state, then every change. */
  onChange: (handler: (isConnected: boolean) => void) => Unsubscribe
}

export type AppLifecycle = {
  isInForeground: () => boolean
  /** The iOS `inactive` state (system prompts, app switcher) counts as foreground. */
  onChange: (handler: (isInForeground: boolean) => void) => Unsubscribe
  hideSplashScreen: () => void
}

export type Links = {
  /** Reports each URL that opens the app, including the one that launched it. */
  onOpen: (handler: (url: string) => void) => Unsubscribe
  openUrl: (url: string) => Promise<void>
  openSystemSettings: () => Promise<void>
}

export type Sharing = {
  /** Shares a temporary file under its own name. Resolves when the sheet closes, used or not. */
  shareFile: (uri: string, mimeType: string) => Promise<void>
}

export type Haptics = {
  signalSuccess: () => void
  signalError: () => void
}
