import { Camera as ExpoCamera, CameraView } from 'expo-camera'
import { type ReactElement, useImperativeHandle, useRef } from 'react'

import type { Camera, CameraViewProps } from '../camera'
import type { ImageFile } from '../imageEditor'
import { toPermissionStatus } from './permissionStatus'

/** High, because the image editor compresses the photo again. */
const CAPTURE_JPEG_QUALITY = 0.9

/** The back camera's live preview. */
function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
  onQrCode,
}: CameraViewProps): ReactElement {
  const viewRef = useRef<CameraView>(null)

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto(): Promise<ImageFile> {
        if (!viewRef.current) throw new Error('takePhoto() was called on an unmounted camera view')
        const photo = await viewRef.current.takePictureAsync({ quality: CAPTURE_JPEG_QUALITY })
        return { uri: photo.uri, width: photo.width, height: photo.height }
      },
    }),
    [],
  )

  return (
    <CameraView
      ref={viewRef}
      style={{ flex: 1 }}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}

export const camera: Camera = {
  getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
  View: CameraPreview,
}
