import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/Screen'
import { NewPinStep } from '@/components/security/NewPinStep'
import { PinStep } from '@/components/security/PinStep'
import type { ScreenProps } from '@/navigation/routes'
import { confirmPin } from '@/services/auth/pinReset'
import { showToast } from '@/services/toasts'

import { NetworkRequiredBanner } from './NetworkRequiredBanner'
import { useCloseScreen } from './useCloseScreen'

/** Takes the current PIN, then a new one twice. */
export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const [currentPin, setCurrentPin] = useState<string | null>(null)

  function finishChange(): void {
    showToast({ type: 'success', text: t('security.pinChanged') })
    closeScreen()
  }

  return (
    <Screen
      title={t('security.changePin')}
      onBack={() => navigation.goBack()}
      banner={<NetworkRequiredBanner />}
    >
      {currentPin ? (
        <NewPinStep
          title={t('security.newPinTitle')}
          currentPin={currentPin}
          onSaved={finishChange}
        />
      ) : (
        <PinStep
          title={t('security.currentPinTitle')}
          text={t('security.currentPinText')}
          onSubmit={(pin) => confirmPin(pin).then(() => setCurrentPin(pin))}
        />
      )}
    </Screen>
  )
}
