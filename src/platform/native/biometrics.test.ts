import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication'

import { biometrics } from './biometrics'

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}))

test.each([
  ['NONE', ['FINGERPRINT'], 'none'],
  ['SECRET', ['FACIAL_RECOGNITION'], 'passcode'],
  ['BIOMETRIC_STRONG', ['FACIAL_RECOGNITION'], 'face'],
  ['BIOMETRIC_STRONG', ['FACIAL_RECOGNITION', 'FINGERPRINT'], 'fingerprint'],
])('reports the level %s with the sensors %j as %s', async (level, sensors, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level])
  supportedAuthenticationTypesAsync.mockResolvedValue(
    sensors.map((name) => AuthenticationType[name]),
  )

  expect(await biometrics.getAuthenticator()).toBe(expected)
})

test.each([true, false])(
  'accepts the passcode only if allowsPasscode is set (%p)',
  async (allowsPasscode) => {
    authenticateAsync.mockImplementation(async ({ disableDeviceFallback }) =>
      disableDeviceFallback ? { success: false, error: 'not_enrolled' } : { success: true },
    )

    const isOwner = await biometrics.authenticateOwner({
      title: 'Unlock',
      cancelLabel: 'Cancel',
      allowsPasscode,
    })

    expect(isOwner).toBe(allowsPasscode)
  },
)
