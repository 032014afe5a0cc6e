import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ListRow'
import { Toggle } from '@/components/Toggle'
import { isBiometric, useDeviceAuthenticator } from '@/hooks/useDeviceAuthenticator'
import { setBiometricsEnabled } from '@/services/lock/deviceUnlock'
import { showError } from '@/services/toasts'
import { biometricsEnabledStore } from '@/store/lockStore'

/** The switch for unlocking with the face or a fingerprint. */
export function BiometricsRow(): ReactNode {
  const { t } = useTranslation()
  const authenticator = useDeviceAuthenticator()
  const isEnabled = biometricsEnabledStore.useStore((state) => state.value)
  const isAvailable = isBiometric(authenticator)
  const title = t(isAvailable ? `security.${authenticator}` : 'security.biometrics')

  return (
    <ListRow
      icon={authenticator === 'face' ? 'face-recognition' : 'fingerprint'}
      title={title}
      subtitle={t(isAvailable ? 'security.biometricsHint' : 'security.biometricsUnavailable')}
      trailing={
        <Toggle
          label={title}
          value={isEnabled}
          isDisabled={!isAvailable && !isEnabled}
          onValueChange={(value) => void setBiometricsEnabled(value).catch(showError)}
        />
      }
    />
  )
}
