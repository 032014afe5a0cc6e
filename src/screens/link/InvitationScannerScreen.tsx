import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { CameraScreen } from '@/components/camera/CameraScreen'
import type { ScreenProps } from '@/navigation/routes'
import { getPlatform } from '@/platform'
import { parseInvitationLink } from '@/services/organizations/invitationCode'

/** How long the warning stays after the camera last reported another kind of QR code. */
const WARNING_DURATION_MS = 2500

/** Scans until an invitation's QR code is in view, and then opens its confirmation. */
export function InvitationScannerScreen({
  navigation,
}: ScreenProps<'InvitationScanner'>): ReactNode {
  const { t } = useTranslation()
  const [isWarningVisible, setIsWarningVisible] = useState(false)
  const warningTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(warningTimerRef.current), [])

  function showWarning(): void {
    if (!isWarningVisible) getPlatform().haptics.signalError()
    setIsWarningVisible(true)
    clearTimeout(warningTimerRef.current)
    warningTimerRef.current = setTimeout(() => setIsWarningVisible(false), WARNING_DURATION_MS)
  }

  function handleQrCode(text: string): void {
    // The camera can report the code again before it unmounts.
    if (!navigation.isFocused()) return
    const code = parseInvitationLink(text)
    if (!code) return showWarning()
    getPlatform().haptics.signalSuccess()
    navigation.popTo('LinkOrganization', { code })
  }

  const enterCodeAction = {
    label: t('organizations.enterCodeInstead'),
    onPress: () => navigation.popTo('LinkOrganization'),
  }

  return (
    <CameraScreen
      title={t('organizations.scanCode')}
      onClose={() => navigation.goBack()}
      fallbackAction={enterCodeAction}
      frameAspectRatio={1}
      hint={isWarningVisible ? t('organizations.notAnInvitation') : t('organizations.scanHint')}
      isHintWarning={isWarningVisible}
      onQrCode={handleQrCode}
    >
      <Button variant="onDark" icon="keyboard-outline" {...enterCodeAction} />
    </CameraScreen>
  )
}
