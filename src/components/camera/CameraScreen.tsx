import { useIsFocused } from '@react-navigation/native'
import { useState, type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCameraPermission } from '@/hooks/useCameraPermission'
import { getPlatform } from '@/platform'
import { showError } from '@/services/toasts'
import { useLockStore } from '@/store/lockStore'

import type { Action } from '../ButtonBase'
import { EmptyState } from '../EmptyState'
import type { IconAction } from '../IconButton'
import { Screen } from '../Screen'
import { CameraPanel } from './CameraPanel'
import { Viewfinder, type ViewfinderProps } from './Viewfinder'

type Props = PropsWithChildren<Omit<ViewfinderProps, 'isTorchOn' | 'onError'>> & {
  title: string
  onClose: () => void
  /** Offered instead of the children when the camera is denied or fails. */
  fallbackAction: Action
}

function openSystemSettings(): Promise<void> {
  return getPlatform().links.openSystemSettings().catch(showError)
}

/** A viewfinder with its permission, torch and failure states. The children are its controls. */
export function CameraScreen({
  title,
  onClose,
  fallbackAction,
  children,
  ...viewfinderProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const { status, requestPermission } = useCameraPermission()
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const isFocused = useIsFocused()
  const isLocked = useLockStore((state) => state.isLocked)

  if (status === 'denied' || status === 'undetermined') {
    return (
      <Screen title={title} onClose={onClose}>
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t('scan.permissionTitle')}
          text={t('scan.permissionText')}
          primaryAction={
            status === 'denied'
              ? { label: t('common.openSettings'), onPress: openSystemSettings }
              : { label: t('scan.allowCamera'), onPress: requestPermission }
          }
          secondaryAction={fallbackAction}
        />
      </Screen>
    )
  }

  if (hasFailed) {
    return (
      <Screen title={title} onClose={onClose}>
        <EmptyState
          icon="camera-off-outline"
          tone="danger"
          title={t('scan.cameraFailedTitle')}
          text={t('scan.cameraFailedText')}
          primaryAction={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          secondaryAction={fallbackAction}
        />
      </Screen>
    )
  }

  const torchAction: IconAction = {
    icon: isTorchOn ? 'flash' : 'flash-off',
    label: isTorchOn ? t('scan.turnTorchOff') : t('scan.turnTorchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  }

  return (
    <Screen title={title} onClose={onClose} actions={[torchAction]} isScrollable={false}>
      <View className="flex-1 bg-camera">
        {status === 'granted' && isFocused && !isLocked && (
          <Viewfinder
            isTorchOn={isTorchOn}
            onError={() => setHasFailed(true)}
            {...viewfinderProps}
          />
        )}
      </View>
      <CameraPanel>{children}</CameraPanel>
    </Screen>
  )
}
