import { useCallback, useEffect, useState } from 'react'

import { getPlatform } from '@/platform'
import type { PermissionStatus } from '@/platform/permissions'
import { requestCameraPermission } from '@/services/camera/cameraPermission'
import { showError } from '@/services/toasts'

type CameraPermission = {
  /** Null until the first answer. Android stays `undetermined` after a first refusal. */
  status: PermissionStatus | null
  requestPermission: () => Promise<void>
}

/** Asks for the camera on mount, and checks again on each return, as from the system settings. */
export function useCameraPermission(): CameraPermission {
  const [status, setStatus] = useState<PermissionStatus | null>(null)
  const requestPermission = useCallback(
    () => requestCameraPermission().then(setStatus, showError),
    [],
  )

  useEffect(() => {
    const { camera, lifecycle } = getPlatform()
    void requestPermission()
    return lifecycle.onChange((isInForeground) => {
      if (isInForeground) camera.getPermission().then(setStatus, showError)
    })
  }, [requestPermission])

  return { status, requestPermission }
}
