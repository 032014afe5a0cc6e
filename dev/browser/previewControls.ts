import type { LocalNotification } from '@/platform/push'

import { createFakeDevice, type DeviceControls } from '../fakes/device'
import { appControls } from './appControls'
import { browserDisk } from './disk'
import { updateDeviceState, usePreviewStore } from './previewStore'

type BrowserControls = {
  /** Makes every upload end with status 503. */
  setUploadsFailing: (areUploadsFailing: boolean) => void
  setTransfersSlow: (areTransfersSlow: boolean) => void
  /** Does what a tap does: removes the notification, activates the app and reports the press. */
  openNotification: (notification: LocalNotification) => void
  /** Applies to a narrow window; a wide one always shows the panel. */
  setPanelOpen: (isPanelOpen: boolean) => void
}

export type PreviewControls = DeviceControls & BrowserControls & typeof appControls

declare global {
  interface Window {
    previewControls: PreviewControls
  }
}

export const previewDevice = createFakeDevice(usePreviewStore, browserDisk)

export const previewControls: PreviewControls = {
  ...previewDevice.controls,
  ...appControls,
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
