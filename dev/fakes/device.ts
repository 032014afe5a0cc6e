import type { Platform } from '@/platform'
import type { DeviceAuthenticator } from '@/platform/biometrics'
import type { Camera } from '@/platform/camera'
import type { PermissionStatus } from '@/platform/permissions'
import type { LocalNotification } from '@/platform/push'
import type { Links } from '@/platform/system'

import { fakeCrypto } from './crypto'
import { applyChanges, type DeviceStore, requestPermission, subscribeToField } from './deviceState'
import type { FakeDisk } from './disk'
import { createEmitter } from './emitter'
import { alterStoredFiles } from './fileStores'
import { createFakePushService, type PushControls } from './pushService'
import { createFakeSecureStorage } from './storage'

export type DeviceControls = PushControls & {
  /** While disconnected, `fetch` and transfers reject; those in progress are aborted. */
  setConnected: (isConnected: boolean) => void
  setForeground: (isInForeground: boolean) => void
  setCameraPermission: (status: PermissionStatus) => void
  setNotificationPermission: (status: PermissionStatus) => void
  /** Sets the result of requesting a permission that is `undetermined`. */
  setPermissionAnswer: (status: PermissionStatus) => void
  setAuthenticator: (authenticator: DeviceAuthenticator) => void
  setBiometricsResult: (isOwnerRecognized: boolean) => void
  /** Puts a QR code in front of the camera; null removes it. */
  setQrText: (text: string | null) => void
  /** A link that is opened before the app subscribes is the one that launched it. */
  openLink: (url: string) => void
  /** Changes one byte of every stored file, and returns the number of files. */
  alterStoredFiles: () => number
  listNotifications: () => LocalNotification[]
  getBadgeCount: () => number
  isSyncScheduled: () => boolean
}

type FakeDevice = {
  capabilities: Pick<
    Platform,
    'secureStorage' | 'crypto' | 'pushService' | 'backgroundScheduler' | 'lifecycle' | 'biometrics'
  >
  cameraPermissions: Omit<Camera, 'View'>
  onLinkOpen: Links['onOpen']
  controls: DeviceControls
}

/** Creates the fakes that are the same in tests and in the browser preview. */
export function createFakeDevice(store: DeviceStore, disk: FakeDisk): FakeDevice {
  const { pushService, pushControls } = createFakePushService(store, disk)
  const links = createEmitter<string>({ isBuffered: true })

  return {
    capabilities: {
      secureStorage: createFakeSecureStorage(disk),
      crypto: fakeCrypto,
      pushService,
      backgroundScheduler: {
        scheduleSync: () => applyChanges(store, { isSyncScheduled: true }),
        cancelSync: () => applyChanges(store, { isSyncScheduled: false }),
      },
      lifecycle: {
        isInForeground: () => store.getState().isInForeground,
        onChange: (handler) => subscribeToField(store, 'isInForeground', handler),
        hideSplashScreen: () => undefined,
      },
      biometrics: {
        getAuthenticator: () => Promise.resolve(store.getState().authenticator),
        authenticateOwner: () => {
          const { authenticator, isOwnerRecognized } = store.getState()
          return Promise.resolve(authenticator !== 'none' && isOwnerRecognized)
        },
      },
    },
    cameraPermissions: {
      getPermission: () => Promise.resolve(store.getState().cameraPermission),
      requestPermission: () => requestPermission(store, 'cameraPermission'),
    },
    onLinkOpen: links.subscribe,
    controls: {
      ...pushControls,
      setConnected: (isConnected) => store.setState({ isConnected }),
      setForeground: (isInForeground) => store.setState({ isInForeground }),
      setCameraPermission: (cameraPermission) => store.setState({ cameraPermission }),
      setNotificationPermission: (status) => store.setState({ notificationPermission: status }),
      setPermissionAnswer: (permissionAnswer) => store.setState({ permissionAnswer }),
      setAuthenticator: (authenticator) => store.setState({ authenticator }),
      setBiometricsResult: (isOwnerRecognized) => store.setState({ isOwnerRecognized }),
      setQrText: (qrText) => store.setState({ qrText }),
      openLink: links.emit,
      alterStoredFiles: () => alterStoredFiles(disk),
      listNotifications: () => store.getState().notifications,
      getBadgeCount: () => store.getState().badgeCount,
      isSyncScheduled: () => store.getState().isSyncScheduled,
    },
  }
}
