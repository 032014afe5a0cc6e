import type { DeviceAuthenticator } from '@/platform/biometrics'
import type { PermissionStatus } from '@/platform/permissions'
import type { LocalNotification } from '@/platform/push'
import type { Unsubscribe } from '@/platform/system'

export type DeviceState = {
  isConnected: boolean
  isInForeground: boolean
  cameraPermission: PermissionStatus
  notificationPermission: PermissionStatus
  /** The result of requesting a permission that is `undetermined`. */
  permissionAnswer: PermissionStatus
  authenticator: DeviceAuthenticator
  isOwnerRecognized: boolean
  /** The content of the QR code in front of the camera. */
  qrText: string | null
  notifications: LocalNotification[]
  badgeCount: number
  isSyncScheduled: boolean
}

/** The part of a zustand store that the fakes use; the store may hold further state. */
export type DeviceStore = {
  getState: () => DeviceState
  setState: (changes: Partial<DeviceState>) => void
  subscribe: (listener: (state: DeviceState, previousState: DeviceState) => void) => Unsubscribe
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  isConnected: true,
  isInForeground: true,
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionAnswer: 'granted',
  authenticator: 'face',
  isOwnerRecognized: true,
  qrText: null,
  notifications: [],
  badgeCount: 0,
  isSyncScheduled: false,
}

export function subscribeToField<Field extends keyof DeviceState>(
  store: DeviceStore,
  field: Field,
  handler: (value: DeviceState[Field]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) handler(state[field])
  })
}

export function applyChanges(store: DeviceStore, changes: Partial<DeviceState>): Promise<void> {
  store.setState(changes)
  return Promise.resolve()
}

export function requestPermission(
  store: DeviceStore,
  field: 'cameraPermission' | 'notificationPermission',
): Promise<PermissionStatus> {
  const state = store.getState()
  if (state[field] === 'undetermined') store.setState({ [field]: state.permissionAnswer })
  return Promise.resolve(store.getState()[field])
}
