import { useEffect, useEffectEvent, useImperativeHandle } from 'react'

import type { Camera, CameraViewProps } from '@/platform/camera'

import { type DeviceStore, subscribeToField } from './deviceState'
import { addGrayImage } from './imageEditor'
import { CAMERA_RESOLUTION } from './imageGeometry'
import type { FakeTemporaryFiles } from './temporaryFiles'

/** Creates a camera view that draws nothing, takes gray photos and reports each QR text once. */
export function createFakeCameraView(
  store: DeviceStore,
  temporaryFiles: FakeTemporaryFiles,
): Camera['View'] {
  return function FakeCameraView({ ref, onReady, onQrCode }: CameraViewProps): null {
    const reportReady = useEffectEvent(() => onReady?.())
    const reportQrText = useEffectEvent((text: string | null) => {
      if (text !== null) onQrCode?.(text)
    })

    useImperativeHandle(ref, () => ({
      takePhoto: () => Promise.resolve(addGrayImage(temporaryFiles, CAMERA_RESOLUTION)),
    }))

    useEffect(() => {
      reportReady()
      reportQrText(store.getState().qrText)
      return subscribeToField(store, 'qrText', (text) => reportQrText(text))
    }, [])

    return null
  }
}
