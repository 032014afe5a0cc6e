/** The strongest way in which the phone can identify its owner. */
export type DeviceAuthenticator = 'none' | 'passcode' | 'fingerprint' | 'face'

export type AuthenticationPrompt = { title: string; cancelLabel: string; allowsPasscode: boolean }

export type Biometrics = {
  getAuthenticator: () => Promise<DeviceAuthenticator>
  /** Resolves to false when the check fails or is cancelled. */
  authenticateOwner: (prompt: AuthenticationPrompt) => Promise<boolean>
}
