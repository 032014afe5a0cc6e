import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { create } from 'zustand'

import type { Camera, CameraViewProps } from '@/platform/camera'

import { CAMERA_RESOLUTION } from '../../fakes/imageGeometry'
import type { FakeTemporaryFiles } from '../../fakes/temporaryFiles'
import { prepareCanvas, saveJpeg } from '../canvas'
import { usePreviewStore } from '../previewStore'
import { drawScene } from './drawScene'
import { Viewfinder } from './Viewfinder'

const PHOTO_JPEG_QUALITY = 0.9
const QR_REPORT_INTERVAL_MS = 500

/** Outlives the view, so that a remounted camera continues with the next page. */
const usePageIndex = create(() => 0)

/** Creates a camera that sees a new sample page after each photo, or the controls' QR code. */
export function createCameraView(temporaryFiles: FakeTemporaryFiles): Camera['View'] {
  return function CameraView({ ref, isTorchOn, onReady, onQrCode }: CameraViewProps): ReactElement {
    const qrText = usePreviewStore((state) => (onQrCode ? state.qrText : null))
    const scene = { pageIndex: usePageIndex(), qrText, isTorchOn }
    const reportReady = useEffectEvent(() => onReady?.())
    const reportQrCode = useEffectEvent((text: string) => onQrCode?.(text))

    useImperativeHandle(ref, () => ({
      takePhoto: () => {
        const context = prepareCanvas(CAMERA_RESOLUTION)
        drawScene(context, scene)
        usePageIndex.setState((pageIndex) => pageIndex + 1)
        return saveJpeg(temporaryFiles, context.canvas, PHOTO_JPEG_QUALITY)
      },
    }))

    useEffect(() => {
      reportReady()
    }, [])

    useEffect(() => {
      if (!qrText) return
      const timer = setInterval(() => reportQrCode(qrText), QR_REPORT_INTERVAL_MS)
      return () => clearInterval(timer)
    }, [qrText])

    return <Viewfinder {...scene} />
  }
}
