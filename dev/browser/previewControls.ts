import type { LocalNotification } from '@/platform/push'

import { createFakeDevice, type DeviceControls } from '../fakes/device'
import { browserDisk } from './disk'
import { updateDeviceState, usePreviewStore } from './previewStore'

export type PreviewControls = DeviceControls & {
  /** Makes every upload end with status 503. */
  setUploadsFailing: (areUploadsFailing: boolean) => void
  setTransfersSlow: (areTransfersSlow: boolean) => void
  /** Does what a tap does: removes the notification, activates the app and reports the press. */
  openNotification: (notification: LocalNotification) => void
  /** Applies to a narrow window; a wide one always shows the panel. */
  setPanelOpen: (isPanelOpen: boolean) => void
}

declare global {
  interface Window {
    previewControls: PreviewControls
  }
}

export const previewDevice = createFakeDevice(usePreviewStore, browserDisk)

export const previewControls: PreviewControls = {
  ...previewDevice.controls,
  setConnected: (isConnected) => updateDeviceState({ isOfflineForced: !isConnected }),
  setForeground: (isInForeground) => updateDeviceState({ isBackgroundForced: !isInForeground }),
  setUploadsFailing: (areUploadsFailing) => usePreviewStore.setState({ areUploadsFailing }),
  setTransfersSlow: (areTransfersSlow) => usePreviewStore.setState({ areTransfersSlow }),
  openNotification: ({ id, target }) => {
    void previewDevice.capabilities.pushService.dismissNotification(id)
    previewControls.setForeground(true)
    previewControls.pressNotification(target)
  },
  setPanelOpen: (isPanelOpen) => usePreviewStore.setState({ isPanelOpen }),
}
