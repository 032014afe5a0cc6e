import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import { PinStep } from '@/components/security/PinStep'
import type { ScreenProps } from '@/navigation/routes'
import { confirmPin } from '@/services/auth/pinReset'

import { NetworkRequiredBanner } from './NetworkRequiredBanner'
import { useCloseScreen } from './useCloseScreen'

/** Cancels a pending PIN reset with the current PIN. */
export function CancelPinResetScreen({ navigation }: ScreenProps<'CancelPinReset'>): ReactNode {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  return (
    <Screen
      title={t('security.cancelReset')}
      onBack={() => navigation.goBack()}
      banner={<NetworkRequiredBanner />}
    >
      <PinStep
        text={t('security.cancelResetText')}
        onSubmit={(pin) => confirmPin(pin).then(closeScreen)}
      />
    </Screen>
  )
}
