import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { create } from 'zustand'

import type { Camera, CameraViewProps } from '@/platform/camera'
import { fitSize } from '@/services/scan/geometry'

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
    const canvasRef = useRef<HTMLCanvasElement>(null)
    const qrText = usePreviewStore((state) => (onQrCode ? state.qrText : null))
    const scene = { pageIndex: usePageIndex(), qrText, isTorchOn }
    const reportReady = useEffectEvent(() => onReady?.())
    const reportQrCode = useEffectEvent((text: string) => onQrCode?.(text))

    useImperativeHandle(ref, () => ({
      takePhoto: () => {
        // As on iOS, the photo has the viewfinder's aspect ratio.
        const { width, height } = canvasRef.current?.getBoundingClientRect() ?? CAMERA_RESOLUTION
        const context = prepareCanvas(fitSize(width / height, CAMERA_RESOLUTION))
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

    return <Viewfinder canvasRef={canvasRef} {...scene} />
  }
}
