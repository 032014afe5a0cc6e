import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication'

import type { Biometrics } from '../biometrics'

export const biometrics: Biometrics = {
  async getAuthenticator() {
    const securityLevel = await getEnrolledLevelAsync()
    if (securityLevel === SecurityLevel.NONE) return 'none'
    if (securityLevel === SecurityLevel.SECRET) return 'passcode'
    // Android lists sensors, not enrolments, and often withholds face unlock from apps.
    const sensorTypes = await supportedAuthenticationTypesAsync()
    return sensorTypes.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face'
  },

  async authenticateOwner({ title, cancelLabel, allowsPasscode }) {
    const result = await authenticateAsync({
      promptMessage: title,
      cancelLabel,
      disableDeviceFallback: !allowsPasscode,
      // An empty label hides the fallback button on iOS.
      fallbackLabel: allowsPasscode ? undefined : '',
    })
    return result.success
  },
}
