import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CameraScreen } from '@/components/camera/CameraScreen'
import type { Capture } from '@/services/scan/scanSession'

import { ShutterButton } from './ShutterButton'
import { useShutter } from './useShutter'

type Props = {
  pageNumber: number
  onCapture: (capture: Capture) => Promise<void>
  onClose: () => void
}

/** The camera that replaces one page. The old photo stays until the new one is taken. */
export function PageRetake({ pageNumber, onCapture, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { cameraProps, buttonProps } = useShutter(onCapture)

  return (
    <CameraScreen
      {...cameraProps}
      title={t('scan.retakeTitle', { pageNumber })}
      onClose={onClose}
      hint={t('scan.frameHint')}
      fallbackAction={{ label: t('scan.keepPage'), onPress: onClose }}
    >
      <View className="items-center">
        <ShutterButton {...buttonProps} />
      </View>
    </CameraScreen>
  )
}
