import type { ComponentType, Ref } from 'react'

import type { ImageFile } from './imageEditor'
import type { PermissionStatus } from './permissions'

export type CameraHandle = { takePhoto: () => Promise<ImageFile> }

export type CameraViewProps = {
  ref?: Ref<CameraHandle>
  isTorchOn: boolean
  onReady?: () => void
  onError?: () => void
  /** Enables QR detection. Called repeatedly while a code is in view. */
  onQrCode?: (text: string) => void
}

export type Camera = {
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  /** Fills its parent and takes no children. Mount one at a time, on the focused screen. */
  View: ComponentType<CameraViewProps>
}
