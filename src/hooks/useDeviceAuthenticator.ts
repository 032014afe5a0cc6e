import { useEffect, useState } from 'react'

import { getPlatform } from '@/platform'
import type { DeviceAuthenticator } from '@/platform/biometrics'
import { reportError } from '@/services/diagnostics/reportError'

/** Null while loading. It reloads on foreground, since the system's settings can change it. */
export function useDeviceAuthenticator(): DeviceAuthenticator | null {
  const [authenticator, setAuthenticator] = useState<DeviceAuthenticator | null>(null)

  useEffect(() => {
    const { biometrics, lifecycle } = getPlatform()
    function loadAuthenticator(isInForeground: boolean): void {
      if (isInForeground) biometrics.getAuthenticator().then(setAuthenticator, reportError)
    }
    loadAuthenticator(lifecycle.isInForeground())
    return lifecycle.onChange(loadAuthenticator)
  }, [])

  return authenticator
}

export function isBiometric(
  authenticator: DeviceAuthenticator | null,
): authenticator is 'face' | 'fingerprint' {
  return authenticator === 'face' || authenticator === 'fingerprint'
}
