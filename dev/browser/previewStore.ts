import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { type DeviceState, INITIAL_DEVICE_STATE } from '../fakes/deviceState'

type PreviewState = DeviceState & {
  isOfflineForced: boolean
  isBackgroundForced: boolean
  areUploadsFailing: boolean
  areTransfersSlow: boolean
  isPanelOpen: boolean
}

/** The state that a reload resets. */
const TRANSIENT_STATE = { isBackgroundForced: false, isPanelOpen: false, qrText: null }

export const usePreviewStore = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      ...INITIAL_DEVICE_STATE,
      ...TRANSIENT_STATE,
      isOfflineForced: false,
      areUploadsFailing: false,
      areTransfersSlow: false,
    }),
    { name: 'siegelpost-preview', partialize: (state) => ({ ...state, ...TRANSIENT_STATE }) },
  ),
)

type ForcedState = Partial<Pick<PreviewState, 'isOfflineForced' | 'isBackgroundForced'>>

/** Derives connectivity and foreground from the browser's state and the forced state. */
export function updateDeviceState(changes: ForcedState = {}): void {
  const { isOfflineForced, isBackgroundForced } = { ...usePreviewStore.getState(), ...changes }
  usePreviewStore.setState({
    ...changes,
    isConnected: navigator.onLine && !isOfflineForced,
    isInForeground: !document.hidden && !isBackgroundForced,
  })
}

export function trackBrowserState(): void {
  updateDeviceState()
  for (const eventName of ['online', 'offline', 'visibilitychange']) {
    window.addEventListener(eventName, () => updateDeviceState())
  }
}
