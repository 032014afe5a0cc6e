import { useRef, useState, type ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'

import type { ViewfinderHandle, ViewfinderProps } from '@/components/camera/Viewfinder'
import { A4_ASPECT_RATIO } from '@/config/scanPolicy'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { reportError } from '@/services/diagnostics/reportError'
import type { Capture } from '@/services/scan/scanSession'
import { showToast } from '@/services/toasts'

import type { ShutterButton } from './ShutterButton'

type Shutter = {
  cameraProps: Pick<ViewfinderProps, 'ref' | 'frameAspectRatio' | 'onReadyChange'>
  buttonProps: ComponentProps<typeof ShutterButton>
}

/** Connects a ShutterButton to a CameraScreen, and takes one photo at a time. */
export function useShutter(onCapture: (capture: Capture) => Promise<void>): Shutter {
  const { t } = useTranslation()
  const viewfinderRef = useRef<ViewfinderHandle>(null)
  const [isReady, setIsReady] = useState(false)

  const { runAction, isPending } = useAsyncAction(async () => {
    if (!viewfinderRef.current) return
    try {
      await onCapture(await viewfinderRef.current.captureFrame())
    } catch (error) {
      reportError(error)
      showToast({ type: 'error', text: t('scan.photoFailed') })
    }
  })

  return {
    cameraProps: {
      ref: viewfinderRef,
      frameAspectRatio: A4_ASPECT_RATIO,
      onReadyChange: setIsReady,
    },
    buttonProps: { isBusy: isPending, isDisabled: !isReady, onPress: runAction },
  }
}
